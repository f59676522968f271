import { figure, scu } from '@companion/shared/format';
import { contractTitle } from '../hauling';
import type { Change } from './types';

export interface Wording {
  /** What the game reported. */
  headline: string;
  question: string;
  /** The button's label. */
  verb: string;
  /** What was done, once it has been. */
  done: string;
}

function legWording({ side, how, deal, number, after }: Extract<Change, { kind: 'leg' }>): Wording {
  const status = side === 'buy' ? 'bought' : 'sold';
  const leg = `leg ${number}`;
  const total = scu(side === 'buy' ? after.scu : after.soldScu);
  const headline = `${side === 'buy' ? 'Bought' : 'Sold'} ${scu(deal.scu)} ${after.commodityName} at ${figure(deal.price)} each`;
  const done = `Leg ${number} ${status}: ${total} ${after.commodityName}`;
  const [question, verb] = {
    first: [`Mark ${leg} ${status}?`, `Mark ${status}`] as const,
    further: [`Add it to ${leg}, making ${total}?`, 'Add to leg'] as const,
    correction: [`Use the game's figures for ${leg}?`, 'Update leg'] as const,
  }[how];
  return { headline, question, verb, done };
}

export function wordingOf(change: Change): Wording {
  switch (change.kind) {
    case 'start':
      return {
        headline: `You are at ${change.name}`,
        question: "Make it Trade's start?",
        verb: 'Start here',
        done: `Trade starts at ${change.name}`,
      };
    case 'ship':
      return {
        headline: `You boarded ${change.name}`,
        question: 'Make it the active ship?',
        verb: 'Make active',
        done: `${change.name} is the active ship`,
      };
    case 'leg':
      return legWording(change);
    case 'cargo': {
      const goods = `${scu(Math.abs(change.changeScu))} ${change.commodityName}`;
      return change.changeScu > 0
        ? {
            headline: `Bought ${goods}`,
            question: 'Add it to Cargo Notes?',
            verb: 'Add cargo',
            done: `Added ${goods} to Cargo Notes`,
          }
        : {
            headline: `Sold ${goods}`,
            question: 'Take it off Cargo Notes?',
            verb: 'Take off',
            done: `Took ${goods} off Cargo Notes`,
          };
    }
    case 'contract': {
      const { status, choices } = change;
      const title = contractTitle(choices[0]!);
      const several = choices.length > 1;
      return {
        headline: `${title} ${status === 'done' ? 'is complete' : 'has ended'}`,
        question: several
          ? `${choices.length} saved contracts have this title.`
          : `Mark it ${status}?`,
        verb: several ? 'Choose' : `Mark ${status}`,
        done: `Marked ${title} ${status}`,
      };
    }
  }
}

export const needsChoice = (change: Change): boolean =>
  change.kind === 'contract' && change.choices.length > 1;
