import { AppState, Platform } from 'react-native';

/** Calls back when the app stops getting touches, so a finger's lift may never be reported. */
export function onAway(listener: () => void): () => void {
  const leaving = AppState.addEventListener('change', (state) => state !== 'active' && listener());
  // Android stays "active" under its notification shade. iOS has no such event.
  const covered = Platform.OS === 'android' ? AppState.addEventListener('blur', listener) : null;
  return () => {
    leaving.remove();
    covered?.remove();
  };
}
