import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePreference } from '@/lib/db/preferences';
import { sidebarFoldedPreference } from '@/lib/settings/general';
import { useTextScale } from '@/lib/theme/textScale';

export const SIDEBAR_WIDTH = { folded: 72, open: 224 };
const TWO_PANES_FROM = 690;

/** True around a screen that has the sidebar folded, whatever the player chose. */
export const SidebarFolded = createContext(false);

export function useFormFactor() {
  const { width, height } = useWindowDimensions();
  const [chosenFold] = usePreference(sidebarFoldedPreference);
  const textScale = useTextScale();
  // A phone on its side is wide, but too short for the sidebar.
  const tablet = width >= 700 && height >= 500;
  const folded = use(SidebarFolded) || (chosenFold ?? width < 1000);
  const pageWidth = width - (tablet ? SIDEBAR_WIDTH[folded ? 'folded' : 'open'] : 0);
  return {
    tablet,
    folded,
    pageWidth,
    twoPanes: tablet && pageWidth >= TWO_PANES_FROM * Math.max(1, textScale),
    /** A phone on its side: every row of height counts. */
    short: height < 500,
  };
}
