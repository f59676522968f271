import { NO_TOTALS } from '@companion/shared/journal';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sql as raw } from 'drizzle-orm';
import { bridgeClient } from '@/lib/bridge/client';
import { pairedBridge } from '@/lib/bridge/test/fakeBridge';
import { readCargoNotes } from '@/lib/cargo/store';
import { databaseOf } from '@/lib/db/databases';
import { setPreference } from '@/lib/db/preferences';
import { answeredEvents } from '@/lib/db/tables/journal';
import { insertContract, listContracts } from '@/lib/hauling/contracts';
import { markAnswered } from '@/lib/journal/store';
import { accept, autoApplyPreference, useSuggestions } from '@/lib/journal/suggestions';
import { launchApp, visit, write as writeRecords } from '@/test/launch';

const TIN = { side: 'buy', commodity: 'Tin', scu: 8, total: 24_000, place: null };

let offset = 0;
const event = (kind, text, data) => ({
  session: 'abcdef012345',
  offset: ++offset,
  ts: Date.now(),
  kind,
  text,
  data,
});

const read = (work) => databaseOf().read(work);
const write = (work) => act(() => writeRecords(work));
const noted = async () => (await read(readCargoNotes)).map(({ scu }) => scu);

async function press(name) {
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function connected(options) {
  const bridge = await pairedBridge();
  await launchApp(options);
  await waitFor(() => expect(bridgeClient.getState().status).toBe('connected'));
  await visit('Journal');
  return (events, { state = 'following', totals = NO_TOTALS } = {}) => {
    const status = { state, channel: 'LIVE' };
    const update = { events, more: false, cursor: null, status, totals, sentAt: Date.now() };
    return act(async () => bridge.emitJournal(update));
  };
}

test('a logged trade is listed, applied at most once, and undone', async () => {
  const emit = await connected();
  const bought = event('trade', 'Bought 8 SCU Tin for 24,000 aUEC', TIN);
  await emit([bought], { totals: { ...NO_TOTALS, spent: 24_000 } });
  await screen.findByText(bought.text);
  expect(screen.getByLabelText('Spent: 24,000')).toBeOnTheScreen();
  await screen.findByText('Add it to Cargo Notes?');

  // If the event cannot be marked as answered, its change is not made either.
  const block =
    "create trigger full before insert on answered_events begin select raise(abort, 'disk is full'); end";
  await write((sql) => sql.run(raw.raw(block)));
  await press('Add cargo');
  await screen.findByText(/storage is full/);
  expect(await noted()).toEqual([]);
  await write((sql) => sql.run(raw`drop trigger full`));

  const { offer } = useSuggestions.getState();
  await act(() => Promise.all([accept(offer), accept(offer)]));
  expect(await noted()).toEqual([8]);

  await press('Undo: Added 8 SCU Tin to Cargo Notes');
  await waitFor(async () => expect(await noted()).toEqual([]));
  await emit([bought, event('zone', 'Entered monitored space')]);
  await screen.findByText('Entered monitored space');
  expect(screen.queryByText('Add it to Cargo Notes?')).toBeNull();
});

test('automatic following asks which contract ended, and keeps the demo out of real records', async () => {
  const emit = await connected({ sample: false });
  await act(() => setPreference(autoApplyPreference, true));
  const saved = { title: 'Small Haul', status: 'accepted', source: 'manual', stops: [] };
  for (const payout of [1_000, 2_000, 3_000]) {
    await write((sql) =>
      insertContract(sql, { ...saved, id: `${payout}`, payout, createdAt: payout }),
    );
  }
  const statuses = async () => (await read(listContracts)).map(({ status }) => status);
  const ending = (state) => event('contract', 'Contract ended', { state, title: 'Small Haul' });

  await emit([ending('completed'), ending('failed')]);
  await press('Choose');
  await press(/2,000 aUEC/);
  await press('Choose');
  await press(/3,000 aUEC/);
  await waitFor(async () => expect(await statuses()).toEqual(['abandoned', 'done', 'accepted']));

  await emit([ending('completed')], { state: 'demo' });
  await screen.findByText('Mark it done?');
  await emit([]);
  await waitFor(async () => expect(await statuses()).toEqual(['abandoned', 'done', 'done']));
});

test('the table of answered events stays small, and keeps the latest', async () => {
  await launchApp();
  for (let batch = 0; batch < 20; batch++) {
    const answers = Array.from({ length: 500 }, (_, at) => ({ id: `${batch}:${at}`, at }));
    await write((sql) => markAnswered(sql, answers));
  }
  const ids = (await read((sql) => sql.select().from(answeredEvents))).map(({ id }) => id);
  expect(ids.length).toBeLessThan(3_000);
  expect(ids).toEqual(expect.arrayContaining(['17:0', '19:499']));
});
