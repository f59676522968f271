import type { Deal } from '@companion/shared/ledger';
import type { Books } from './books';
import { cargoOf, type Parcel } from './cargo';
import { actionOf } from './next-action';
import { legsOf, usesShip, type LegOfRun } from './run';
import { isLoading, scuLoadedOn, scuOf } from './sums';

export interface Pilot {
  ships: readonly { id: string; cargoScu: number }[];
  activeShipId: string | null;
  now: number;
}

/** Where a logged trade belongs. With no lot, it is new cargo, or cargo that the books never had. */
export interface Home {
  shipId: string | null;
  legId: string | null;
  lotId: string | null;
}

interface Trade {
  commodityId: string;
  scu: number;
  at: number;
  terminals: readonly { id: string }[];
  shipId: string | null;
}

/** The log often cannot name an outpost, and then any terminal may be the one. */
const mayBeAt = ({ terminals }: Trade, terminalId: string) =>
  terminals.length === 0 || terminals.some(({ id }) => id === terminalId);

/** The item that passes the earliest tests. Ties keep their order. */
function likeliest<Item>(items: readonly Item[], ...tests: ((item: Item) => unknown)[]) {
  const narrowed = (left: readonly Item[], test: (item: Item) => unknown) =>
    left.some(test) ? left.filter(test) : left;
  return tests.reduce(narrowed, items)[0];
}

/** A time still to come was written before the clock was put back. */
const cameBefore = (time: number, trade: Trade, now: number) => time <= trade.at || time > now;

/** The legs with the trade's goods, of runs that had been started by then. */
const legsFor = (books: Books, trade: Trade, now: number) =>
  legsOf(books).filter(
    ({ run, leg }) =>
      leg.commodityId === trade.commodityId && cameBefore(run.createdAt, trade, now),
  );

const flownBy = (shipId: string | null) => (found: LegOfRun) =>
  shipId === null || usesShip(found.run, shipId);

const onLeg = ({ leg }: LegOfRun, shipId: string | null): Home => ({
  shipId,
  legId: leg.id,
  lotId: leg.id,
});

/** `companions` are the purchases of the same stay at the kiosk, which sells one box size at a time. */
export function homeOfPurchase(
  books: Books,
  trade: Trade,
  companions: readonly Deal[],
  { ships, activeShipId, now }: Pilot,
): Home {
  // Older cargo may have left the ship unrecorded, so only this stay's purchases prove it full.
  const fits = (shipId: string | null) =>
    scuOf(companions.filter((deal) => deal.shipId === shipId)) + trade.scu <=
    (ships.find(({ id }) => id === shipId)?.cargoScu ?? Infinity);
  const flown = trade.shipId ?? companions[0]?.shipId ?? activeShipId;
  const roomy = [flown, activeShipId, ...ships.map(({ id }) => id)].filter((id) => id && fits(id));
  const mayTake = (shipId: string | null) =>
    trade.shipId && (fits(trade.shipId) || roomy.length === 0)
      ? shipId === trade.shipId
      : fits(shipId) || roomy.length === 0;

  function hullOf({ run, leg }: LegOfRun): string | null {
    if (run.shipId !== null) return run.shipId;
    const wanted = (share: { shipId: string; scu: number }) =>
      share.scu - scuLoadedOn(leg.deals, share.shipId);
    const share = likeliest(
      leg.shares,
      ({ shipId }) => mayTake(shipId),
      (each) => wanted(each) === trade.scu,
      (each) => wanted(each) > trade.scu,
      ({ shipId }) => shipId === flown,
    );
    return share?.shipId ?? roomy[0] ?? flown;
  }

  const continued = ({ leg }: LegOfRun) => leg.id === companions[0]?.legId;
  const soldAhead = ({ leg }: LegOfRun) => leg.real.leftScu < 0 && leg.deals.at(-1)!.at >= trade.at;
  const planned = ({ leg }: LegOfRun) => leg.status === 'planned';
  const toppedUp = ({ leg }: LegOfRun) => leg.status === 'bought' && trade.terminals.length > 0;
  const reasons = [continued, soldAhead, planned, toppedUp];
  const found = likeliest(
    legsFor(books, trade, now).filter(
      (each) =>
        mayBeAt(trade, each.leg.fromTerminalId) &&
        reasons.some((holds) => holds(each)) &&
        mayTake(hullOf(each)),
    ),
    continued,
    flownBy(flown),
    ...reasons,
  );
  return found
    ? onLeg(found, hullOf(found))
    : { shipId: roomy[0] ?? flown, legId: null, lotId: null };
}

/** `companions` are the sales of the same stay at the kiosk. */
export function homeOfSale(
  books: Books,
  trade: Trade,
  companions: readonly Deal[],
  { activeShipId, now }: Pilot,
): Home {
  const legs = legsFor(books, trade, now);
  const legOf = (parcel: Parcel) => legs.find(({ leg }) => leg.id === parcel.legId);
  const boundHere = ({ leg }: LegOfRun) => mayBeAt(trade, actionOf(leg, 'sell').terminalId);
  const deals = books.deals.filter(({ commodityId }) => commodityId === trade.commodityId);
  // A typed time says only when it was typed, but a logged purchase cannot follow its own sale.
  const wasAboard = ({ lotId }: Parcel) =>
    deals.some(
      (deal) =>
        deal.lotId === lotId &&
        isLoading(deal) &&
        (!deal.eventId || cameBefore(deal.at, trade, now)),
    );
  const held = cargoOf(deals)
    .flatMap(({ parcels }) => parcels)
    .filter((parcel) => wasAboard(parcel) && (parcel.legId === null || legOf(parcel)));

  const mayBeFlown = ({ shipId }: Parcel) => !trade.shipId || !shipId || shipId === trade.shipId;
  const underWay = (parcel: Parcel) => legOf(parcel)?.leg.status === 'bought';
  const parcel = likeliest(
    held,
    mayBeFlown,
    ({ lotId }) => lotId === companions[0]?.lotId,
    (each) => underWay(each) && boundHere(legOf(each)!),
    ({ shipId }) => shipId === (trade.shipId ?? activeShipId),
    underWay,
    ({ scu }) => scu === trade.scu,
    (each) => legOf(each)?.run.status === 'active',
  );

  // The purchase of a planned leg may never have been recorded.
  const unbought = likeliest(
    legs
      .filter(flownBy(trade.shipId))
      .filter((each) => each.leg.status === 'planned' && boundHere(each)),
    flownBy(activeShipId),
  );
  if (parcel && (mayBeFlown(parcel) || !unbought)) return parcel;
  if (unbought) return onLeg(unbought, unbought.run.shipId ?? trade.shipId);
  const { legId = null, lotId = null, shipId = trade.shipId ?? activeShipId } = companions[0] ?? {};
  return { shipId, legId, lotId };
}
