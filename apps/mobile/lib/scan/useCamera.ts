import { Camera } from 'expo-camera';
import { useState } from 'react';

export type CameraState = 'closed' | 'open' | 'denied' | 'unavailable';

/** Asks for the camera only when the player reaches for it. */
export function useCamera() {
  const [state, setState] = useState<CameraState>('closed');
  return {
    state,
    async open(): Promise<void> {
      const { granted } = await Camera.requestCameraPermissionsAsync();
      setState(granted ? 'open' : 'denied');
    },
    close: () => setState('closed'),
    giveUp: () => setState('unavailable'),
  };
}
