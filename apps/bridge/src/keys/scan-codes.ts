import type { KeyName } from '@companion/shared/controls';

/** Set 1 scan codes. Those of extended keys start with 0xe0, as Windows writes them. */
// prettier-ignore
export const SCAN_CODES: Record<KeyName, number> = {
  escape: 0x01, 1: 0x02, 2: 0x03, 3: 0x04, 4: 0x05, 5: 0x06, 6: 0x07, 7: 0x08, 8: 0x09, 9: 0x0a,
  0: 0x0b, minus: 0x0c, equals: 0x0d, backspace: 0x0e,
  tab: 0x0f, q: 0x10, w: 0x11, e: 0x12, r: 0x13, t: 0x14, y: 0x15, u: 0x16, i: 0x17, o: 0x18,
  p: 0x19, lbracket: 0x1a, rbracket: 0x1b, enter: 0x1c,
  lctrl: 0x1d, a: 0x1e, s: 0x1f, d: 0x20, f: 0x21, g: 0x22, h: 0x23, j: 0x24, k: 0x25, l: 0x26,
  semicolon: 0x27, apostrophe: 0x28, grave: 0x29,
  lshift: 0x2a, backslash: 0x2b, z: 0x2c, x: 0x2d, c: 0x2e, v: 0x2f, b: 0x30, n: 0x31, m: 0x32,
  comma: 0x33, period: 0x34, slash: 0x35, rshift: 0x36,
  np_multiply: 0x37, lalt: 0x38, space: 0x39, capslock: 0x3a,
  f1: 0x3b, f2: 0x3c, f3: 0x3d, f4: 0x3e, f5: 0x3f, f6: 0x40, f7: 0x41, f8: 0x42, f9: 0x43,
  f10: 0x44, f11: 0x57, f12: 0x58, f13: 0x64, f14: 0x65, f15: 0x66,
  np_7: 0x47, np_8: 0x48, np_9: 0x49, np_subtract: 0x4a, np_4: 0x4b, np_5: 0x4c, np_6: 0x4d,
  np_add: 0x4e, np_1: 0x4f, np_2: 0x50, np_3: 0x51, np_0: 0x52, np_period: 0x53,
  np_enter: 0xe01c, rctrl: 0xe01d, np_divide: 0xe035, ralt: 0xe038,
  home: 0xe047, up: 0xe048, pgup: 0xe049, left: 0xe04b, right: 0xe04d,
  end: 0xe04f, down: 0xe050, pgdn: 0xe051, insert: 0xe052, delete: 0xe053,
};

/** Not `KEY_NAMES`, whose module would load zod into the watchdog's process. */
export const EVERY_KEY = Object.keys(SCAN_CODES) as KeyName[];

/** Linux numbers the first 88 keys by their scan codes. These are the rest. */
// prettier-ignore
const EVDEV_CODES: Partial<Record<KeyName, number>> = {
  np_enter: 96, rctrl: 97, np_divide: 98, ralt: 100, home: 102, up: 103, pgup: 104, left: 105,
  right: 106, end: 107, down: 108, pgdn: 109, insert: 110, delete: 111, f13: 183, f14: 184, f15: 185,
};

export const x11Keycode = (key: KeyName): number => (EVDEV_CODES[key] ?? SCAN_CODES[key]) + 8;
