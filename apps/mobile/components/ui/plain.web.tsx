// react-native-web gives every view and text a dozen hooks, for measuring and touch handling that
// most never use. These are the same elements without them. They are not positioned either, since a
// browser paints each positioned element as a layer of its own.
import type { ComponentType, KeyboardEvent, MouseEvent } from 'react';
import { Text, View, type TextProps, type ViewProps } from 'react-native';
import { unstable_createElement as createWebElement, type WebElement } from 'react-native-web';
import type { PlainPressableProps } from './plain';
import './plain.css';

const NEEDS_THE_LIBRARY = /^(on(?!Click|KeyDown)[A-Z]|ref$|numberOfLines$|selectable$)/;

function plain(tag: string, className: string, Full: ComponentType<TextProps>) {
  const byStyle = new WeakMap<object, WebElement>();
  function elementOf(props: object): WebElement {
    const { type, props: attributes } = createWebElement(tag, props);
    return {
      type,
      props: { ...attributes, className: `${className} ${attributes.className ?? ''}` },
    };
  }
  function styled(style: object): WebElement {
    if (!byStyle.has(style)) byStyle.set(style, elementOf({ style }));
    return byStyle.get(style)!;
  }
  return function Plain({
    children,
    maxFontSizeMultiplier,
    allowFontScaling,
    ...props
  }: TextProps) {
    'use no memo';
    const names = Object.keys(props);
    if (names.some((name) => NEEDS_THE_LIBRARY.test(name)))
      return <Full {...props}>{children}</Full>;
    const { type: Tag, props: attributes } =
      names.length === 1 && props.style ? styled(props.style) : elementOf(props);
    return <Tag {...attributes}>{children}</Tag>;
  };
}

const FullView = View as ComponentType<TextProps>;

export const PlainView = plain('div', 'view', FullView);
export const PlainText = plain('span', 'text', Text);

const Target = plain('div', 'view pressable', FullView) as ComponentType<ViewProps>;

/** The browser tracks the press, so hovering, focusing and pressing draw nothing again. */
export function PlainPressable({ disabled, onPress, ...rest }: PlainPressableProps) {
  const handlers = {
    onClick(event: MouseEvent) {
      event.stopPropagation();
      onPress();
    },
    // A button makes a click of these keys by itself. Tabs, checkboxes and radio buttons do not.
    onKeyDown(event: KeyboardEvent) {
      if (rest.role === 'button' || (event.key !== ' ' && event.key !== 'Enter')) return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
  return (
    <Target
      {...rest}
      {...(!disabled && handlers)}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
    />
  );
}
