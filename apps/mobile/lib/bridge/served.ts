import type { BridgeAddress } from '@companion/link/types';

/** The bridge that this copy of the app came from. Only a page can have one. */
export const servedBy: BridgeAddress | null = null;

/** Starts taking pairing codes out of the page's address. */
export function takeLinkCodes(): void {}

/** The code that the bridge's QR code brought to the page, or nothing. */
export const useLinkCode = (): string => '';

export function dropLinkCode(): void {}
