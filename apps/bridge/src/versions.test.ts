import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { FEATURES, bridgeLacks } from '@companion/link/features';
import { NO_TOTALS } from '@companion/shared/journal';
import { lackingFirstRelease } from '@companion/testing/first-release';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { EXAMPLES } from './journal/test/examples';
import { eventsOf, logOf } from './journal/test/parsing';
import { buildFirstRelease } from './test/first-release';
import { BRAKE, GEAR, pressOf, soon, startScene } from './test/scene';
import { nodeClient, reaches, testTile } from './testing/node-client';
import { BridgeProcess } from './testing/process';

const TWICE = { ...testTile('twice', ['l']), doubleTap: true };
const VIEW = testTile('view', ['f4', 'np_1']);

it("skips a newer app's messages, tiles and fields, and goes on", async () => {
  const scene = await startScene();
  const { send, replies } = await scene.rawDevice();
  send({ type: 'move-mouse', by: 3 });
  send({
    type: 'tiles',
    tiles: [
      { ...BRAKE, mode: 'dial' },
      { ...GEAR, colour: 'red' },
    ],
  });
  send({ ...pressOf(GEAR), force: 2 });
  await soon(() => expect(replies).toEqual([{ type: 'pressed', id: 1 }]));
});

describe.skipIf(lackingFirstRelease())('with the first release', () => {
  let folder, first;
  beforeAll(async () => {
    folder = mkdtempSync(join(tmpdir(), 'first-release-'));
    first = await buildFirstRelease(folder);
  }, 60_000);
  afterAll(() => rmSync(folder, { recursive: true, force: true }));

  it('as the bridge, the app does all that it did, and asks for an update for the rest', async () => {
    const bridge = await BridgeProcess.start({ command: first.command });
    onTestFinished(() => bridge.stop());
    const { pairing } = await first.nodeClient().pair(bridge, bridge.code);
    const client = nodeClient({ servedFrom: '192.168.1.20' });
    onTestFinished(() => client.disconnect());
    client.setTiles([TWICE, VIEW, { ...GEAR, doubleTap: false }, BRAKE]);
    client.connect(pairing);
    await reaches(client, 'connected');

    expect(FEATURES.filter((feature) => !bridgeLacks(client.getState(), feature))).toEqual([]);
    for (const id of ['twice', 'view']) {
      expect((await client.press(id)).refusal).toEqual({ cause: 'update-bridge' });
    }
    await expect(client.screenshots.list()).rejects.toThrow('update the bridge');
    await expect(client.backups.store(new Uint8Array(9))).rejects.toThrow('update the bridge');

    const texts = [];
    client.followJournal(({ events }) => texts.push(...events.map(({ text }) => text)));
    writeFileSync(bridge.logPath, logOf());
    await soon(() => expect(texts).toEqual([expect.stringContaining('Game started')]));
    for (const id of ['gear', 'brake']) expect((await client.press(id)).ok).toBe(true);
    client.releaseAll();
    await bridge.waitFor('Released X (brake)\n');
    expect(bridge.output()).not.toMatch(/disconnected|Turned/);
  });

  it('as the app, the bridge sends it nothing that would close the link or mislead it', async () => {
    const events = EXAMPLES.flatMap(([, entries]) => eventsOf(...entries));
    const status = { state: 'following', channel: null };
    const update = { more: false, cursor: null, status, totals: NO_TOTALS, sentAt: 1 };
    const scene = await startScene({
      subscribe: (_cursor, send) => events.forEach((event) => send({ ...update, events: [event] })),
    });
    writeFileSync(
      scene.paths.actionmaps,
      `<ActionMaps><actionmap name="ship">
        <action name="twice"><rebind input="kb1_l" multiTap="2"/></action>
        <action name="view"><rebind input="kb1_f4+np_1"/></action>
      </actionmap></ActionMaps>`,
    );
    const actions = ['ship/twice', 'ship/view'];
    const slow = { ...testTile('slow', ['k']), pressMs: 1650 };
    const { client } = await first.pairedClient(scene, [GEAR, BRAKE, slow], { actions });
    onTestFinished(() => client.disconnect());

    const texts = [];
    client.followJournal((each) => texts.push(each.events[0].text));
    await soon(() => expect(texts).toEqual(events.map(({ text }) => text)));
    await soon(() =>
      expect(client.getState().bindings.bindings).toMatchObject(
        actions.map((action) => ({ action, keys: [], problem: 'unsendable' })),
      ),
    );

    void client.press('slow');
    void client.press('brake');
    client.releaseAll();
    await soon(() => expect(scene.desktop.sent.slice(0, 3)).toEqual(['+k', '+x', '-x']));
    scene.desktop.elevated = true;
    expect((await client.press('gear')).refusal).toEqual({ cause: 'not-sent' });
    expect(scene.lines.join()).not.toMatch(/disconnected|Turned/);
  });
});
