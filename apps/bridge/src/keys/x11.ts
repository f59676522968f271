import koffi from 'koffi';
import { GAME_PROGRAM, GAME_TITLE, type Desktop } from './desktop';
import { EVERY_KEY, x11Keycode } from './scan-codes';

/** The input focus is None or PointerRoot below this, neither of which is a window. */
const FIRST_WINDOW = 2;
const MAX_NESTING = 8;

type Pointer = unknown;

function foregroundCheck(x11: ReturnType<typeof koffi.load>, display: Pointer): () => boolean {
  const inputFocus = x11.func('int XGetInputFocus(void *, _Out_ ulong *, _Out_ int *)');
  const classHint = x11.func('int XGetClassHint(void *, ulong, void *)');
  const fetchName = x11.func('int XFetchName(void *, ulong, void *)');
  const queryTree = x11.func(
    'int XQueryTree(void *, ulong, _Out_ ulong *, _Out_ ulong *, _Out_ void **, _Out_ uint *)',
  );
  const free = x11.func('int XFree(void *)');

  /** Calls a function that fills in up to two strings, which are then ours to free. */
  function stringsFrom(call: typeof classHint, window: number): string[] {
    const slots = Buffer.alloc(2 * koffi.sizeof('void *'));
    call(display, window, slots);
    const pointers: Pointer[] = koffi.decode(slots, 'void *', 2);
    const strings: (string | null)[] = koffi.decode(slots, 'const char *', 2);
    for (const pointer of pointers) if (pointer) free(pointer);
    return strings.filter((text) => text !== null);
  }

  function parentOf(window: number): number {
    const parent = [0];
    const children: Pointer[] = [null];
    if (!queryTree(display, window, [0], parent, children, [0])) return 0;
    if (children[0]) free(children[0]);
    return parent[0]!;
  }

  return () => {
    const focus = [0];
    inputFocus(display, focus, [0]);
    let window = focus[0]!;
    for (let depth = 0; depth < MAX_NESTING && window >= FIRST_WINDOW; depth++) {
      // Wine names a window's class after its program, and Proton after the store's id for it.
      const program = stringsFrom(classHint, window)[0]?.toLowerCase();
      if (program?.startsWith('steam_'))
        return stringsFrom(fetchName, window)[0]?.trim() === GAME_TITLE;
      if (program) return program === GAME_PROGRAM;
      window = parentOf(window);
    }
    return false;
  };
}

export function openX11Desktop(): Desktop {
  const x11 = koffi.load('libX11.so.6');
  const fakeKey = koffi
    .load('libXtst.so.6')
    .func('int XTestFakeKeyEvent(void *, uint, int, ulong)');
  const sync = x11.func('int XSync(void *, int)');
  const queryKeymap = x11.func('int XQueryKeymap(void *, void *)');
  const display: Pointer = x11.func('void *XOpenDisplay(const char *)')(null);
  if (!display) throw new Error('there is no X display');

  // A window can close between two questions about it, and Xlib's own handler would then exit.
  const ignoreError = koffi.register(
    () => 0,
    koffi.pointer(koffi.proto('int', ['void *', 'void *'])),
  );
  x11.func('void *XSetErrorHandler(void *)')(ignoreError);

  return {
    gameInFront: foregroundCheck(x11, display),
    frontIsElevated: () => false,

    send(keys, down) {
      const taken = keys.map((key) => fakeKey(display, x11Keycode(key), Number(down), 0));
      sync(display, 0);
      return taken.every(Boolean);
    },

    heldKeys() {
      const bits = new Uint8Array(32);
      queryKeymap(display, bits);
      return EVERY_KEY.filter((key) => bits[x11Keycode(key) >> 3]! & (1 << (x11Keycode(key) & 7)));
    },
  };
}
