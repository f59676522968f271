import { useIsFocused } from '@react-navigation/native';
import type { CSSProperties, ReactNode } from 'react';

const FILL: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
  // The navigators switch this, and every element that inherits it would be styled again.
  pointerEvents: 'auto',
};

/**
 * Takes a screen that is not in front out of the picture and the focus order. Unlike `display: none`
 * it keeps its layout, so coming back costs no measuring and lists keep their place.
 */
export function Scene({ children }: { children: ReactNode }) {
  const contentVisibility = useIsFocused() ? 'visible' : 'hidden';
  return <div style={{ ...FILL, contentVisibility }}>{children}</div>;
}

/**
 * Any other presentation has the stack hide the screen beneath with `display: none`. A list there
 * then measures its rows as flat, concludes that they all fit, and draws every one.
 */
export const STACKED_PRESENTATION = 'transparentModal';
