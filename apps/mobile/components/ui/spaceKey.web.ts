import type { KeyboardEvent } from 'react';

/** react-native-web takes Space only on a button. Tabs, checkboxes and radio buttons need it too. */
export const spaceKeyProps = (press: () => unknown): object => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) press();
  },
});
