import { bridgeLacks } from '@companion/link/features';
import { TOPICS, type Topic } from '@companion/rules/follow';
import type { FollowStatus, JournalEvent, JournalKind } from '@companion/shared/journal';
import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { useBridgeStatus, useLinkState } from '@/lib/bridge/status';
import type { IconName, NextStep } from '@/lib/theme/parts';
import type { Tone } from '@/lib/theme/schemes';
import { useJournal } from './feed';

interface Look {
  icon: IconName;
  tone: Tone;
}

const KIND_LOOKS: Record<JournalKind, Look> = {
  session: { icon: 'power-outline', tone: 'neutral' },
  location: { icon: 'location-outline', tone: 'info' },
  travel: { icon: 'navigate-outline', tone: 'info' },
  zone: { icon: 'shield-outline', tone: 'neutral' },
  ship: { icon: 'rocket-outline', tone: 'info' },
  trade: { icon: 'swap-horizontal-outline', tone: 'good' },
  purchase: { icon: 'bag-handle-outline', tone: 'good' },
  contract: { icon: 'document-text-outline', tone: 'info' },
  payout: { icon: 'cash-outline', tone: 'good' },
  health: { icon: 'medkit-outline', tone: 'warn' },
  combat: { icon: 'flash-outline', tone: 'bad' },
  claim: { icon: 'umbrella-outline', tone: 'neutral' },
  crash: { icon: 'bug-outline', tone: 'bad' },
};
const REFUSED: Look = { icon: 'close-circle-outline', tone: 'warn' };

export const lookOf = (event: JournalEvent): Look =>
  event.kind === 'trade' && !event.data ? REFUSED : KIND_LOOKS[event.kind];

export const clockTime = (ts: number): string =>
  format(ts, isToday(ts) ? 'HH:mm:ss' : 'd MMM, HH:mm');

export const TOPIC_CHOICES = [
  { value: null, label: 'All' },
  ...(Object.keys(TOPICS) as Topic[]).map((topic) => ({ value: topic, label: topic })),
];

/** How the journal stands. One with a `trouble` needs the player's attention. */
export interface Standing {
  summary: string;
  trouble?: Look & {
    title: string;
    message: string;
    action?: NextStep;
  };
}

const noBridge = (summary: string, message: string, action: NextStep): Standing => ({
  summary,
  trouble: {
    icon: 'cloud-offline-outline',
    tone: 'warn',
    title: 'Bridge not connected',
    message,
    action,
  },
});

const noLog = (title: string, message: string, tone: Tone = 'warn'): Standing => ({
  summary: 'Not following a log',
  trouble: { icon: 'document-outline', tone, title, message },
});

const HOW_TO_PAIR =
  'Start the bridge on your gaming PC and pair with it, to see your game as it happens.';
const CONNECTING: Standing = { summary: 'Connecting' };

const LOG_STANDINGS: Record<FollowStatus['state'], (log: string) => Standing> = {
  searching: () =>
    noLog(
      'Game.log not found',
      "Start the game once from its launcher, or start the bridge with --log and the game's folder.",
    ),
  waiting: (log) =>
    noLog('Waiting for the game', `Start the game, and the bridge will follow its ${log}.`, 'info'),
  unreadable: () =>
    noLog(
      'Game.log cannot be read',
      "The bridge's window shows the file. Start the bridge as the Windows user who plays the game.",
    ),
  reading: (log) => ({ summary: `Catching up on the ${log}` }),
  following: (log) => ({ summary: `Following the ${log}` }),
  demo: () => ({ summary: 'Playing the demo session' }),
};

const KIOSK_UNREADABLE: Standing['trouble'] = {
  icon: 'warning-outline',
  tone: 'warn',
  title: 'Kiosk lines cannot be read',
  message:
    'A patch of the game may have changed its log. Enter your trades by hand, and look for a newer bridge.',
};

const OLD_BRIDGE: Standing['trouble'] = {
  icon: 'download-outline',
  tone: 'info',
  title: 'Update the bridge',
  message: 'The one on your PC can misread part sales, and reports no hauls or hung trades.',
};

export function useStanding(): Standing {
  const navigation = useNavigation();
  const bridge = useBridgeStatus();
  const state = useJournal(({ status }) => status?.state);
  const channel = useJournal(({ status }) => status?.channel);
  const kioskUnreadable = useJournal(({ totals }) => totals.kioskUnreadable);
  const isOld = useLinkState((link) => bridgeLacks(link, 'journal-details'));
  const pairing = (label: string) => ({
    label,
    onPress: () => navigation.navigate('BridgePairing'),
  });
  if (bridge === 'unpaired') return noBridge('Not paired', HOW_TO_PAIR, pairing('Pair the bridge'));
  if (bridge === 'offline') {
    return noBridge(
      'Offline',
      'What you miss is filled in when it is back.',
      pairing('Connection'),
    );
  }
  if (bridge === 'connecting' || !state) return CONNECTING;
  const trouble = kioskUnreadable ? KIOSK_UNREADABLE : isOld ? OLD_BRIDGE : undefined;
  return { trouble, ...LOG_STANDINGS[state](`${channel ?? 'game'} log`) };
}
