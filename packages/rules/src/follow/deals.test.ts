import { expect, test } from 'vitest';
import { placeTrade } from '../ledger';
import { Desk } from '../ledger/test/desk';
import { placedAlike, wordingOf } from './index';
import { buy, changeOf, kept, NOW, sell, suggested, terminal } from './test/situation';

const ships = [
  { id: 'cutlass', name: 'Rusty', cargoScu: 46, hull: { name: 'Cutlass Black' } },
  { id: 'c2', name: 'Whale', cargoScu: 696, hull: { name: 'C2 Hercules Starlifter' } },
];
const aboard = (hull, event) => ({ ...event, hull });

test('a trade is put in the terms of the market and the fleet', () => {
  expect(changeOf(aboard('Cutlass Black', buy(8, 800)), { ships }).trades).toMatchObject([
    { commodityId: 'gold', shipId: 'cutlass', terminals: [{ id: terminal('Baijini Point') }] },
  ]);
  expect(changeOf(buy(8, 800, { commodity: 'Zip' })).trades[0].commodityId).toBe('Zip');
});

test('a place that looks out of date is not used, but a buyer that the market lacks is', () => {
  const namesFor = (trade, at) =>
    changeOf(trade(8, 800, { at })).trades[0].terminals.map(({ name }) => name);
  expect(namesFor(buy, 'Everus Harbor')).toEqual([]);
  expect(namesFor(sell, 'Baijini Point')).toEqual([]);
  expect(namesFor(sell, 'Orison')).toEqual(['TDD Orison']);
});

test('goods with no name are asked about, and never passed over', () => {
  expect(suggested([buy(8, 800, { commodity: null })])).toMatchObject({
    change: { kind: 'whichGoods' },
    certain: false,
  });
});

test('a withdrawal is offered only while its trade is in the books', () => {
  const sale = sell(8, 900);
  const { offset, ts } = sale.event;
  const withdrawal = kept('trade', undefined, { withdraws: { offset, ts, side: 'sell' } });
  expect(changeOf(withdrawal)).toBeNull();
  expect(changeOf(withdrawal, { recorded: new Set([sale.id]) }).tradeId).toBe(sale.id);
});

test('an offer says where its trades go, and joins those that go together', () => {
  const desk = new Desk().start([
    { from: terminal('Baijini Point'), to: terminal('Everus Harbor') },
  ]);
  const pilot = { ships, activeShipId: 'cutlass', now: NOW, newId: desk.newId };
  function offered(...events) {
    const suggestion = suggested(events, { ships });
    const placements = suggestion.change.trades.map((trade) => {
      const placed = placeTrade(desk.books, trade, pilot);
      desk.books = placed.books;
      return placed;
    });
    const { headline, question } = wordingOf(suggestion, placements, ships);
    return [placedAlike(placements), `${headline}. ${question}`];
  }
  expect([
    offered(buy(32, 3_200), buy(4, 400), sell(1, 1)),
    offered(buy(4, 440)),
    offered(aboard('Starlifter C2 Hercules', buy(200, 20_000))),
    offered(aboard('Cutlass Black', sell(40, 5_600, { at: 'Port Tressler' }))),
    offered(sell(3, 30, { commodity: 'Zip' })),
  ]).toEqual([
    [2, 'Bought 36 SCU Gold at 100 each. Mark leg 1 bought?'],
    [1, 'Bought 4 SCU Gold at 110 each. Add it to leg 1, making 40 SCU?'],
    [1, "Bought 200 SCU Gold at 100 each. Add it to Whale's cargo?"],
    [1, 'Sold 40 SCU Gold to Port Tressler at 140 each. Mark leg 1 sold to Port Tressler?'],
    [1, 'Sold 3 SCU Zip at 10 each. It was not in Cargo Notes. Record the income?'],
  ]);
  expect(placedAlike([{ shipId: 'a' }, { shipId: 'b' }, { shipId: 'a' }])).toBe(1);
});
