import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { configureFonts, DefaultTheme, ThemeProvider } from 'react-native-paper';
import { useReducedMotion } from '@/lib/device';
import { usePreference } from '@/lib/db/preferences';
import { appearancePreference } from '@/lib/settings/general';
import { darkScheme, lightScheme, type Scheme } from './schemes';
import { scaled } from './textScale';
import { LARGE_TEXT_SCALE, textVariants, typeface } from './tokens';
import { SchemeContext } from './useScheme';

/** Each weight of Poppins is a family of its own. Paper keeps a label to one line, so it grows less. */
const BUTTON_FONT = {
  ...textVariants.strong,
  ...scaled(textVariants.strong, LARGE_TEXT_SCALE),
  fontWeight: 'normal',
  letterSpacing: 0,
} as const;

const all = configureFonts({ config: { fontFamily: typeface.regular, letterSpacing: 0 } });

/** Only those that the app's parts of Paper use, since each part copies the theme several times. */
const FONTS = {
  default: all.default,
  bodyLarge: all.bodyLarge,
  bodyMedium: all.bodyMedium,
  labelLarge: BUTTON_FONT,
};

function paperThemeOf({ dark, colors, tones }: Scheme, still: boolean) {
  return {
    ...DefaultTheme,
    dark,
    animation: { scale: still ? 0 : 1 },
    roundness: 12,
    fonts: FONTS,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.card,
      surface: colors.card,
      surfaceVariant: colors.line,
      surfaceDisabled: colors.pressed,
      onSurfaceDisabled: colors.outline,
      backdrop: colors.scrim,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.line,
      error: tones.bad.ink,
      inverseSurface: colors.inverse,
      inverseOnSurface: colors.onInverse,
      inversePrimary: colors.inverseAccent,
    },
  };
}

/** Follows the system's light or dark scheme, unless Profile says otherwise. */
export function Themed({ children }: { children: ReactNode }) {
  const system = useColorScheme();
  const [appearance] = usePreference(appearancePreference);
  const dark = (appearance === 'system' ? system : appearance) === 'dark';
  const scheme = dark ? darkScheme : lightScheme;
  const still = useReducedMotion();
  return (
    <SchemeContext value={scheme}>
      {/* Not PaperProvider, which ignores reduced motion once it is given a theme. */}
      <ThemeProvider theme={paperThemeOf(scheme, still)}>
        <StatusBar style={dark ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </SchemeContext>
  );
}
