import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { bindingsReportSchema } from '@companion/shared/controls';
import { lackingRecordings, recording } from '@companion/testing/needs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { scratchFolder } from '../test/scene';
import { parseActionMaps } from './actionmaps';
import { BindingsFile, findActionMaps } from './bindings-file';

const profile = (rebinds) => `<ActionMaps>
 <ActionProfiles version="1" profileName="default">
  <modifiers />
  <actionmap name="seat_general">
   <action name="v_eject">${rebinds}</action>
  </actionmap>
 </ActionProfiles>
</ActionMaps>`;
const REBOUND = profile('<rebind input="kb1_rctrl+e"/>');

describe('a rebind', () => {
  it.each([
    ['input="kb1_K+RAlt"', { keys: ['ralt', 'k'], problem: null, activation: null }],
    ['input="kb1_rctrl+ralt"', { keys: ['rctrl', 'ralt'] }],
    ['input="kb1_5"', { keys: ['5'] }],
    ['input="kb1_ "', { keys: [], problem: 'unbound' }],
    ['input="kb1_mwheel_up"', { keys: [], problem: 'unsendable' }],
    ['input="kb1_lalt+f4"', { keys: [], problem: 'unsendable' }],
    ['input="kb1_y" multiTap="2"', { keys: ['y'], doubleTap: true, activation: null }],
    ['input="kb1_y" multiTap="3"', { keys: [], problem: 'unsendable' }],
    ['input="kb1_y" activationMode="double_tap"', { doubleTap: true, activation: { pressMs: 60 } }],
    ['input="kb1_f4+np_1"', { keys: ['f4', 'np_1'] }],
    ['input="kb1_f4+a+lshift"', { keys: ['lshift', 'f4', 'a'] }],
    ['input="kb1_a+b+c"', { keys: [], problem: 'unsendable' }],
    ['input="kb1_y" activationMode="delayed_press_long"', { activation: { pressMs: 1650 } }],
    ['input="kb1_y" activationMode="hold"', { activation: { mode: 'hold' } }],
  ])('reads %s', (attributes, expected) => {
    expect(
      parseActionMaps(profile(`<rebind input="js1_button3"/><rebind ${attributes}/>`)),
    ).toMatchObject([{ action: 'seat_general/v_eject', ...expected }]);
  });

  it('leaves the default key alone when it is for another device', () => {
    expect(parseActionMaps(profile('<rebind input="gp1_ "/>'))).toEqual([]);
  });
});

describe('the file', () => {
  async function reportOf(content, path = join(scratchFolder(), 'actionmaps.xml')) {
    writeFileSync(path, content);
    const file = new BindingsFile(async () => path);
    await file.refresh();
    return file.report;
  }

  it.each([
    [
      'a mark, a declaration and CRLF',
      `\ufeff<?xml version="1.0"?>\r\n${REBOUND.replaceAll('\n', '\r\n')}`,
    ],
    ['the layout of an exported profile', REBOUND.replace(/<\/?ActionProfiles.*>/g, '')],
  ])('reads the same with %s', async (_what, content) => {
    expect(await reportOf(content)).toEqual({ status: 'read', bindings: parseActionMaps(REBOUND) });
  });

  it.each([
    ['empty', '', 'empty'],
    ['half written', REBOUND.slice(0, 120), 'not valid'],
    ['some other XML', '<Attributes/>', 'no ActionMaps'],
    ['too large', REBOUND + ' '.repeat(2 ** 20), '1 MB'],
    [
      'nested without end',
      `<ActionMaps>${'<a>'.repeat(5000)}${'</a>'.repeat(5000)}</ActionMaps>`,
      'structure',
    ],
  ])('is reported when %s', async (_what, content, reason) => {
    expect(await reportOf(content)).toEqual({
      status: 'unreadable',
      reason: expect.stringContaining(reason),
    });
  });

  it('gives a valid report whatever the damage', async () => {
    const path = join(scratchFolder(), 'actionmaps.xml');
    const damage = fc.tuple(fc.nat(REBOUND.length), fc.nat(12), fc.string({ maxLength: 4 }));
    for (const [at, length, text] of fc.sample(damage, { seed: 2, numRuns: 200 })) {
      const report = await reportOf(REBOUND.slice(0, at) + text + REBOUND.slice(at + length), path);
      expect(bindingsReportSchema.parse(report)).toEqual(report);
    }
  });

  it('is found whatever the case of its folders', async () => {
    const game = scratchFolder();
    expect(await findActionMaps(game)).toBeNull();
    const path = join(game, 'USER', 'Client', '0', 'Profiles', 'default', 'actionmaps.xml');
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, REBOUND);
    expect(await findActionMaps(game)).toBe(path);
  });
});

it.skipIf(lackingRecordings())("reads a real player's file", () => {
  const bindings = parseActionMaps(
    readFileSync(recording('keybinds', 'actionmaps-4.5.xml'), 'utf8'),
  );
  const find = (action) => bindings.find((binding) => binding.action === action);
  // 267 keyboard entries, 243 of them cleared; one action has both a cleared entry and a key.
  expect(bindings).toHaveLength(266);
  expect(bindings.filter(({ problem }) => problem === 'unbound')).toHaveLength(242);
  expect(find('seat_general/v_eject').problem).toBe('unbound');
  expect(find('spaceship_salvage/v_salvage_toggle_fire_fracture').keys).toEqual(['ralt', 'w']);
});
