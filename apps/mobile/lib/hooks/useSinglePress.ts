import { useRef } from 'react';
import { reportFailure } from '@/lib/feedback/toast';

/** Ignores presses until the last one's promise has settled, so a double tap saves once. */
export function useSinglePress(onPress: (() => unknown) | undefined): () => Promise<void> {
  const working = useRef(false);
  const press = async () => onPress?.();
  return async () => {
    if (working.current) return;
    working.current = true;
    await press().catch(reportFailure);
    working.current = false;
  };
}
