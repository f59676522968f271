import type { ReactNode } from 'react';
import { useSafeAreaInsets, type Edge } from 'react-native-safe-area-context';
import { LinearGradient } from '@/lib/device';
import { useScheme } from '@/lib/theme/useScheme';

interface FrameProps {
  /** Edges whose inset something else, such as the tab bar, already keeps clear. */
  except?: Partial<Record<Edge, boolean>>;
  children: ReactNode;
}

/** The page's gradient, with content kept clear of the notch and the home bar. */
export function Frame({ except = {}, children }: FrameProps) {
  const { colors } = useScheme();
  const insets = useSafeAreaInsets();
  const inset = (edge: Edge) => (except[edge] ? 0 : insets[edge]);
  const clear = {
    flex: 1,
    paddingTop: inset('top'),
    paddingRight: inset('right'),
    paddingBottom: inset('bottom'),
    paddingLeft: inset('left'),
  };
  return (
    <LinearGradient
      role="main"
      colors={[colors.pageTop, colors.page]}
      locations={[0, 0.45]}
      style={clear}
    >
      {children}
    </LinearGradient>
  );
}
