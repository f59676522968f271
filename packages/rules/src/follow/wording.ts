import { auec, counted, figure, scu } from '@companion/shared/format';
import { contractTitle } from '../hauling';
import { scuOf, sum, type LoggedDeal, type Placement } from '../ledger';
import type { ContractEdit, Situation, Suggestion } from './types';

export interface Wording {
  /** What the game reported. */
  headline: string;
  question: string;
  /** The button's label. */
  verb: string;
  /** What was done, once it has been. */
  done: string;
}

type Proposal = [question: string, verb: string, done: string];

function onLeg(side: LoggedDeal['side'], { how, leg, newBuyer }: Placement): Proposal {
  const { number, real, commodityName } = leg!;
  const status = side === 'buy' ? 'bought' : `sold${newBuyer ? ` to ${newBuyer}` : ''}`;
  const total = scu(side === 'buy' ? real.loadedScu : real.soldScu);
  const done = `Leg ${number} ${status}: ${total} ${commodityName}`;
  if (how === 'correction')
    return [`Use the game's figures for leg ${number}?`, 'Update leg', done];
  if (how === 'further') return [`Add it to leg ${number}, making ${total}?`, 'Add to leg', done];
  return [`Mark leg ${number} ${status}?`, side === 'buy' ? 'Mark bought' : 'Mark sold', done];
}

function offLeg(trades: readonly LoggedDeal[], placed: Placement, hold: string): Proposal {
  const { side, commodityName, scu: first } = trades[0]!;
  const goods = `${scu(scuOf(trades))} ${commodityName}`;
  if (placed.how === 'correction') {
    return ["Use the game's figures for what you typed?", 'Use figures', `Corrected to ${goods}`];
  }
  if (side === 'buy') return [`Add it to ${hold}?`, 'Add cargo', `Added ${goods} to ${hold}`];
  return placed.unknownScu >= first
    ? ['It was not in Cargo Notes. Record the income?', 'Record', `Recorded the sale of ${goods}`]
    : [`Take it off ${hold}?`, 'Take off', `Took ${goods} off ${hold}`];
}

function tradeWording(
  trades: readonly LoggedDeal[],
  placements: readonly (Placement | null)[],
  ships: Situation['ships'],
): [string, ...Proposal] {
  const { side, commodityName } = trades[0]!;
  const [first, last] = [placements[0], placements.at(-1)];
  const price = figure(sum(trades, ({ total }) => total) / scuOf(trades));
  const buyer = first?.newBuyer ? ` to ${first.newBuyer}` : '';
  const headline = `${side === 'buy' ? 'Bought' : 'Sold'} ${scu(scuOf(trades))} ${commodityName}${buyer} at ${price} each`;
  if (!first) return [headline, 'It is in your books already.', 'OK', 'Nothing was changed'];
  if (last?.leg) return [headline, ...onLeg(side, { ...first, leg: last.leg })];
  const ship = ships.length > 1 && ships.find(({ id }) => id === first.shipId);
  return [headline, ...offLeg(trades, first, ship ? `${ship.name}'s cargo` : 'Cargo Notes')];
}

function contractWording(edits: readonly ContractEdit[], reported: string): [string, ...Proposal] {
  const edit = edits[0]!;
  const title = contractTitle(edit.contract);
  if ('status' in edit) {
    const { status } = edit;
    const headline = `${title} ${status === 'done' ? 'is complete' : 'has ended'}`;
    return [headline, `Mark it ${status}?`, `Mark ${status}`, `Marked ${title} ${status}`];
  }
  if ('payout' in edit) {
    const question = `Correct its payout from ${figure(edit.contract.payout)}?`;
    const paid = auec(edit.payout);
    return [`${title} paid ${paid}`, question, 'Correct', `Corrected ${title} to ${paid}`];
  }
  const stops = edits.flatMap((each) => ('stops' in each ? each.stops : []));
  const [verb, noun] =
    stops[0]!.kind === 'pickup' ? ['Picked up', 'pickup'] : ['Delivered', 'drop'];
  const places = [...new Set(stops.map(({ locationName }) => locationName))].join(' and ');
  const what = `${stops.length === 1 ? `the ${noun}` : counted(stops.length, noun)} at ${places}`;
  const headline = edits.length === 1 ? reported : `${verb} ${counted(edits.length, 'load')}`;
  return [headline, `Tick off ${what}?`, 'Tick off', `Ticked off ${what}`];
}

/** `placements` are where the books put a suggestion's trades. */
export function wordingOf(
  { change, events }: Pick<Suggestion, 'change' | 'events'>,
  placements: readonly (Placement | null)[],
  ships: Situation['ships'],
): Wording {
  const reported = events[0]!.event.text;
  function words(): [string, ...Proposal] {
    switch (change.kind) {
      case 'start': {
        const done = `Trade starts at ${change.name}`;
        return [`You are at ${change.name}`, "Make it Trade's start?", 'Start here', done];
      }
      case 'ship': {
        const done = `${change.name} is the active ship`;
        return [`You boarded ${change.name}`, 'Make it the active ship?', 'Make active', done];
      }
      case 'trade':
        return tradeWording(change.trades, placements, ships);
      case 'withdrawal': {
        const deal = change.side === 'buy' ? 'purchase' : 'sale';
        const done = `The ${deal} hung, and is out of your books`;
        return [reported, 'Take it out of your books?', `Undo ${deal}`, done];
      }
      case 'contract':
        return contractWording(change.edits, reported);
      case 'whichGoods':
        return [reported, 'Which commodity was it?', 'Choose', ''];
      case 'whichContract':
        return [
          reported,
          `Which of ${change.choices.length} saved contracts was it?`,
          'Choose',
          '',
        ];
    }
  }
  const [headline, question, verb, done] = words();
  return { headline, question, verb, done };
}
