import { earningsOf, LONGEST_EVENING_MS, sumUpEvening } from '@companion/rules/cockpit';
import { chainPoint, type Run } from '@companion/rules/ledger';
import { figure, signed } from '@companion/shared/format';
import { useNavigation } from '@react-navigation/native';
import { startOfHour } from 'date-fns/startOfHour';
import { useContractsDoneSince } from '@/lib/hauling/hooks';
import { useNow } from '@/lib/hooks/useNow';
import { useOpenTab } from '@/lib/navigation/useOpenTab';
import { useRunsSince } from '@/lib/runs/hooks';
import { gainTone } from '@/lib/runs/wording';
import { minutesLabel } from '@/lib/trade/wording';
import type { Prompt } from './prompt';

const lastMoment = (run: Run) => Math.max(...earningsOf(run).map(({ at }) => at));

export interface Evening {
  prompt: Prompt;
  lastRun: Run | null;
}

/** The sum of this evening's runs and contracts. Undefined while it loads, and null with none. */
export function useEvening(): Evening | null | undefined {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const now = useNow();
  // To the hour, so that the minute's tick reads nothing again.
  const since = startOfHour(now).getTime() - LONGEST_EVENING_MS;
  const runs = useRunsSince(since);
  const contracts = useContractsDoneSince(since);
  if (!runs || !contracts) return undefined;

  const payouts = contracts.flatMap(({ createdAt, finishedAt, status, payout }) => [
    { at: createdAt, profit: 0, planned: 0 },
    { at: finishedAt!, profit: status === 'done' ? payout : 0, planned: payout },
  ]);
  const evening = sumUpEvening([...runs.flatMap(earningsOf), ...payouts], now);
  if (!evening) return null;

  const { profit, planned, minutes, perHour } = evening;
  const lastRun = [...runs].sort((a, b) => lastMoment(b) - lastMoment(a))[0] ?? null;
  const end = lastRun && chainPoint(lastRun);
  const flyOn = () =>
    end ? navigation.navigate('Chain', { runId: end.runId, legId: end.id }) : openTab('Trade');
  const prompt: Prompt = {
    id: 'evening',
    tone: gainTone(profit),
    icon: 'trophy',
    remark: {
      text: `All done, in ${minutesLabel(minutes)}`,
      icon: 'flag-outline',
      tone: 'neutral',
    },
    title: `${signed(profit)} aUEC`,
    detail: `${profit < 0 ? 'loss' : 'profit'} this evening`,
    progress: 1,
    facts: [
      ...(perHour === null ? [] : [{ label: 'Per hour', value: figure(perHour) }]),
      { label: 'Planned', value: figure(planned) },
      { label: 'Against plan', value: signed(profit - planned), tone: gainTone(profit - planned) },
    ],
    keys: [{ label: 'Plan more', icon: 'trending-up', run: flyOn }],
  };
  return { prompt, lastRun };
}
