// react-native-web gives each view a dozen hooks and sifts some 200 props for it. Most views and
// texts have only a style, and are drawn here as bare elements in a fraction of the time.
import type { CSSProperties } from 'react';
import { StyleSheet, Text, View, type TextProps, type ViewProps } from 'react-native';
import { PRESSED_OPACITY } from '@/lib/theme/tokens';
import type { TapProps } from './Tap';

/** On web, `StyleSheet` is also the function that turns styles into an element's attributes. */
const resolve = StyleSheet as unknown as (styles: unknown) => [string, CSSProperties | null];

const classNames = new WeakMap<object, string>();

function attributesOf(base: object, style: ViewProps['style'] | TextProps['style']) {
  const known = classNames.get(style || base);
  if (known) return { className: known };
  const [className, inline] = resolve([base, style]);
  if (inline) return { className, style: inline };
  if (!Array.isArray(style)) classNames.set(style || base, className);
  return { className };
}

export function Box({ style, children, ...rest }: ViewProps) {
  if (Object.keys(rest).length > 0) return <View {...rest} style={style} children={children} />;
  return <div {...attributesOf(styles.box$raw, style)}>{children}</div>;
}

export function HostText(props: TextProps) {
  const { style, children, maxFontSizeMultiplier, allowFontScaling, ...rest } = props;
  const { 'aria-hidden': hidden, ...others } = rest;
  if (Object.keys(others).length > 0) return <Text {...props} />;
  return (
    <span {...attributesOf(styles.text$raw, style)} aria-hidden={hidden}>
      {children}
    </span>
  );
}

export function HostButton(props: TapProps) {
  const { style, onPress, testID, accessibilityHint, accessibilityState, ...rest } = props;
  return (
    <button
      type="button"
      data-testid={testID}
      {...rest}
      {...attributesOf(styles.button$raw, style)}
      onClick={onPress}
    />
  );
}

// The browser shows a press by itself, with nothing drawn again.
const pressed = new CSSStyleSheet();
pressed.insertRule(`button:enabled:active { opacity: ${PRESSED_OPACITY} }`);
document.adoptedStyleSheets.push(pressed);

const FLEX_BOX = {
  display: 'flex',
  position: 'relative',
  flexDirection: 'column',
  flexShrink: 0,
  alignContent: 'flex-start',
  boxSizing: 'border-box',
  minWidth: 0,
  minHeight: 0,
  borderWidth: 0,
  borderStyle: 'solid',
} as const;

// "$raw" makes each one class that any other style overrides.
const styles = StyleSheet.create({
  box$raw: FLEX_BOX,
  button$raw: {
    ...FLEX_BOX,
    alignItems: 'stretch',
    margin: 0,
    padding: 0,
    backgroundColor: 'transparent',
    cursor: 'pointer',
    touchAction: 'manipulation',
  } as object,
  text$raw: {
    position: 'relative',
    boxSizing: 'border-box',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  } as object,
});
