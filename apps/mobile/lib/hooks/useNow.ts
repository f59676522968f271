import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const listeners = new Set<() => void>();
let now = Date.now();
let stop: (() => void) | undefined;

function tick(): void {
  now = Date.now();
  listeners.forEach((listener) => listener());
}

function start(): () => void {
  const timer = setInterval(tick, millisecondsInMinute);
  // Timers sleep while the app is in the background.
  const waking = AppState.addEventListener('change', tick);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  stop ??= start();
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    stop?.();
    stop = undefined;
  };
}

function snapshot(): number {
  if (!stop && Math.abs(Date.now() - now) > 1000) now = Date.now();
  return now;
}

/** The time, renewed once a minute by one timer that feeds every age on screen. */
export const useNow = (): number => useSyncExternalStore(subscribe, snapshot);
