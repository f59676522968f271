/** Phones keep a screen reader inside a modal view, and have a Back of their own. */
export const holdFocus = (_view: unknown, _onEscape: () => void) => () => {};

export const linkProps = (onPress: () => void): object => ({ role: 'link', onPress });
