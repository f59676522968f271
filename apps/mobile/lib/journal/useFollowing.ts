import { useEffect, useEffectEvent } from 'react';
import { dismiss, takeUp } from './mutations';
import { useReview } from './queries';

/** Passes over events that call for nothing, and applies the others if the player has so chosen. */
export function useFollowing(): void {
  const review = useReview();
  const next = review?.automatic[0];
  const step = useEffectEvent(() => {
    if (review?.passed.length) void dismiss(review.passed);
    else if (next) void takeUp(next, review.situation);
  });
  // A step that fails is tried again only once there is other work.
  const work = [...(review?.passed ?? []), ...(next?.events ?? [])].map(({ id }) => id).join();
  useEffect(() => step(), [work]);
}
