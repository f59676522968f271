import type { Action } from '@companion/rules/ledger';
import { useEffect, useState } from 'react';
import { useOutcomes } from '@/lib/journal/outcomes';
import type { Remark, Report } from './prompt';

const ANSWER_MS = 10_000;

export const DONE = { icon: 'checkmark-circle', tone: 'good' } as const;

export type Answers = ReturnType<typeof useAnswers>;

/** The answer to the pilot's last tap: a sheet, or a line in the strip, since a toast would cover tiles. */
export function useAnswers() {
  // A sheet keeps its action, whatever the log does while it is open.
  const [sheet, open] = useState<{ kind: 'deal' | 'sighting'; action: Action } | null>(null);
  const [answer, setAnswer] = useState<Remark | null>(null);
  useEffect(() => {
    if (!answer) return;
    const timer = setTimeout(() => setAnswer(null), ANSWER_MS);
    // Once the log has recorded a trade or a stop on top of it, it is too late to take back.
    const stop = useOutcomes.subscribe(({ fresh }, before) => {
      const recorded = fresh?.kind === 'trade' || fresh?.kind === 'contract';
      if (recorded && fresh !== before.fresh) setAnswer(null);
    });
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [answer]);

  const report: Report = (text, reverse) => {
    if (!reverse) return;
    const undo = () => {
      setAnswer(null);
      return reverse();
    };
    setAnswer({ ...DONE, text, undo });
  };
  /** Says something that has changed nothing. */
  const say = (text: string) => setAnswer({ text, icon: 'information-circle', tone: 'info' });
  return { answer, report, say, sheet, open };
}
