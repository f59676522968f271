// react-native-web gives every view and text a dozen hooks, for measuring and touch handling that
// most never use. These are the same elements without them. They are not positioned either, since a
// browser paints each positioned element as a layer of its own.
import type { ComponentType } from 'react';
import { Text, View, type TextProps } from 'react-native';
import { unstable_createElement as createWebElement, type WebElement } from 'react-native-web';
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

export const PlainView = plain('div', 'view', View as ComponentType<TextProps>);
export const PlainText = plain('span', 'text', Text);
