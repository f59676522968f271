import { win32 } from 'node:path';
import { KEY_NAMES, type KeyName } from '@companion/shared/controls';
import koffi from 'koffi';
import { GAME_PROGRAM, GAME_TITLE, type Desktop } from './desktop';
import { SCAN_CODES } from './scan-codes';

/** The size of INPUT on 64-bit Windows, and where KEYBDINPUT's fields lie in it. */
const INPUT = { bytes: 40, type: 0, virtualKey: 8, scanCode: 10, flags: 12 };
const INPUT_KEYBOARD = 1;
const KEYEVENTF = { extended: 1, keyUp: 2, scanCode: 8 };
const MAPVK_VSC_TO_VK_EX = 3;
const PROCESS_QUERY_LIMITED_INFORMATION = 0x1000;
const UTF_8 = 65_001;
const MAX_TEXT = 1024;

// prettier-ignore
const MODIFIER_KEYS: Partial<Record<KeyName, number>> = {
  lshift: 0xa0, rshift: 0xa1, lctrl: 0xa2, rctrl: 0xa3, lalt: 0xa4, ralt: 0xa5,
};

/** The log is written as bytes, which a console would otherwise read in its old code page. */
export function switchConsoleToUtf8(): void {
  koffi.load('kernel32.dll').func('int SetConsoleOutputCP(uint32_t)')(UTF_8);
}

function foregroundCheck(): () => boolean {
  const user32 = koffi.load('user32.dll');
  const kernel32 = koffi.load('kernel32.dll');
  const foregroundWindow = user32.func('intptr_t GetForegroundWindow()');
  const processOfWindow = user32.func('uint32_t GetWindowThreadProcessId(intptr_t, void *)');
  const windowText = user32.func('int GetWindowTextW(intptr_t, void *, int)');
  const openProcess = kernel32.func('intptr_t OpenProcess(uint32_t, int, uint32_t)');
  const imageName = kernel32.func(
    'int QueryFullProcessImageNameW(intptr_t, uint32_t, void *, void *)',
  );
  const closeHandle = kernel32.func('int CloseHandle(intptr_t)');
  const text = Buffer.alloc(2 * MAX_TEXT);
  const textOf = (length: number) => text.toString('utf16le', 0, 2 * length);

  function programOf(processId: number): string | null {
    const handle = openProcess(PROCESS_QUERY_LIMITED_INFORMATION, 0, processId);
    if (!handle) return null;
    const length = Uint32Array.of(MAX_TEXT);
    const named = imageName(handle, 0, text, length);
    closeHandle(handle);
    return named ? win32.basename(textOf(length[0]!)).toLowerCase() : null;
  }

  let last = { window: 0, processId: 0, program: null as string | null };
  return () => {
    const window: number = foregroundWindow();
    const found = new Uint32Array(1);
    if (!window || !processOfWindow(window, found)) return false;
    const processId = found[0]!;
    if (window !== last.window || processId !== last.processId) {
      last = { window, processId, program: programOf(processId) };
    }
    // A browser tab can have the game's title, so that counts only if the program hides its name.
    if (last.program !== null) return last.program === GAME_PROGRAM;
    return textOf(windowText(window, text, MAX_TEXT)).trim() === GAME_TITLE;
  };
}

export function openWindowsDesktop(): Desktop {
  const user32 = koffi.load('user32.dll');
  const sendInput = user32.func('uint32_t SendInput(uint32_t, void *, int)');
  const mapVirtualKey = user32.func('uint32_t MapVirtualKeyW(uint32_t, uint32_t)');
  const keyState = user32.func('int16_t GetAsyncKeyState(int)');
  const virtualKey = (key: KeyName): number =>
    MODIFIER_KEYS[key] ?? mapVirtualKey(SCAN_CODES[key], MAPVK_VSC_TO_VK_EX);

  return {
    gameInFront: foregroundCheck(),

    send(keys, down) {
      const inputs = Buffer.alloc(keys.length * INPUT.bytes);
      keys.forEach((key, index) => {
        const input = inputs.subarray(index * INPUT.bytes);
        const extended = SCAN_CODES[key] > 0xff ? KEYEVENTF.extended : 0;
        input.writeUInt32LE(INPUT_KEYBOARD, INPUT.type);
        // Windows ignores this beside a scan code. Wine needs it to keep its key state.
        input.writeUInt16LE(virtualKey(key), INPUT.virtualKey);
        input.writeUInt16LE(SCAN_CODES[key] & 0xff, INPUT.scanCode);
        input.writeUInt32LE(
          KEYEVENTF.scanCode | extended | (down ? 0 : KEYEVENTF.keyUp),
          INPUT.flags,
        );
      });
      return sendInput(keys.length, inputs, INPUT.bytes) === keys.length;
    },

    heldKeys() {
      const held = KEY_NAMES.filter((key) => keyState(virtualKey(key)) < 0);
      // Where Right Alt is AltGr, Windows reports a Left Ctrl that nobody is pressing.
      return held.includes('ralt') ? held.filter((key) => key !== 'lctrl') : held;
    },
  };
}
