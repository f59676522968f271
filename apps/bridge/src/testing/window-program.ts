// A window titled like the game's, run as a process of its own. It tells a test, over a loopback
// socket, of each key that reaches it, and on request comes to the front or acts as the player's hand.
import { connect } from 'node:net';
import { createInterface } from 'node:readline';
import { keyNameSchema, type KeyName } from '@companion/shared/controls';
import koffi from 'koffi';
import { GAME_TITLE } from '../keys/desktop';
import { SCAN_CODES } from '../keys/scan-codes';
import { openX11Desktop } from '../keys/x11';

const [port, program] = process.argv.slice(2);
const test = connect({ host: '127.0.0.1', port: Number(port), noDelay: true });
const tell = (line: string) => test.write(`${line}\n`);

/** Names a key by its scan code in hex. */
function windowsWindow() {
  const user32 = koffi.load('user32.dll');
  const WS_POPUP_VISIBLE = 0x90000000;
  const KEY_MESSAGES: Record<number, string> = {
    0x100: 'down',
    0x101: 'up',
    0x104: 'down',
    0x105: 'up',
  };
  const window = user32.func(
    'intptr_t CreateWindowExW(uint32_t, str16, str16, uint32_t, int, int, int, int, void *, void *, void *, void *)',
  )(0, 'STATIC', GAME_TITLE, WS_POPUP_VISIBLE, 0, 0, 200, 200, null, null, null, null);
  const peek = user32.func('int PeekMessageW(void *, intptr_t, uint32_t, uint32_t, uint32_t)');
  const dispatch = user32.func('intptr_t DispatchMessageW(void *)');
  const message = Buffer.alloc(48);
  const keyEvent = user32.func('void keybd_event(uint8_t, uint8_t, uint32_t, uintptr_t)');
  let numLock = false;

  return {
    toggleNumLock: () => void (numLock = !numLock),
    /** Wine takes the virtual key as given, so this gives the one that Windows would. */
    hand(key: KeyName, down: boolean) {
      const VK = { lshift: 0xa0, np_9: numLock ? 0x69 : 0x21 };
      keyEvent(VK[key as keyof typeof VK], SCAN_CODES[key], down ? 0 : 2, 0);
    },
    toFront() {
      user32.func('int SetForegroundWindow(intptr_t)')(window);
      user32.func('intptr_t SetFocus(intptr_t)')(window);
    },
    pump() {
      while (peek(message, 0, 0, 0, 1)) {
        const direction = KEY_MESSAGES[message.readUInt32LE(8)];
        const code = message[26]! + (message[27]! & 1 ? 0xe000 : 0);
        if (direction) tell(`${direction} ${code.toString(16)}`);
        else dispatch(message);
      }
    },
  };
}

/** Names a key as X's own US layout does. */
function x11Window() {
  const x11 = koffi.load('libX11.so.6');
  const KEY_EVENT_MASK = 3;
  const KEY_EVENTS: Record<number, string> = { 2: 'down', 3: 'up' };
  const display = x11.func('void *XOpenDisplay(str)')(null);
  const call = (prototype: string, ...args: unknown[]) => x11.func(prototype)(display, ...args);
  const create = (parent: number): number =>
    call(
      'ulong XCreateSimpleWindow(void *, ulong, int, int, uint, uint, uint, ulong, ulong)',
      parent,
      0,
      0,
      200,
      200,
      0,
      0,
      0,
    );
  const frame = create(call('ulong XDefaultRootWindow(void *)'));
  // As in many programs, the focus is on a child that has no class of its own.
  const canvas = create(frame);
  koffi.struct('ClassHint', { name: 'str', class: 'str' });
  call('int XSetClassHint(void *, ulong, ClassHint *)', frame, { name: program, class: program });
  call('int XStoreName(void *, ulong, str)', frame, GAME_TITLE);
  call('int XSelectInput(void *, ulong, long)', canvas, KEY_EVENT_MASK);
  call('int XAutoRepeatOff(void *)');
  for (const window of [frame, canvas]) call('int XMapWindow(void *, ulong)', window);
  const pending = x11.func('int XPending(void *)');
  const nextEvent = x11.func('int XNextEvent(void *, void *)');
  const keysym = x11.func('ulong XLookupKeysym(void *, int)');
  const nameOf = x11.func('const char *XKeysymToString(ulong)');
  const event = Buffer.alloc(192);
  const desktop = openX11Desktop();
  const XKB_CORE_KEYBOARD = 0x100;
  const NUM_LOCK_MASK = 0x10;
  let locked = 0;

  return {
    toggleNumLock() {
      locked ^= NUM_LOCK_MASK;
      call(
        'int XkbLockModifiers(void *, uint, uint, uint)',
        XKB_CORE_KEYBOARD,
        NUM_LOCK_MASK,
        locked,
      );
    },
    hand: (key: KeyName, down: boolean) => desktop.send([key], down),
    toFront() {
      call('int XSetInputFocus(void *, ulong, int, ulong)', canvas, 0, 0);
      call('int XSync(void *, int)', 0);
    },
    pump() {
      while (pending(display)) {
        nextEvent(display, event);
        const direction = KEY_EVENTS[event.readInt32LE(0)];
        if (direction) tell(`${direction} ${nameOf(keysym(event, 0))}`);
      }
    },
  };
}

const window = process.platform === 'win32' ? windowsWindow() : x11Window();
setInterval(window.pump, 1);
test.on('close', () => process.exit());
createInterface({ input: test }).on('line', (line) => {
  const [command, key] = line.split(' ');
  if (command === 'front') window.toFront();
  else if (command === 'numlock') window.toggleNumLock();
  else window.hand(keyNameSchema.parse(key), command === 'down');
  window.pump();
  tell('done');
});
