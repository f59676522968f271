import { expect, it, vi } from 'vitest';
import { pageClient } from './page-client';

const PICTURE = { uri: 'a', width: 100, height: 100 };

function connect() {
  const sent = [];
  const client = pageClient({
    send: (text) => sent.push(JSON.parse(text)),
    encode: async () => 'data',
  });
  return { client, sent, hear: (reply) => client.receive(JSON.stringify(reply)) };
}

it('gives each reading its own progress and result', async () => {
  const { client, sent, hear } = connect();
  const onProgress = vi.fn();
  const [first, second] = [client.read(PICTURE, { onProgress }), client.read(PICTURE)];
  hear({ kind: 'ready' });
  await vi.waitFor(() => expect(sent).toHaveLength(2));
  hear({ kind: 'progress', id: 2, share: 0.9 });
  hear({ kind: 'progress', id: 1, share: 0.3 });
  hear({ kind: 'refused', id: 2, message: 'Too large.' });
  hear({ kind: 'read', id: 1, lines: [] });
  await expect(second).rejects.toThrow('Too large.');
  expect([await first, onProgress.mock.calls]).toEqual([[], [[0.3]]]);
});

it('never sends a picture whose reading was cancelled while the page started', async () => {
  const { client, sent, hear } = connect();
  const stop = new AbortController();
  const reading = client.read(PICTURE, { signal: stop.signal });
  stop.abort();
  await expect(reading).rejects.toThrow(/cancelled/);
  hear({ kind: 'ready' });
  expect(sent).toEqual([]);
});

it('refuses at once when the page has failed', async () => {
  const { client } = connect();
  client.fail('No page.');
  await expect(client.read(PICTURE)).rejects.toThrow('No page.');
});
