/** Only a browser can ask before the app is closed. */
export const holdUnload = (): (() => void) => () => {};
