import { useEffect } from 'react';
import { usePaired } from '@/lib/bridge/status';
import { followBridge } from '@/lib/journal/feed';
import { clearOutcomes, putAway, useOutcomes } from '@/lib/journal/outcomes';
import { useFollowing } from '@/lib/journal/useFollowing';
import { useWaiting } from '@/lib/journal/waiting';
import { useSampleMode } from '@/lib/settings/sampleMode';
import { QuestionSheet } from './QuestionSheet';

const OUTCOME_MS = 10_000;
const CHAIN_OFFER_MS = 5 * 60_000;

function Following() {
  useFollowing();
  return null;
}

/** Receives the journal and acts on it, whichever screen is in front. */
export function JournalFollower() {
  const paired = usePaired();
  const sample = useSampleMode();
  const { events } = useWaiting();
  const { fresh, asked } = useOutcomes();

  // The sample market has records of its own, which get the events afresh and have their own Undo.
  useEffect(() => (paired ? followBridge() : undefined), [paired, sample]);
  useEffect(() => clearOutcomes, [sample]);
  useEffect(() => {
    if (!fresh) return;
    const timer = setTimeout(() => putAway(fresh), fresh.chain ? CHAIN_OFFER_MS : OUTCOME_MS);
    return () => clearTimeout(timer);
  }, [fresh]);

  return (
    <>
      {events > 0 && <Following />}
      {asked && <QuestionSheet {...asked} onClose={() => useOutcomes.setState({ asked: null })} />}
    </>
  );
}
