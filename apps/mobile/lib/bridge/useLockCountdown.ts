import { useEffect, useState } from 'react';

/** The whole seconds that a pairing lock has left, and a way to start one. */
export function useLockCountdown(): [secondsLeft: number, lockFor: (seconds: number) => void] {
  const [lock, setLock] = useState({ until: 0, secondsLeft: 0 });
  const running = lock.secondsLeft > 0;

  useEffect(() => {
    if (!running) return;
    // Counted from a deadline, since timers sleep while the app is in the background.
    const timer = setInterval(() => {
      setLock(({ until }) => ({
        until,
        secondsLeft: Math.max(0, Math.round((until - Date.now()) / 1000)),
      }));
    }, 1000);
    return () => clearInterval(timer);
  }, [running]);

  return [
    lock.secondsLeft,
    (seconds) => setLock({ until: Date.now() + seconds * 1000, secondsLeft: seconds }),
  ];
}
