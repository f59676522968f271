import { codeInFragment, SERVED_MARK } from '@companion/link/served';
import type { BridgeAddress } from '@companion/link/types';
import { create } from 'zustand';

const HTTP_PORT = 80;

export const servedBy: BridgeAddress | null = document.querySelector(`meta[name=${SERVED_MARK}]`)
  ? { host: location.hostname.replace(/^\[|\]$/g, ''), port: Number(location.port || HTTP_PORT) }
  : null;

/** Outlasts a reload, which a tablet may make while the player fetches a market key. */
const CODE_KEY = 'pairingCode';
const useLink = create(() => ({ code: sessionStorage.getItem(CODE_KEY) ?? '' }));

function takeLinkCode(): void {
  const code = codeInFragment(location.hash);
  if (!code) return;
  sessionStorage.setItem(CODE_KEY, code);
  useLink.setState({ code });
  // Keeps it out of bookmarks and of a home screen's icon.
  history.replaceState(history.state, '', location.pathname);
}

export function takeLinkCodes(): void {
  takeLinkCode();
  addEventListener('hashchange', takeLinkCode);
}

export const useLinkCode = (): string => useLink(({ code }) => code);

export function dropLinkCode(): void {
  sessionStorage.removeItem(CODE_KEY);
  useLink.setState({ code: '' });
}
