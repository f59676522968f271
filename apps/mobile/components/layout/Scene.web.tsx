import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

/**
 * Takes a screen that is not in front out of the picture and the focus order. Unlike `display: none`
 * it keeps its layout, so coming back costs no measuring and lists keep their place.
 */
export function Scene({ children }: { children: ReactNode }) {
  const contentVisibility = useIsFocused() ? 'visible' : 'hidden';
  return (
    <div
      style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0, contentVisibility }}
    >
      {children}
    </div>
  );
}

/**
 * Any other presentation has the stack hide the screen beneath with `display: none`. A list there
 * then measures its rows as flat, concludes that they all fit, and draws every one.
 */
export const STACKED_PRESENTATION = 'transparentModal';
