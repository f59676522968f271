import type { KeyName } from '@companion/shared/controls';

/** What the bridge needs from the operating system. */
export interface Desktop {
  /** Sends the keys down or up in this order. False if the system did not take them all. */
  send(keys: readonly KeyName[], down: boolean): boolean;
  /** Every key that is down, whether by the player's hand or by us. */
  heldKeys(): KeyName[];
  /** Null when it is not checked. */
  gameInFront(): boolean | null;
  /** True only where the system confirms that the program in front has rights that we lack. */
  frontIsElevated(): boolean;
}

export const GAME_PROGRAM = 'starcitizen.exe';
export const GAME_TITLE = 'Star Citizen';

export const dryRunDesktop: Desktop = {
  send: () => true,
  heldKeys: () => [],
  gameInFront: () => null,
  frontIsElevated: () => false,
};
