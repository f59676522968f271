import { NO_TOTALS } from '@companion/shared/journal';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { bridgeClient } from '@/lib/bridge/client';
import { pairedBridge } from '@/lib/bridge/test/fakeBridge';
import { databaseOf } from '@/lib/db/databases';
import { launchApp, visit, write as writeRecords } from '@/test/launch';

let offset = 0;

export const event = (kind, text, data) => ({
  ...{ session: 'abcdef012345', offset: ++offset, ts: Date.now() },
  ...{ kind, text, data },
});

export function trade(side, commodity, scu, total, at) {
  const place = at ? { name: at, system: 'Stanton' } : null;
  return event('trade', `${side} ${scu} ${commodity}`, { side, commodity, scu, total, place });
}

export const read = (work) => databaseOf().read(work);
export const write = (work) => act(() => writeRecords(work));

export const soon = (value, expected) =>
  waitFor(async () => expect(await value()).toEqual(expected));

export async function press(name) {
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

/** Opens the Journal of a connected app, and gives the way to send it events. */
export async function connected(options) {
  const bridge = await pairedBridge();
  await launchApp(options);
  await waitFor(() => expect(bridgeClient.getState().status).toBe('connected'));
  await visit('Journal');
  return (events, { state = 'following', totals = NO_TOTALS, sentAt = Date.now() } = {}) => {
    const status = { state, channel: 'LIVE' };
    const update = { events, more: false, cursor: null, status, totals, sentAt };
    return act(async () => bridge.emitJournal(update));
  };
}
