import * as screens from './laterScreens';

/** On phones the whole bundle is at hand. */
export function later<Name extends keyof typeof screens>(name: Name) {
  return () => screens[name];
}

export function fetchLaterScripts(): void {}
