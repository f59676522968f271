import { addressText } from './address';
import type { BridgeAddress } from './types';

/** The name of the `meta` element by which a page knows that a bridge served it. */
export const SERVED_MARK = 'served-by-bridge';

export const appUrl = (address: BridgeAddress): string => `http://${addressText(address)}`;

/** The code is in the fragment, which a browser keeps to itself. */
export const servedPairingLink = (address: BridgeAddress, code: string): string =>
  `${appUrl(address)}/pair#code=${code}`;

export const codeInFragment = (fragment: string): string =>
  /^#code=(\d{1,12})$/.exec(fragment)?.[1] ?? '';
