import type { Draft } from '../game';
import { lookup } from '../names/words';
import { field, type Entry, type Shape } from './shape';

const regionCoded = lookup({
  use: 'the US',
  usw: 'the US',
  euw: 'Europe',
  euc: 'Europe',
  ape: 'Asia',
  apse: 'Australia',
});

/** Logged on every move between the menu and the universe. */
const ROUTINE_CAUSES = ['30010', '30076'];
const causeCoded = lookup({
  30000: 'Lost the connection to the server',
  30015: 'Disconnected: the account logged in elsewhere',
  30016: 'Left the server',
  30020: 'Disconnected: the server shut down',
  30028: 'Disconnected for being idle',
});
/** Both ends of the channel report a disconnect, and an error box may follow. */
const SAME_DISCONNECT_MS = 30_000;

const session = (text: string): Draft => ({ kind: 'session', text });

function disconnected({ game, ts }: Entry, cause: string): Draft | false {
  if (ROUTINE_CAUSES.includes(cause)) return false;
  game.corpseAt = game.diedAt = null;
  const text = causeCoded(cause) ?? `Disconnected with error ${cause}`;
  return game.isNews('connection', text, ts, SAME_DISCONNECT_MS) && session(text);
}

function logIn({ game }: Entry, handle: string, playerId?: string): undefined {
  game.logIn(handle, playerId);
}

export const SESSION_SHAPES: Shape[] = [
  { startsWith: 'Log started on ', read: () => session('Game started') },
  {
    startsWith: 'Branch: ',
    pattern: /^Branch: sc-alpha-(\d{1,2}\.\d{1,2}(?:\.\d{1,2})?)/,
    read: (_, version) => session(`Running version ${version}`),
  },
  {
    tag: 'AccountLoginCharacterStatus_Character',
    pattern: / geid (\d+) - accountId \d+ - name (\S+) - state STATE_CURRENT/,
    read: (entry, playerId, handle) => logIn(entry, handle, playerId),
  },
  { tag: 'Legacy login response', pattern: /Success - Handle\[([^\]]+)\]/, read: logIn },
  { tag: 'CLoginSession', pattern: /Fully authenticated : handle\[([^\]]+)\]/, read: logIn },
  {
    tag: 'Expect Incoming Connection',
    pattern: /nickname="([^"]+)" playerGEID=(\d+)/,
    read: logIn,
  },
  {
    tag: 'Join PU',
    read(entry) {
      const region = regionCoded(/^[a-z]+_([a-z]+)\d/.exec(field(entry, 'shard') ?? '')?.[1] ?? '');
      const text = region ? `Joined a server in ${region}` : 'Joined a server';
      entry.game.isNews('connection', text, entry.ts);
      return session(text);
    },
  },
  {
    tag: 'Context Establisher Done',
    pattern: /^establisher="CReplicationModel" .* gamerules="(SC_Default|EA_)/,
    read({ game }, rules) {
      game.inArena = rules === 'EA_';
      return session(game.inArena ? 'Entered Arena Commander' : 'Entered the universe');
    },
  },
  { tag: 'Channel Disconnected', pattern: /^cause=(\d{1,6}) /, read: disconnected },
  { tag: 'Error Popup Opened', pattern: /errorCode=(30\d{3})\b/, read: disconnected },
  { tag: 'SystemQuit', read: () => session('Quit the game') },
  {
    startsWith: 'Cloud Imperium Games public crash handler',
    read: () => ({ kind: 'crash', text: 'The game crashed' }),
  },
];
