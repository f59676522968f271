import { win32 } from 'node:path';
import koffi from 'koffi';
import { GAME_PROGRAM, GAME_TITLE, type Desktop } from './desktop';

const PROCESS_QUERY_LIMITED_INFORMATION = 0x1000;
const TOKEN_QUERY = 8;
const TOKEN_ELEVATION = 20;
const MAX_TEXT = 1024;

/** Each is null where Windows will not say, as it may not for a game under anti-cheat. */
interface Program {
  name: string | null;
  elevated: boolean | null;
}

const text = Buffer.alloc(2 * MAX_TEXT);
const textOf = (length: number) => text.toString('utf16le', 0, 2 * length);

function programLookup(): (processId: number) => Program {
  const kernel32 = koffi.load('kernel32.dll');
  const advapi32 = koffi.load('advapi32.dll');
  const openProcess = kernel32.func('intptr_t OpenProcess(uint32_t, int, uint32_t)');
  const imageName = kernel32.func(
    'int QueryFullProcessImageNameW(intptr_t, uint32_t, void *, void *)',
  );
  const closeHandle = kernel32.func('int CloseHandle(intptr_t)');
  const openToken = advapi32.func('int OpenProcessToken(intptr_t, uint32_t, _Out_ intptr_t *)');
  const tokenInformation = advapi32.func(
    'int GetTokenInformation(intptr_t, int, _Out_ uint32_t *, uint32_t, _Out_ uint32_t *)',
  );

  function nameOf(handle: number): string | null {
    const length = Uint32Array.of(MAX_TEXT);
    const named = imageName(handle, 0, text, length);
    return named ? win32.basename(textOf(length[0]!)).toLowerCase() : null;
  }

  function isElevated(handle: number): boolean | null {
    const token = [0];
    if (!openToken(handle, TOKEN_QUERY, token)) return null;
    const elevated = [0];
    const answered = tokenInformation(token[0], TOKEN_ELEVATION, elevated, 4, [0]);
    closeHandle(token[0]);
    return answered ? elevated[0] !== 0 : null;
  }

  return (processId) => {
    const handle = openProcess(PROCESS_QUERY_LIMITED_INFORMATION, 0, processId);
    if (!handle) return { name: null, elevated: null };
    const program = { name: nameOf(handle), elevated: isElevated(handle) };
    closeHandle(handle);
    return program;
  };
}

export function foregroundChecks(): Pick<Desktop, 'gameInFront' | 'frontIsElevated'> {
  const user32 = koffi.load('user32.dll');
  const foregroundWindow = user32.func('intptr_t GetForegroundWindow()');
  const processOfWindow = user32.func('uint32_t GetWindowThreadProcessId(intptr_t, void *)');
  const windowText = user32.func('int GetWindowTextW(intptr_t, void *, int)');
  const programOf = programLookup();
  const bridge = programOf(process.pid);
  let last: (Program & { window: number; processId: number }) | undefined;

  function inFront() {
    const window: number = foregroundWindow();
    const found = new Uint32Array(1);
    if (!window || !processOfWindow(window, found)) return null;
    const processId = found[0]!;
    if (window !== last?.window || processId !== last.processId) {
      last = { window, processId, ...programOf(processId) };
    }
    return last;
  }

  return {
    gameInFront() {
      const front = inFront();
      if (!front) return false;
      // A browser tab can have the game's title, so that counts only if the program hides its name.
      if (front.name !== null) return front.name === GAME_PROGRAM;
      return textOf(windowText(front.window, text, MAX_TEXT)).trim() === GAME_TITLE;
    },
    // SendInput reports success for keys that Windows drops on their way to an elevated window.
    frontIsElevated: () => bridge.elevated === false && inFront()?.elevated === true,
  };
}
