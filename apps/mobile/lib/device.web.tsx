import type { LinearGradientProps } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

// A browser keeps the focused field above its keyboard by itself.
export { ScrollView as KeyboardAwareScrollView, View as KeyboardAvoidingView } from 'react-native';

export const KeyboardProvider = ({ children }: { children: ReactNode }) => children;

export function GestureHandlerRootView({ style, children }: ViewProps) {
  return <View style={style ?? styles.fill}>{children}</View>;
}

/** From top to bottom. The library's measures itself for an angle, and is then drawn again. */
export function LinearGradient({ colors, locations, style, ...rest }: LinearGradientProps) {
  const stops = colors.map((color, at) => `${String(color)} ${(locations?.[at] ?? at) * 100}%`);
  return (
    <View {...rest} style={[style, { backgroundImage: `linear-gradient(${stops.join()})` }]} />
  );
}

export const useReducedMotion = (): boolean =>
  matchMedia('(prefers-reduced-motion: reduce)').matches;

const styles = StyleSheet.create({ fill: { flex: 1 } });
