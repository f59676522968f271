import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

/**
 * Takes a tab that is not in front out of the picture and the focus order. Unlike `display: none`
 * it keeps its layout, so coming back costs no measuring and lists keep their place.
 */
export function TabScene({ children }: { children: ReactNode }) {
  const contentVisibility = useIsFocused() ? 'visible' : 'hidden';
  return (
    <div
      style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0, contentVisibility }}
    >
      {children}
    </div>
  );
}
