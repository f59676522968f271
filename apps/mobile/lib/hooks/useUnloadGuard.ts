/** Only a browser can ask before the app is closed. */
export function useUnloadGuard(_unsaved: boolean): void {}
