import { combinationText } from '@companion/shared/controls';
import { MAX_FILE_BYTES, PROTOCOL_VERSION } from './limits';
import type { HoldEnd, LinkFailure, PressRefusal, TransferFailure } from './types';

export const UPDATE_BRIDGE_TEXT = 'To use this, update the bridge on the PC.';

/** The cause of a failed pairing or connection, and what to do about it. */
export function failureText(failure: LinkFailure): string {
  switch (failure.cause) {
    case 'wrong-code':
      return `Wrong code. ${failure.triesLeft === 1 ? '1 try' : `${failure.triesLeft} tries`} left.`;
    case 'locked':
      return `Three wrong codes. Pairing is locked for ${failure.secondsLeft} s, and the bridge then shows a new code.`;
    case 'pairing-closed':
      return 'Pairing is closed. Type “pair” in the bridge’s window on the PC to get a code.';
    case 'not-saved':
      return 'The bridge could not save this pairing. Its window on the PC says why.';
    case 'forgotten':
      return 'The bridge does not know this device any more. Pair again.';
    case 'version':
      return failure.bridgeVersion > PROTOCOL_VERSION
        ? 'The bridge is a newer version than this app. Update the app.'
        : 'The bridge is an older version than this app. Update the bridge on the PC.';
    case 'not-local':
      return 'That address is not on your local network. Use one that the bridge shows, such as 192.168.1.20.';
    case 'unreachable':
      return 'The bridge is unreachable. Check that it is running, and the address and port that it shows.';
    case 'timeout':
      return 'The PC did not answer. Check that the bridge is running on the same network, and allow it through Windows Firewall.';
    case 'not-the-bridge':
      return 'Something other than your bridge answered. Check the address and port.';
    case 'lost':
      return 'The connection to the bridge was lost. Reconnecting.';
  }
}

export function refusalText(refusal: PressRefusal): string {
  switch (refusal.cause) {
    case 'offline':
      return 'The bridge is offline.';
    case 'no-answer':
      return 'The bridge did not answer in time.';
    case 'late':
      return 'The network stalled, so the press was dropped.';
    case 'unknown-tile':
      return 'The bridge does not know this tile with these keys.';
    case 'game-not-in-front':
      return 'Star Citizen is not the window in front on the PC.';
    case 'update-bridge':
      return UPDATE_BRIDGE_TEXT;
    case 'elevated':
      return 'The game runs as administrator, so Windows blocks the keys. Run the bridge as administrator too.';
    case 'not-sent':
      return 'The PC would not take the key. It may be locked, or unable to send keys.';
    case 'other':
      return 'The bridge refused it. Its window on the PC says why.';
    case 'busy':
      return `“${refusal.label}” is still down, and the keys would mix.`;
    case 'dangerous':
      return `With ${combinationText(refusal.held)} held on the PC, this would ${refusal.effect}.`;
  }
}

export const HOLD_ENDS: Record<HoldEnd, string> = {
  offline: 'the connection ended',
  silence: 'the network stalled',
  'game-not-in-front': 'Star Citizen is no longer in front',
  'too-long': 'it was held for two minutes',
  dangerous: 'a key held on the PC made it a dangerous combination',
  changed: 'the tile was changed',
  other: 'the bridge let go',
};

export const holdEndText = (cause: HoldEnd): string => `Released, because ${HOLD_ENDS[cause]}.`;

export const TRANSFER_FAILURES: Record<TransferFailure, string> = {
  offline: 'The bridge is not connected.',
  'update-bridge': UPDATE_BRIDGE_TEXT,
  'too-large': `The file is over ${MAX_FILE_BYTES / 1e6} MB, too large to send.`,
  gone: 'The file has changed on the PC, or is no longer there.',
  failed: 'The PC could not read or write the file. The bridge’s window says why.',
  cancelled: 'The transfer was cancelled.',
};
