import { sampleId, sampleLocations } from '@companion/market/sample/map';
import { eventId } from '@companion/shared/journal';
import { placeFinder, review } from '../index';

export const NOW = 1_800_000_000_000;
export const MINUTE = 60_000;
export const terminal = (name) => sampleId('terminal', name);
const findPlace = placeFinder(sampleLocations());

const quote = (name, buy, sell) => ({ terminalId: terminal(name), commodityId: 'gold', buy, sell });

export const situation = (given = {}) => ({
  contracts: [],
  drafted: [],
  recorded: new Set(),
  ships: [],
  activeShipId: null,
  tradeStartId: null,
  prices: {
    commodities: [{ id: 'gold', name: 'Gold', illegal: false }],
    quotes: [
      quote('Baijini Point', 100, null),
      quote('Everus Harbor', null, 150),
      quote('Port Tressler', null, 140),
    ],
  },
  findPlace,
  present: { place: null, ship: null },
  now: NOW + 60 * MINUTE,
  ...given,
});

let offset = 0;

/** An event as the app keeps it. */
export function kept(kind, data, more = {}) {
  const event = {
    session: 'abcdef012345',
    offset: ++offset,
    ts: NOW,
    text: kind,
    kind,
    data,
    ...more,
  };
  return { id: eventId(event), event, at: NOW + offset, hull: null, demo: false, state: 'waiting' };
}

export const place = (name, system = 'Stanton') => name && { name, system };

const trade =
  (side, usual) =>
  (scu, total, { at = usual, commodity = 'Gold' } = {}) =>
    kept('trade', { side, commodity, scu, total, place: place(at) });
export const buy = trade('buy', 'Baijini Point');
export const sell = trade('sell', 'Everus Harbor');

export const suggested = (events, given) => review(events, situation(given)).suggestions[0] ?? null;

export const changeOf = (one, given) => suggested([one], given)?.change ?? null;
