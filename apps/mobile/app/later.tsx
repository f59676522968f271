import * as screens from './laterScreens';

/** On phones the whole bundle is at hand. */
export const later = <Name extends keyof typeof screens>(name: Name) => screens[name];

export function fetchLaterScripts(): void {}
