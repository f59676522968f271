/** Phones turn the keyboard's Space into a press by themselves. */
export const spaceKeyProps = (_press: () => unknown): object => ({});
