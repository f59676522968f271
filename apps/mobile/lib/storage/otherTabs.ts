/** Only a browser can open the app twice. */
export const watchOtherTabs =
  (_giveWay: () => void): (() => void) =>
  () => {};
