import { useEffect, useState } from 'react';

/** Whether a value has stayed the same for a while. */
export function useSettled(value: unknown, ms: number): boolean {
  const [settled, setSettled] = useState<{ value: unknown }>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled({ value }), ms);
    return () => clearTimeout(timer);
  }, [value, ms]);
  return !!settled && settled.value === value;
}

const ARMING_MS = 400;

/** False for a moment after `shown` changes, when a tap was meant for whatever was there before. */
export const useArmed = (shown: unknown): boolean => useSettled(shown, ARMING_MS);
