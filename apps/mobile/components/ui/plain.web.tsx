// react-native-web gives every view and text a dozen hooks, for measuring and touch handling that
// most never use. These are the same elements without them. They are not positioned either, since a
// browser paints each positioned element as a layer of its own.
import { createElement, type ComponentType, type KeyboardEvent, type MouseEvent } from 'react';
import { Text, View, type ViewProps } from 'react-native';
import { unstable_createElement as createWebElement, type WebElement } from 'react-native-web';
import type { PressableProps } from './plain';
import './plain.css';

const NEEDS_THE_LIBRARY = /^(on[A-Z]|ref$|numberOfLines$|selectable$)/;

/** The elements made for one list of styles, by their other props, and the lists that go on from it. */
class Made extends Map<string, WebElement> {
  private longer = new WeakMap<object, Made>();

  with(style: unknown): Made {
    if (Array.isArray(style)) return style.reduce((made: Made, each) => made.with(each), this);
    if (!style) return this;
    if (!this.longer.has(style)) this.longer.set(style, new Made());
    return this.longer.get(style)!;
  }
}

type Props = ViewProps & Record<string, unknown>;

function plain(tag: string, className: string, Full: ComponentType) {
  const unstyled = new Made();
  return ({ accessible, allowFontScaling, maxFontSizeMultiplier, ...props }: Props) => {
    const { style, children, onClick, onKeyDown, 'aria-label': label, ...rest } = props;
    if (Object.keys(rest).some((name) => NEEDS_THE_LIBRARY.test(name))) {
      return createElement(Full, props as object);
    }
    const [made, key] = [unstyled.with(style), JSON.stringify(rest)];
    if (!made.has(key)) made.set(key, createWebElement(tag, { ...rest, style }));
    const { type, props: kept } = made.get(key)!;
    const own = { className: `${className} ${kept.className ?? ''}`, 'aria-label': label };
    return createElement(type, { ...kept, ...own, onClick, onKeyDown, children });
  };
}

export const plainView = plain('div', 'view', View);
export const plainText = plain('span', 'text', Text);
const target = plain('div', 'view pressable', View);

/** The browser tracks the press, so hovering, focusing and pressing draw nothing again. */
export function plainPressable({ disabled, onPress, accessibilityHint, ...rest }: PressableProps) {
  if (disabled) return target({ ...rest, 'aria-disabled': true, tabIndex: -1 });
  return target({
    ...rest,
    tabIndex: 0,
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
  });
}
