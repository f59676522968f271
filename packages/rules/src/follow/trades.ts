import type { LoggedTrade } from '@companion/shared/journal';
import type { Leg } from '@companion/shared/runs';
import { plainWords } from '@companion/shared/search';
import { aboardScu, addPurchase, addSale, withCorrectedPurchase, withSale } from '../runs';
import type { Change, Situation } from './types';

/** How long a stay at one kiosk can last, and so how far a typed entry can be from its trade. */
const VISIT_MS = 15 * 60_000;
/** The log's clock steps back now and then. */
const LOG_SLACK_MS = 5_000;

/** One trade, and what is needed to place it among the player's records. */
class Placing {
  readonly place;
  /** Legs with these goods, in the order they would be flown, the active ship's first. */
  readonly legs: Leg[];
  readonly note;
  readonly deal;
  readonly goods;

  constructor(
    readonly trade: LoggedTrade,
    readonly at: number,
    readonly situation: Situation,
  ) {
    const name = plainWords(trade.commodity ?? '');
    const named = (other: string) => plainWords(other) === name;
    const runs = situation.runs.filter(({ createdAt }) => createdAt <= at);
    const flown = runs.filter(({ shipId }) => shipId === situation.activeShipId);
    this.legs = [...new Set([...flown, ...runs])]
      .flatMap(({ legs }) => legs)
      .filter(({ commodityName }) => named(commodityName));
    this.place = situation.findPlace(trade.place);
    this.note = situation.notes.find(({ commodityName }) => named(commodityName));
    this.goods = situation.commodities.find((commodity) => named(commodity.name));
    this.deal = { scu: trade.scu, price: trade.total / trade.scu };
  }

  /** The log often cannot name an outpost, and then any terminal may be the one. */
  mayBeAt(terminalId: string): boolean {
    return this.place?.terminals.some(({ id }) => id === terminalId) ?? true;
  }

  /** A record that was written from the log carries its event's time. */
  fromLog(time: number | null): boolean {
    for (const answeredAt of this.situation.answered.values()) if (answeredAt === time) return true;
    return false;
  }

  sameVisit(time: number | null): boolean {
    return time !== null && time > this.at - VISIT_MS;
  }

  onLeg(how: 'first' | 'further' | 'correction', before: Leg, after: Leg): Change {
    const number = Math.max(...this.situation.runs.map(({ legs }) => legs.indexOf(before))) + 1;
    return { kind: 'leg', side: this.trade.side, how, deal: this.deal, number, before, after };
  }

  onNote(changeScu: number): Change | null {
    const { note, goods } = this;
    const slack = note && this.fromLog(note.updatedAt) ? LOG_SLACK_MS : 0;
    // A note written since, or from this very trade before a backup, already allows for it.
    if (note && note.updatedAt >= this.at + slack) return null;
    const commodityId = note?.commodityId ?? goods?.id;
    const commodityName = note?.commodityName ?? goods?.name;
    if (!commodityId || !commodityName) return null;
    return { kind: 'cargo', commodityId, commodityName, changeScu };
  }
}

function purchase(placing: Placing): Change | null {
  const { deal, at } = placing;
  const here = placing.legs.filter((leg) => placing.mayBeAt(leg.fromTerminalId));
  const aboard = here.filter(({ status }) => status === 'bought');
  const justBought = aboard.find((leg) => placing.sameVisit(leg.boughtAt));
  const planned = here.find(({ status }) => status === 'planned');
  const typed = here.find(
    (leg) =>
      leg.status === 'sold' &&
      leg.soldAt! > at &&
      placing.sameVisit(leg.boughtAt) &&
      !placing.fromLog(leg.boughtAt),
  );

  const leg =
    justBought ?? (typed ? undefined : (planned ?? (placing.place ? aboard[0] : undefined)));
  // The player has flown that leg and typed its figures, without answering the suggestion.
  if (!leg) return typed ? null : placing.onNote(deal.scu);
  if (leg.status === 'planned') return placing.onLeg('first', leg, addPurchase(leg, deal, at));
  if (placing.fromLog(leg.boughtAt) || !placing.sameVisit(leg.boughtAt)) {
    return placing.onLeg('further', leg, addPurchase(leg, deal, at));
  }
  return placing.onLeg('correction', leg, { ...withCorrectedPurchase(leg, deal), boughtAt: at });
}

function sale(placing: Placing): Change | null {
  const { deal, at, note, place } = placing;
  const here = placing.legs.filter((leg) => placing.mayBeAt(leg.toTerminalId));
  const sell = (how: 'first' | 'further', leg: Leg) =>
    placing.onLeg(how, leg, addSale(leg, deal, at));

  const aboard = here.find(({ status }) => status === 'bought');
  if (aboard) return sell('first', aboard);

  for (const leg of here.filter(({ status }) => status === 'sold')) {
    const recent = placing.sameVisit(leg.soldAt);
    if (recent && !placing.fromLog(leg.soldAt) && deal.scu <= leg.scu - leg.notedScu) {
      const after = { ...withSale(leg, deal, at), notedScu: leg.notedScu, soldAt: at };
      return placing.onLeg('correction', leg, after);
    }
    if (aboardScu(leg) > 0 ? recent || place : recent && !note) return sell('further', leg);
  }

  const planned = here.find(({ status }) => status === 'planned');
  if (planned && (place || !note)) return sell('first', planned);
  if (note) return placing.onNote(-Math.min(deal.scu, note.scu));

  // The cargo went to another buyer than the planned one.
  const carried = placing.legs.find(({ status }) => status === 'bought');
  const buyer = place?.terminals[0];
  if (!carried || !buyer) return null;
  const moved = { ...carried, toTerminalId: buyer.id, toName: buyer.terminal!.shortName };
  return placing.onLeg('first', carried, addSale(moved, deal, at));
}

/** What a trade at the time `at` means for the player's legs or, failing that, Cargo Notes. */
export function changeForTrade(
  trade: LoggedTrade,
  at: number,
  situation: Situation,
): Change | null {
  if (trade.commodity === null) return null;
  return (trade.side === 'buy' ? purchase : sale)(new Placing(trade, at, situation));
}
