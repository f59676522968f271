import { placedAlike, wordingOf, type Suggestion } from '@companion/rules/follow';
import { useNavigation } from '@react-navigation/native';
import { accept, dismiss, takeUp, undoOutcome } from './mutations';
import { givesWay, putAway, useOutcomes, type Outcome } from './outcomes';
import { usePlacements, useReview } from './queries';
import { useWaiting } from './waiting';

export type SuggestionKind = Suggestion['change']['kind'];

export interface ShownSuggestion {
  key: string;
  kind: SuggestionKind;
  /** It has been applied, and its actions are Undo and perhaps Chain. */
  done: boolean;
  title: string;
  detail?: string;
  /** The main one is last. */
  actions: { label: string; run(): unknown }[];
  dismiss(): unknown;
}

/** One tap answers only as many trades as go to the same place. */
function upTo(count: number, { change, events, certain }: Suggestion): Suggestion {
  if (change.kind !== 'trade') return { change, events, certain };
  const trades = change.trades.slice(0, count);
  return { change: { kind: 'trade', trades }, events: events.slice(0, count), certain };
}

function useShownOffer(skip: readonly SuggestionKind[], fresh: Outcome | null) {
  const { offered, situation } = useReview(useWaiting().events > 0) ?? {};
  const first = offered?.find(
    ({ change: { kind }, events }) => !skip.includes(kind) && !givesWay(kind, events[0]!.at, fresh),
  );
  const placed = usePlacements(
    first?.change.kind === 'trade' ? first.change.trades : [],
    situation,
  );
  if (!situation || !first || !placed) return null;

  const count = placedAlike(placed);
  const offer = upTo(count, first);
  const { change, events } = offer;
  const wording = wordingOf(offer, placed.slice(0, count), situation.ships);
  const actions = [{ label: wording.verb, run: () => takeUp(offer, situation) }];
  if (change.kind === 'trade' && placed[0]?.how === 'correction') {
    const addBeside = () => accept({ ...change, separate: true }, events, situation);
    actions.unshift({ label: 'Keep both', run: addBeside });
  }
  return {
    key: `${change.kind} ${events.map(({ id }) => id).join()}`,
    ...{ kind: change.kind, done: false, title: wording.headline, detail: wording.question },
    actions,
    dismiss: () => dismiss(events),
  };
}

function useShownOutcome(outcome: Outcome | null): ShownSuggestion | null {
  const navigation = useNavigation();
  if (!outcome) return null;
  const { kind, chain, text, eventIds } = outcome;
  const hide = () => putAway(outcome);
  const actions = [{ label: 'Undo', run: (): unknown => undoOutcome(outcome) }];
  if (chain) {
    const openChain = () => {
      hide();
      navigation.navigate('Chain', chain);
    };
    actions.push({ label: 'Chain', run: openChain });
  }
  return { key: `done ${eventIds.join()}`, kind, done: true, title: text, actions, dismiss: hide };
}

/** What the game log suggests, or what has just been done about it, less the kinds in `skip`. */
export function useSuggestion(skip: readonly SuggestionKind[] = []): ShownSuggestion | null {
  const fresh = useOutcomes(({ fresh: last }) => (last && !skip.includes(last.kind) ? last : null));
  const offer = useShownOffer(skip, fresh);
  const outcome = useShownOutcome(fresh);
  return offer ?? outcome;
}
