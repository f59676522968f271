import { KEY_GROUPS } from '@companion/shared/controls';
import { lacking } from '@companion/testing/needs';
import { afterAll, describe, it } from 'vitest';
import { itSendsRealKeys } from '../test/real-keys';
import { testTile } from '../testing/node-client';
import { BridgeProcess } from '../testing/process';
import { installed, openX11StandIn, startDisplay } from '../testing/stand-in';

// prettier-ignore
const KEYSYMS = {
  ...Object.fromEntries([...KEY_GROUPS.Letters, ...KEY_GROUPS.Digits, ...KEY_GROUPS.Symbols].map((key) => [key, key])),
  ...Object.fromEntries(KEY_GROUPS.Function.slice(0, 12).map((key) => [key, key.toUpperCase()])),
  equals: 'equal', lbracket: 'bracketleft', rbracket: 'bracketright',
  lctrl: 'Control_L', rctrl: 'Control_R', lalt: 'Alt_L', ralt: 'Alt_R', lshift: 'Shift_L',
  rshift: 'Shift_R', escape: 'Escape', tab: 'Tab', capslock: 'Caps_Lock', space: 'space',
  enter: 'Return', backspace: 'BackSpace', insert: 'Insert', delete: 'Delete', up: 'Up',
  down: 'Down', left: 'Left', right: 'Right', home: 'Home', end: 'End', pgup: 'Prior', pgdn: 'Next',
  np_0: 'KP_Insert', np_1: 'KP_End', np_2: 'KP_Down', np_3: 'KP_Next', np_4: 'KP_Left',
  np_5: 'KP_Begin', np_6: 'KP_Right', np_7: 'KP_Home', np_8: 'KP_Up', np_9: 'KP_Prior',
  np_period: 'KP_Delete', np_add: 'KP_Add', np_subtract: 'KP_Subtract',
  np_multiply: 'KP_Multiply', np_divide: 'KP_Divide', np_enter: 'KP_Enter',
};

describe.skipIf(lacking(installed('Xvfb'), 'Xvfb and libXtst'))(
  'on X11',
  { timeout: 30_000 },
  () => {
    let display;
    afterAll(() => display?.stop());

    const { scene, shows, press } = itSendsRealKeys(async () => {
      display = await startDisplay();
      const [bridge, game, other] = await Promise.all([
        BridgeProcess.start({ dryRun: false, env: display.env }),
        openX11StandIn('StarCitizen.exe', display.env),
        openX11StandIn('firefox', display.env),
      ]);
      return { bridge, game, other };
    }, KEYSYMS);

    it('presses for each name the key that X knows by it', async () => {
      const keys = Object.keys(KEYSYMS);
      scene.client.setTiles(keys.map((key) => testTile(key, [key], 'hold')));
      for (const key of keys) {
        await press(key);
        scene.client.release(key);
      }
      await shows(...keys.flatMap((key) => [`down ${KEYSYMS[key]}`, `up ${KEYSYMS[key]}`]));
    });

    it('releases a hold when it is told to exit', async () => {
      await press('brake');
      await scene.bridge.kill('SIGTERM');
      await shows('down x', 'up x');
    });
  },
);
