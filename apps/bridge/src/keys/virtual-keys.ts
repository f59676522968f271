import type { KeyName } from '@companion/shared/controls';
import { EVERY_KEY, SCAN_CODES } from './scan-codes';

/** Windows tells what is held only by virtual key, which is a key's meaning and not its place. */
export interface KeyState {
  /** The virtual key that the keyboard layout gives a scan code. */
  inLayout(scanCode: number): number;
  isDown(virtualKey: number): boolean;
}

/** The same in every layout. A keypad key has one with NumLock on, and another with it off. */
// prettier-ignore
const FIXED_KEYS: Partial<Record<KeyName, number[]>> = {
  lshift: [0xa0], rshift: [0xa1], lctrl: [0xa2], rctrl: [0xa3], lalt: [0xa4], ralt: [0xa5],
  np_0: [0x60, 0x2d], np_1: [0x61, 0x23], np_2: [0x62, 0x28], np_3: [0x63, 0x22],
  np_4: [0x64, 0x25], np_5: [0x65, 0x0c], np_6: [0x66, 0x27], np_7: [0x67, 0x24],
  np_8: [0x68, 0x26], np_9: [0x69, 0x21], np_period: [0x6e, 0x2e],
};

export const virtualKeysOf = (key: KeyName, state: KeyState): number[] =>
  FIXED_KEYS[key] ?? [state.inLayout(SCAN_CODES[key])];

/**
 * The keys that may be down. With NumLock off, Num 8 and Up share a virtual key, so a guard takes
 * both as held, unless it is down because one of them is `ours`.
 */
export function heldKeysBy(state: KeyState, ours: ReadonlySet<KeyName>): KeyName[] {
  const downAs = (key: KeyName) => virtualKeysOf(key, state).find((each) => state.isDown(each));
  const explained = [...ours].map(downAs);
  const held = EVERY_KEY.filter((key) => {
    const virtualKey = downAs(key);
    return virtualKey !== undefined && (ours.has(key) || !explained.includes(virtualKey));
  });
  // Where Right Alt is AltGr, Windows reports a Left Ctrl that nobody is pressing.
  return held.includes('ralt') ? held.filter((key) => key !== 'lctrl') : held;
}
