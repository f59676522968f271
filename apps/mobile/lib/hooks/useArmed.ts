import { useEffect, useState } from 'react';

const ARMING_MS = 350;

/** False for a moment after `shown` changes, when a tap was meant for whatever was there before. */
export function useArmed(shown: string | undefined): boolean {
  const [armed, setArmed] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setArmed(shown), ARMING_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return armed === shown;
}
