import { StyleSheet, type TextStyle } from 'react-native';

const kept = new Map<string, TextStyle>();

/**
 * A style that is built once for each key. The blocks that a screen has hundreds of use it, since
 * on web a registered style is a ready class name, while an inline one is compiled at every render.
 */
export function keptStyle<const Style extends TextStyle>(key: string, build: () => Style): Style {
  let style = kept.get(key);
  if (!style) kept.set(key, (style = StyleSheet.create({ style: build() }).style));
  return style as Style;
}
