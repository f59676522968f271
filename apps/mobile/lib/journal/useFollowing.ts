import { isQuestion } from '@companion/rules/follow';
import { useEffect, useEffectEvent } from 'react';
import { usePreference } from '@/lib/db/preferences';
import { useSampleMode } from '@/lib/settings/sampleMode';
import { useAccept, useDismiss } from './mutations';
import { autoApplyPreference } from './preferences';
import { useReview } from './queries';

/** Passes over events that call for nothing, and applies the others if the player has so chosen. */
export function useFollowing(): void {
  const review = useReview();
  const [autoApply] = usePreference(autoApplyPreference);
  const sample = useSampleMode();
  const accept = useAccept();
  const dismiss = useDismiss();
  // The demo's trades never happened, so they reach real records only by a tap.
  const next = review?.suggestions.find(
    ({ certain, events }) => autoApply && certain && (sample || !events[0]!.demo),
  );

  const step = useEffectEvent(() => {
    if (!review) return;
    if (review.passed.length > 0) void dismiss(review.passed);
    else if (next && !isQuestion(next.change))
      void accept(next.change, next.events, review.situation);
  });
  // A step that fails is tried again only once there is other work.
  const work = [...(review?.passed ?? []), ...(next?.events ?? [])].map(({ id }) => id).join();
  useEffect(() => step(), [work]);
}
