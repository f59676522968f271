import { millisecondsInMinute } from 'date-fns/constants';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

const Now = createContext(Date.now());

/** The time, renewed once a minute by one timer that feeds every age on screen. */
export const useNow = (): number => use(Now);

export function Clock({ children }: { children: ReactNode }) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = () => setNow(Date.now());
    const timer = setInterval(tick, millisecondsInMinute);
    // Timers sleep while the app is in the background.
    const waking = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, []);
  return <Now value={now}>{children}</Now>;
}
