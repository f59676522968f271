import { NO_TOTALS } from '@companion/shared/journal';
import { act, screen } from '@testing-library/react-native';
import { sql as raw } from 'drizzle-orm';
import { readCargo } from '@/lib/cargo/store';
import { setPreference } from '@/lib/db/preferences';
import { insertContract, listContracts } from '@/lib/hauling/contracts';
import { autoApplyPreference } from '@/lib/journal/preferences';
import { connected, event, press, read, soon, trade, write } from '@/lib/journal/test/game';

const HOUR = 3_600_000;
const aboard = async () => (await read(readCargo)).map(({ scu }) => scu);

test('a logged trade is listed, applied at most once, undone and taken up again', async () => {
  const emit = await connected();
  const bought = trade('buy', 'Tin', 8, 24_000);
  await emit([bought], { totals: { ...NO_TOTALS, spent: 24_000 } });
  await screen.findByText(bought.text);
  expect(screen.getByLabelText('Spent: 24,000')).toBeOnTheScreen();
  await screen.findByText('Add it to Cargo Notes?');

  // If the event cannot be marked as answered, its change is not made either.
  const block =
    "create trigger full before update of receipt on logged_events begin select raise(abort, 'disk is full'); end";
  await write((sql) => sql.run(raw.raw(block)));
  await press('Add cargo');
  await screen.findByText(/storage is full/);
  expect(await aboard()).toEqual([]);
  await write((sql) => sql.run(raw`drop trigger full`));

  await press('Add cargo');
  await soon(aboard, [8]);
  await press('Undo: Added 8 SCU Tin to Cargo Notes');
  await soon(aboard, []);
  await emit([bought], { totals: { ...NO_TOTALS, kioskUnreadable: true } });
  await screen.findByText('Kiosk lines cannot be read');
  expect(screen.queryByText('Add it to Cargo Notes?')).toBeNull();

  await emit([trade('buy', null, 2, 6_000)]);
  await press('Choose');
  await press('Agricium');
  await press('Add cargo');
  await soon(aboard, [2]);

  await press('Trades');
  await press('Record: Bought 8 SCU Tin');
  await soon(async () => (await aboard()).sort(), [2, 8]);
});

test('automatic following asks which contract ended, on any clock, and keeps the demo out of real records', async () => {
  const emit = await connected({ sample: false });
  await act(() => setPreference(autoApplyPreference, true));
  const saved = { title: 'Small Haul', status: 'accepted', source: 'manual' };
  const drop = { load: 0, order: 0, kind: 'drop', locationName: 'Orison', commodityName: 'Tin' };
  for (const payout of [1_000, 2_000, 3_000]) {
    const id = `${payout}`;
    const stops = [
      { ...drop, id, contractId: id, boxes: 1, scuPerBox: 1, estimated: false, done: false },
    ];
    await write((sql) =>
      insertContract(sql, { ...saved, id, payout, stops, createdAt: Date.now() - 9_000 + payout }),
    );
  }
  const statuses = async () => (await read(listContracts)).map(({ status }) => status);
  const sentAt = Date.now() - HOUR;
  const ending = (state, key) => ({
    ...event('contract', 'Contract ended', { state, title: 'Small Haul', key: key.repeat(12) }),
    ts: sentAt,
  });

  await emit([]);
  await emit([ending('completed', 'a'), ending('failed', 'b')], { sentAt });
  await press('Choose');
  await press(/2,000 aUEC/);
  await soon(statuses, ['accepted', 'done', 'accepted']);
  await press('Choose');
  await press(/3,000 aUEC/);
  await soon(statuses, ['abandoned', 'done', 'accepted']);

  await emit([ending('failed', 'c')], { state: 'demo' });
  await screen.findByText('Mark it abandoned?');
  await emit([{ ...ending('completed', 'd'), session: '543210fedcba' }]);
  await soon(statuses, ['abandoned', 'done', 'done']);
});
