import { useEffect, useEffectEvent } from 'react';
import { usePaired } from '@/lib/bridge/status';
import { followBridge } from '@/lib/journal/feed';
import { dismiss, takeUp } from '@/lib/journal/mutations';
import { clearOutcomes, putAway, useOutcomes } from '@/lib/journal/outcomes';
import { useReview } from '@/lib/journal/queries';
import { useWaiting } from '@/lib/journal/waiting';
import { useSampleMode } from '@/lib/settings/sampleMode';
import { QuestionSheet } from './QuestionSheet';

const OUTCOME_MS = 10_000;
const CHAIN_OFFER_MS = 5 * 60_000;

/** Passes over events that call for nothing, and applies the others if the player has so chosen. */
function Following() {
  const review = useReview();
  const next = review?.automatic[0];
  const step = useEffectEvent(() => {
    if (review?.passed.length) void dismiss(review.passed);
    else if (next) void takeUp(next, review.situation);
  });
  // A step that fails is tried again only once there is other work.
  const work = [...(review?.passed ?? []), ...(next?.events ?? [])].map(({ id }) => id).join();
  useEffect(() => step(), [work]);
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
