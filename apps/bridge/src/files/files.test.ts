import { randomBytes } from 'node:crypto';
import * as fs from 'node:fs';
import { join } from 'node:path';
import { CHUNKS_IN_FLIGHT, CHUNK_BYTES, MAX_FILE_BYTES } from '@companion/link/limits';
import { describe, expect, it } from 'vitest';
import { GEAR, paired, scratchFolder, soon, startScene } from '../test/scene';
import { nodePlatform, reaches } from '../testing/node-client';
import { offer, readPart } from './offered-file';

const LOG_BEGAN = Date.UTC(2026, 6, 1);
const jpeg = (size = 100) => Buffer.concat([Buffer.from('ffd8ffe0', 'hex'), randomBytes(size)]);
const PNG = Buffer.from('89504e470d0a1a0a0000', 'hex');
const reasonOf = (transfer) => transfer.catch(({ reason }) => reason);
const textsOf = async ({ backups }) =>
  Promise.all(
    (await backups.list()).map(async (copy) => Buffer.from(await backups.fetch(copy)).toString()),
  );

/** A client's options that count its frames, and let a test hear of each one sent. */
function tapped() {
  const wire = { sent: 0, received: 0, onSend: () => undefined };
  const openSocket = (url) => {
    const socket = (wire.socket = nodePlatform.openSocket(url));
    const send = socket.send.bind(socket);
    socket.send = (frame) => {
      send(frame);
      if (frame.length > CHUNK_BYTES) wire.onSend(++wire.sent);
    };
    socket.addEventListener('message', ({ data }) => {
      if (data.byteLength > CHUNK_BYTES) wire.received++;
    });
    return socket;
  };
  return { wire, openSocket };
}

describe('backups', () => {
  it.each([1, CHUNK_BYTES, 7_000_001])('gives back all %i bytes of one', async (size) => {
    const { client } = await paired(await startScene());
    const bytes = randomBytes(size);
    await client.backups.store(bytes);
    const [copy] = await client.backups.list();
    expect(copy).toMatchObject({ size, own: true, deviceName: 'Test tablet' });
    expect(bytes.equals(await client.backups.fetch(copy))).toBe(true);
  });

  it('outlive their pairing, and another can neither overwrite nor delete them', async () => {
    const scene = await startScene();
    const first = (await paired(scene)).client;
    await first.backups.store(Buffer.from('an evening of trades'));
    first.unpair();
    await soon(() => expect(scene.devices.all).toEqual([]));

    const second = (await paired({ ...scene, code: scene.newCode() })).client;
    await second.backups.store(Buffer.from('empty'));
    expect(await textsOf(second)).toEqual(['empty', 'an evening of trades']);
    expect((await second.backups.list()).map(({ own }) => own)).toEqual([true, false]);
    void second.backups.store(Buffer.from('stored just before the delete'));
    await second.backups.deleteOwn();
    expect(await textsOf(second)).toEqual(['an evening of trades']);
  });

  it('keep the last full one through a burst from an emptied app', async () => {
    const { client } = await paired(await startScene());
    await client.backups.store(Buffer.from('an evening of trades'));
    for (let change = 10; change < 30; change++)
      await client.backups.store(Buffer.from(`${change}`));
    const texts = await textsOf(client);
    expect([texts[0], texts.at(-1)]).toEqual(['29', 'an evening of trades']);
    expect(texts.length).toBeLessThanOrEqual(3);
  });

  it('are untouched by one that is cut off half-way, and the next one is whole', async () => {
    const { wire, openSocket } = tapped();
    const { client } = await paired(await startScene(), [], { openSocket });
    await client.backups.store(Buffer.from('good'));
    wire.onSend = (count) => count === 3 && wire.socket.terminate();
    expect(await reasonOf(client.backups.store(randomBytes(6 * CHUNK_BYTES)))).toBe('offline');
    await reaches(client, 'connected');
    expect(await textsOf(client)).toEqual(['good']);
    await client.backups.store(Buffer.from('better'));
    expect((await textsOf(client))[0]).toBe('better');
  });

  it('say why one was not stored, with the path on the PC only', async () => {
    const scene = await startScene();
    const { wire, openSocket } = tapped();
    const { client } = await paired(scene, [], { openSocket });
    await expect(client.backups.store(new Uint8Array(MAX_FILE_BYTES + 1))).rejects.toThrow('50 MB');
    expect(wire.sent).toBe(1);
    fs.writeFileSync(scene.paths.backups, 'a file where the folder should be');
    expect(await reasonOf(client.backups.store(Buffer.from('records')))).toBe('failed');
    expect(scene.lines.at(-1)).toMatch(/^Could not store a backup for Test tablet: .*backups/);
  });
});

describe('screenshots', () => {
  async function gameWith(files, options) {
    const game = scratchFolder();
    const folder = join(game, 'ScreenShots');
    fs.mkdirSync(folder);
    for (const [name, bytes, seconds = 1] of files) {
      const time = new Date(LOG_BEGAN + 1000 * seconds);
      fs.writeFileSync(join(folder, name), bytes);
      fs.utimesSync(join(folder, name), time, time);
    }
    const scene = await startScene({
      currentLog: async () => ({ folder: game, startedAt: LOG_BEGAN }),
    });
    return { game, folder, scene, ...(await paired(scene, [GEAR], options)) };
  }

  it("are this session's pictures, oldest first, with no name or path", async () => {
    const shot = jpeg(100_000);
    const { client } = await gameWith([
      ['a.PNG', PNG, 9],
      ['b.jpg', shot, 5],
      ['yesterday.jpg', jpeg(), -1],
      ['notes.txt', jpeg()],
      ['renamed.jpg', 'not a picture'],
    ]);
    const { count, files } = await client.screenshots.list();
    const id = expect.stringMatching(/^[0-9a-f]{24}$/);
    expect([count, ...files]).toEqual([
      2,
      { id, size: shot.length, savedAt: LOG_BEGAN + 5000 },
      { id, size: PNG.length, savedAt: LOG_BEGAN + 9000 },
    ]);
    const fetched = await Promise.all(files.map((file) => client.screenshots.fetch(file)));
    expect([shot.equals(fetched[0]), PNG.equals(fetched[1])]).toEqual([true, true]);
  });

  it('leave out links, subfolders and a linked folder', async () => {
    const { client, game, folder } = await gameWith([]);
    const album = join(game, 'album');
    fs.mkdirSync(album);
    for (const name of ['1.jpg', '2.jpg']) fs.writeFileSync(join(album, name), jpeg());
    fs.symlinkSync(join(album, '1.jpg'), join(folder, 'soft.jpg'));
    fs.linkSync(join(album, '2.jpg'), join(folder, 'hard.jpg'));
    fs.cpSync(album, join(folder, 'inner.jpg'), { recursive: true });
    expect((await client.screenshots.list()).count).toBe(0);
    fs.rmSync(folder, { recursive: true });
    fs.symlinkSync(album, folder, 'junction');
    expect((await client.screenshots.list()).count).toBe(0);
  });

  it('are not read through a link that has taken their place', async () => {
    const { game, folder } = await gameWith([['a.jpg', jpeg()]]);
    const file = await offer(join(folder, 'a.jpg'));
    fs.writeFileSync(join(game, 'private.jpg'), jpeg());
    fs.rmSync(file.path);
    fs.symlinkSync(join(game, 'private.jpg'), file.path);
    expect(await readPart(file, 0, 8)).toBeNull();
  });

  it('cannot be asked for by name, from the other service, or once changed', async () => {
    const { client, folder } = await gameWith([['a.jpg', jpeg()]]);
    const [file] = (await client.screenshots.list()).files;
    for (const id of ['a.jpg', '../Game.log']) {
      expect(await reasonOf(client.screenshots.fetch({ ...file, id }))).toBe('gone');
    }
    expect(await reasonOf(client.backups.fetch(file))).toBe('gone');
    fs.truncateSync(join(folder, 'a.jpg'), MAX_FILE_BYTES + 1);
    expect(await reasonOf(client.screenshots.fetch(file))).toBe('gone');
    const [huge] = (await client.screenshots.list()).files;
    expect(await reasonOf(client.screenshots.fetch(huge))).toBe('too-large');
  });

  it('are all counted, and the newest hundred listed', async () => {
    const { client } = await gameWith(
      Array.from({ length: 130 }, (_, at) => [`${at}.png`, PNG, at + 1]),
    );
    const { count, files } = await client.screenshots.list();
    expect([count, files.length, files[0].savedAt]).toEqual([130, 100, LOG_BEGAN + 31_000]);
  });

  it('let a press through behind at most four chunks, and can be cancelled', async () => {
    const { wire, openSocket } = tapped();
    const { client } = await gameWith([['a.jpg', jpeg(3_000_000)]], { openSocket });
    const [file] = (await client.screenshots.list()).files;
    const stop = new AbortController();
    let fetching;
    await new Promise((onProgress) => {
      fetching = reasonOf(client.screenshots.fetch(file, { signal: stop.signal, onProgress }));
    });
    const before = wire.received;
    expect((await client.press('gear')).ok).toBe(true);
    expect(wire.received - before).toBeLessThanOrEqual(CHUNKS_IN_FLIGHT);
    stop.abort();
    expect(await fetching).toBe('cancelled');
    expect((await client.screenshots.list()).count).toBe(1);
  });

  it('end the connection of a device that asks for more at once', async () => {
    const { scene } = await gameWith([['a.jpg', jpeg()]]);
    const { send, ended } = await scene.rawDevice();
    const request = { action: 'list-screenshots' };
    for (let id = 0; id < 50; id++) send({ type: 'file-request', id, request });
    await ended;
    expect(scene.lines.join()).toContain('too much at once');
  });
});
