import { expect, it } from 'vitest';
import { CHUNK_BYTES, CHUNKS_IN_FLIGHT } from '../limits';
import { createTransfers, FileRequests } from './transfers';

it('asks for one chunk at a time after a press, until the next download', async () => {
  const asked = [];
  const requests = new FileRequests((message) => asked.push(message));
  const { screenshots } = createTransfers(() => requests);
  const settle = () => new Promise((resume) => setTimeout(resume));

  /** How many requests were waiting before each round of answers. */
  async function roundsOfFetch(meanwhile) {
    const fetching = screenshots.fetch({ id: 'file', size: 8 * CHUNK_BYTES });
    const rounds = [];
    await settle();
    meanwhile();
    for (; asked.length > 0; await settle()) {
      rounds.push(asked.length);
      for (const { id, request } of asked.splice(0)) {
        const chunk = new Uint8Array(CHUNK_BYTES).fill(request.offset / CHUNK_BYTES);
        requests.answer(id, { chunk });
      }
    }
    expect([...new Set(await fetching)]).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
    return rounds;
  }
  expect(await roundsOfFetch(() => requests.giveWay())).toEqual([CHUNKS_IN_FLIGHT, 1, 1, 1, 1]);
  expect(await roundsOfFetch(() => {})).toEqual([CHUNKS_IN_FLIGHT, CHUNKS_IN_FLIGHT]);
});
