import type { KeyName } from '@companion/shared/controls';
import koffi from 'koffi';
import type { Desktop } from './desktop';
import { SCAN_CODES } from './scan-codes';
import { heldKeysBy, virtualKeysOf, type KeyState } from './virtual-keys';
import { foregroundChecks } from './windows-foreground';

/** The size of INPUT on 64-bit Windows, and where KEYBDINPUT's fields lie in it. */
const INPUT = { bytes: 40, type: 0, virtualKey: 8, scanCode: 10, flags: 12 };
const INPUT_KEYBOARD = 1;
const KEYEVENTF = { extended: 1, keyUp: 2, scanCode: 8 };
const MAPVK_VSC_TO_VK_EX = 3;
const UTF_8 = 65_001;

/** The log is written as bytes, which a console would otherwise read in its old code page. */
export function switchConsoleToUtf8(): void {
  koffi.load('kernel32.dll').func('int SetConsoleOutputCP(uint32_t)')(UTF_8);
}

export function openWindowsDesktop(): Desktop {
  const user32 = koffi.load('user32.dll');
  const sendInput = user32.func('uint32_t SendInput(uint32_t, void *, int)');
  const mapVirtualKey = user32.func('uint32_t MapVirtualKeyW(uint32_t, uint32_t)');
  const asyncKeyState = user32.func('int16_t GetAsyncKeyState(int)');
  const state: KeyState = {
    inLayout: (scanCode) => mapVirtualKey(scanCode, MAPVK_VSC_TO_VK_EX),
    isDown: (virtualKey) => asyncKeyState(virtualKey) < 0,
  };
  const ours = new Set<KeyName>();

  return {
    ...foregroundChecks(),
    heldKeys: () => heldKeysBy(state, ours),

    send(keys, down) {
      const inputs = Buffer.alloc(keys.length * INPUT.bytes);
      keys.forEach((key, index) => {
        ours[down ? 'add' : 'delete'](key);
        const input = inputs.subarray(index * INPUT.bytes);
        const extended = SCAN_CODES[key] > 0xff ? KEYEVENTF.extended : 0;
        input.writeUInt32LE(INPUT_KEYBOARD, INPUT.type);
        // Windows ignores this beside a scan code. Wine needs it to keep its key state.
        input.writeUInt16LE(virtualKeysOf(key, state)[0]!, INPUT.virtualKey);
        input.writeUInt16LE(SCAN_CODES[key] & 0xff, INPUT.scanCode);
        input.writeUInt32LE(
          KEYEVENTF.scanCode | extended | (down ? 0 : KEYEVENTF.keyUp),
          INPUT.flags,
        );
      });
      return sendInput(keys.length, inputs, INPUT.bytes) === keys.length;
    },
  };
}
