import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { expect, it, onTestFinished } from 'vitest';
import { startServer } from '../server';
import { scratchFolder } from '../test/scene';
import { FONT, SCRIPT, expectSmallApp, writeSmallApp } from '../test/small-app';
import { appSite } from './site';

async function startSite({ shared = false, host = '127.0.0.1', peer } = {}) {
  const parent = scratchFolder();
  writeFileSync(join(parent, 'config.json'), 'a secret');
  const folder = writeSmallApp(parent);
  const site = appSite(folder, () => shared);
  const { port, close } = await startServer({ host, port: 0 }, {}, (asked, response) => {
    if (peer) Object.defineProperty(asked.socket, 'remoteAddress', { value: peer });
    site(asked, response);
  });
  onTestFinished(close);

  async function get(path, headers = {}, method = 'GET') {
    const sent = request({ host: '127.0.0.1', port, path, headers, method, agent: false }).end();
    const [reply] = await once(sent, 'response');
    const body = await buffer(reply);
    return { status: reply.statusCode, headers: reply.headers, body, text: body.toString() };
  }
  return { get, folder, port };
}

it('gives the PC itself every screen as the marked page, which is never cached or framed', async () => {
  const { get } = await startSite();
  for (const path of ['/', '/hauling/route', '/pair?host=192.168.1.20']) {
    expect(await get(path, { host: 'localhost:47821' })).toMatchObject({
      status: 200,
      text: expect.stringContaining('<meta name="served-by-bridge"></head>'),
      headers: { 'cache-control': 'no-store', 'x-frame-options': 'SAMEORIGIN' },
    });
  }
});

it('sends a script compressed and for good, and a font only if it has changed', async () => {
  const { get } = await startSite();
  const script = await get(SCRIPT.path);
  expect(gunzipSync(script.body).toString()).toBe(SCRIPT.text);
  expect(script.headers).toMatchObject({
    'content-type': 'text/javascript',
    'cache-control': 'max-age=31536000, immutable',
  });
  const { headers } = await get(FONT.path);
  expect(headers['cache-control']).toBe('no-cache');
  expect((await get(FONT.path, { 'if-none-match': headers.etag })).status).toBe(304);
});

it.each([
  ['192.168.1.20:47821', '192.168.1.30'],
  ['localhost:47821', '192.168.1.30'],
  ['gaming-pc.local', undefined],
])('serves %s to %s only once the app is shared', async (host, peer) => {
  const closed = await startSite({ peer });
  const open = await startSite({ peer, shared: true });
  for (const path of ['/', FONT.path]) {
    expect(await closed.get(path, { host })).toMatchObject({
      status: 403,
      text: expect.stringMatching(/can be reached[^]*"share on"/),
    });
    expect((await open.get(path, { host })).status).toBe(200);
  }
});

it.each(['shop.example', '203.0.113.9', 'localhost.example', '127.0.0.1.example:47821', '['])(
  'refuses the Host %s',
  async (host) => {
    const { get } = await startSite({ shared: true });
    expect((await get('/', { host })).status).toBe(403);
  },
);

it('serves nothing but the build', async () => {
  const { get, folder } = await startSite();
  writeFileSync(join(folder, 'later.txt'), 'a secret');
  for (const path of ['/../config.json', '/%2e%2e/config.json', '/..\\config.json', '/later.txt']) {
    expect((await get(path)).status).toBe(404);
  }
  expect((await get('/%.js')).status).toBe(404);
  expect((await get(FONT.path, {}, 'PUT')).status).toBe(405);
});

it('outlives a backward range, and a file that has gone', async () => {
  const { get, folder } = await startSite();
  expect((await get(FONT.path, { range: 'bytes=4-2' })).text).toBe(FONT.text);
  rmSync(join(folder, FONT.path));
  await expect(get(FONT.path)).rejects.toThrow();
  expect((await get('/')).status).toBe(200);
});

// macOS has one loopback address only.
it.skipIf(process.platform === 'darwin')(
  'answers on localhost beside a chosen address',
  async () => {
    const { port } = await startSite({ host: '127.0.0.2' });
    await expectSmallApp({ host: '127.0.0.1', port });
    await expectSmallApp({ host: '127.0.0.2', port });
  },
);
