import { signed } from '@companion/shared/format';
import { useNavigation } from '@react-navigation/native';
import { usePreference } from '@/lib/db/preferences';
import { useJournal } from '@/lib/journal/feed';
import { useSuggestion, type ShownSuggestion } from '@/lib/journal/useSuggestion';
import { useOpenTab } from '@/lib/navigation/useOpenTab';
import { useReplan, type Replan } from '@/lib/runs/useReplan';
import { detourLabel, gainTone } from '@/lib/runs/wording';
import { haulTask } from './haulTask';
import { declinedPlanPreference } from './preferences';
import type { Prompt, PromptKey, Remark, Report } from './prompt';
import { taskPrompt } from './taskPrompt';
import { DONE, type Answers } from './useAnswers';
import type { Evening } from './useEvening';
import type { Flight } from './useFlight';
import { useMishapPrompt } from './useMishapPrompt';
import { takePlan, useRunTask } from './useRunTask';
import { useWarning } from './useWarning';

const suggestionPrompt = (suggestion: ShownSuggestion): Prompt => ({
  id: suggestion.key,
  tone: suggestion.kind === 'withdrawal' ? 'warn' : 'good',
  icon: 'pulse',
  remark: { text: 'From the game', icon: 'pulse-outline', tone: 'neutral' },
  title: suggestion.detail ?? '',
  detail: suggestion.title,
  facts: [],
  keys: [
    ...[...suggestion.actions]
      .reverse()
      .map((action, at): PromptKey => ({ ...action, icon: at === 0 ? 'checkmark' : 'add' })),
    { label: 'Dismiss', icon: 'close', run: suggestion.dismiss },
  ],
});

/** A new plan takes the strip over only when the present one cannot be flown, or leaves cargo unsold. */
function useRescuePrompt(replan: Replan, snag: string | null, report: Report): Prompt | null {
  const [declined, decline] = usePreference(declinedPlanPreference);
  const { offer } = replan;
  if (!offer || offer.label === declined || (offer.kind === 'route' && !snag)) return null;
  const detour = detourLabel(offer);
  return {
    id: offer.label,
    tone: 'good',
    icon: 'git-branch',
    remark: { text: snag ?? 'Cargo needs another buyer', icon: 'warning-outline', tone: 'warn' },
    title: 'New plan:',
    detail: offer.label,
    facts: [
      { label: 'It gains', value: signed(offer.gain), tone: gainTone(offer.gain) },
      ...(detour ? [{ label: 'Detour', value: detour }] : []),
    ],
    keys: [
      { label: 'Take it', icon: 'checkmark', run: () => takePlan(replan, report) },
      { label: 'Dismiss', icon: 'close', run: () => decline(offer.label) },
    ],
  };
}

function useIdlePrompt(idle: boolean): Prompt {
  const openTab = useOpenTab();
  const latest = useJournal(({ events }) => (idle ? events[0]?.text : undefined));
  return {
    id: 'idle',
    tone: 'good',
    icon: 'planet',
    remark: { text: latest ?? 'Next step', icon: 'pulse-outline', tone: 'neutral' },
    title: 'Nothing to fly yet.',
    detail: 'Start a run or a haul.',
    facts: [],
    early: true,
    keys: [
      { label: 'Find a route', icon: 'trending-up', run: () => openTab('Trade') },
      { label: 'Add haul', icon: 'cube-outline', run: () => openTab('Hauling') },
    ],
  };
}

export interface Situation {
  flight: Flight;
  /** Given only once there is nothing left to fly. */
  evening?: Evening | null;
  answers: Answers;
}

/** What the strip shows: a question if one is open, or else the next step. */
export function usePrompt({ flight, evening, answers }: Situation): Prompt {
  const navigation = useNavigation();
  const { answer, report } = answers;
  // A part sale on the last leg ends the run with cargo still to sell.
  const replan = useReplan(flight.run ?? (flight.visit ? null : evening?.lastRun));
  const runTask = useRunTask(flight.run, replan, answers);
  const openHaul = () => navigation.navigate('HaulRoute');
  const task = runTask ?? (flight.visit && haulTask(flight.visit, report, openHaul));
  const step = task ? taskPrompt(task, flight) : evening?.prompt;
  const idle = useIdlePrompt(!step);
  const warning = useWarning(flight);
  const snag = runTask?.snag ?? null;

  const suggestion = useSuggestion(step ? ['start'] : []);
  const mishap = useMishapPrompt(flight.run?.shipId ?? null, report);
  const rescue = useRescuePrompt(replan, snag, report);

  const question =
    suggestion && !suggestion.done ? suggestionPrompt(suggestion) : (mishap ?? rescue);
  if (question) return { ...question, remark: answer ?? question.remark };

  const prompt = step ?? idle;
  const gain = runTask && replan.offer?.gain;
  const remarks: (Remark | false | null)[] = [
    answer,
    !!snag && { text: snag, icon: 'warning-outline', tone: 'warn' },
    warning,
    !!gain && {
      text: `Re-plan for ${signed(gain)} aUEC`,
      icon: 'git-branch-outline',
      tone: 'info',
    },
    suggestion && { ...DONE, text: suggestion.title, undo: suggestion.actions[0]?.run },
  ];
  return { ...prompt, remark: remarks.find(Boolean) || prompt.remark };
}
