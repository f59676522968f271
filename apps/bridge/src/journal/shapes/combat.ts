import type { Draft, Game } from '../game';
import { shipCoded, withArticle } from '../names/ships';
import { lookup } from '../names/words';
import type { Entry, Shape } from './shape';

/** Several lines report one death, and a respawn follows within this time. */
const RESPAWN_MS = 120_000;
/** The game repeats a claim's request until it is accepted. */
const SAME_CLAIM_MS = 60_000;

const deathCoded = lookup({
  Crash: 'Died in a crash',
  Collision: 'Died in a collision',
  Fall: 'Died in a fall',
  Hazard: 'Killed by a hazard',
  Suffocation: 'Suffocated',
  Suicide: 'Chose to respawn',
  SelfDestruct: 'Died by self-destruct',
});
const lossCoded = lookup({
  Collision: ' in a collision',
  Combat: ' in combat',
  SelfDestruct: ' by self-destruct',
});

const combat = (text: string): Draft => ({ kind: 'combat', text });
const health = (text: string): Draft => ({ kind: 'health', text });
/** Nothing that is lost in Arena Commander is lost in the universe. */
const death = ({ inArena }: Game, text: string): Draft =>
  inArena ? health(text) : { kind: 'health', text, data: { died: true } };
const shortlyAfter = (earlier: number | null, ts: number) =>
  earlier !== null && Math.abs(ts - earlier) < RESPAWN_MS;

/** The name of anything that is not a player ends in its entity number. */
const someone = (name: string) => (/_\d{9,}$|^unknown$/.test(name) ? 'an NPC' : 'another player');

function aboard(zone: string): string {
  const ship = shipCoded(zone);
  return ship ? ` aboard ${withArticle(ship.full)}` : '';
}

function died({ game, ts }: Entry, text: string): Draft | false {
  if (shortlyAfter(game.diedAt, ts)) return false;
  game.diedAt = ts;
  return death(game, text);
}

interface Wreck {
  code: string;
  own: boolean;
  attacker: string;
  level: string;
  cause: string;
}

/** Every ship in range is logged. Only the player's own losses and kills are events. */
function wrecked({ game }: Entry, { code, own, attacker, level, cause }: Wreck): Draft | false {
  const ship = shipCoded(code);
  const name = ship?.full ?? 'ship';
  const outcome = level === '1' ? 'Disabled' : 'Destroyed';
  if (!own) return game.isMe(attacker) && combat(`${outcome} ${withArticle(name)}`);
  const text = `Your ${name} was ${outcome.toLowerCase()}${lossCoded(cause) ?? ''}`;
  if (outcome === 'Disabled' || game.inArena) return combat(text);
  return { kind: 'combat', text, data: { lostShip: ship?.hull ?? null } };
}

function meet({ game }: Entry, handle: string): undefined {
  game.meet(handle);
}

const claimed = ({ game, ts }: Entry, policy = ''): Draft | false =>
  game.isNews('claim', policy, ts, SAME_CLAIM_MS) && {
    kind: 'claim',
    text: 'Filed an insurance claim',
  };

const NAME = `'([^']{1,150})'`;

export const COMBAT_SHAPES: Shape[] = [
  {
    tag: 'Actor Death',
    pattern: new RegExp(
      `^CActor::Kill: ${NAME} \\[\\d+\\] in zone ${NAME} killed by ${NAME} .* damage type '(\\w*)'`,
    ),
    read(entry, victim, zone, killer, damage) {
      const { game } = entry;
      game.meet(victim);
      game.meet(killer);
      if (!game.isMe(victim)) return game.isMe(killer) && combat(`Killed ${someone(victim)}`);
      const how = game.isMe(killer) ? 'Died' : `Killed by ${someone(killer)}`;
      return died(entry, (deathCoded(damage) ?? how) + aboard(zone));
    },
  },
  {
    tag: '[ActorState] Dead',
    pattern: new RegExp(`Actor ${NAME} \\[\\d+\\] ejected from zone ${NAME}`),
    read: (entry, actor, zone) => entry.game.isMe(actor) && died(entry, `Died${aboard(zone)}`),
  },
  { notice: /^Standby, Local Emergency Services/, read: (entry) => died(entry, 'Died') },
  {
    tag: 'Adding non kept item [CSCActorCorpseUtils::PopulateItemPortForItemRecoveryEntitlement]',
    read({ game, ts }) {
      game.corpseAt = ts;
      return false;
    },
  },
  {
    // Also logged for the menu and on login, which are no events.
    startsWith: '[CSessionManager::OnClientSpawned] Spawned!',
    read({ game, ts }) {
      const { diedAt, corpseAt } = game;
      game.diedAt = game.corpseAt = null;
      if (diedAt === null && !shortlyAfter(corpseAt, ts)) return false;
      game.place = null;
      game.landed = false;
      return diedAt === null ? death(game, 'Died and respawned') : health('Respawned');
    },
  },
  {
    notice: /^(Minor|Moderate|Severe) Injury Detected - ([A-Za-z ]{1,20}) - Tier (\d)/,
    read: (_, severity, part, tier) =>
      health(`${severity} injury to the ${part.toLowerCase()}, needing tier ${tier} treatment`),
  },
  { notice: /^Incapacitated/, read: () => health('Incapacitated') },
  {
    tag: 'MED BED HEAL',
    pattern: /^Actor: (\S+) .*surgery event Success/,
    read: ({ game }, patient) => game.mayBeMe(patient) && health('Treated in a medical bed'),
  },

  {
    tag: 'Vehicle Destruction',
    pattern: new RegExp(
      `Vehicle ${NAME} \\[(\\d+)\\] in zone [^\\]]*\\] driven by ${NAME} \\[\\d+\\] advanced from destroy level \\d to (\\d) caused by ${NAME} \\[\\d+\\] with '(\\w*)'`,
    ),
    read(entry, code, shipId, driver, level, attacker, cause) {
      const own = entry.game.isMe(driver) || entry.game.ownShipIds.get(shipId) === true;
      return wrecked(entry, { code, own, attacker, level, cause });
    },
  },
  {
    tag: 'Vehicle Destroyed',
    pattern: new RegExp(
      `class ${NAME} \\(owner player \\[(\\d+)\\], driver \\[(\\d+)\\]\\) destroyed: reason \\[(\\w*)\\] level \\[\\d\\] -> \\[(\\d)\\] flags \\[\\d+\\] killer '([^']*)'`,
    ),
    read(entry, code, owner, driver, cause, level, attacker) {
      const own = entry.game.isMe(owner) || entry.game.isMe(driver);
      return wrecked(entry, { code, own, attacker, level, cause });
    },
  },
  {
    tag: 'FatalCollision',
    pattern: /^Fatal Collision occured for vehicle (\w{1,100}) .*PlayerPilot: 1\]/,
    read: (_, code) => combat(`Crashed ${withArticle(shipCoded(code)?.full ?? 'ship')}`),
  },
  { notice: /^CrimeStat Rating Increased/, read: () => combat('Your CrimeStat went up') },
  {
    notice: /^Crime Committed: (.+?)(?: against |\n|$)/,
    read: ({ game }, crime) => combat(`Crime committed: ${game.withoutHandles(crime)}`),
  },
  {
    notice: /^Vehicle Impounded: (.+)/,
    read: ({ game }, why) => combat(`Your ship was impounded: ${game.withoutHandles(why)}`),
  },

  {
    tag: 'CWallet::ProcessClaimToNextStep',
    pattern: /^New Insurance Claim Request - entitlementURN: ([^,]{0,200})/,
    read: claimed,
  },
  { tag: 'Claim request sent', read: claimed },

  // No events, but they tell which words in a contract's text are other players' handles.
  { tag: '[ActorState] Corpse', pattern: new RegExp(`Player ${NAME} <remote`), read: meet },
  { tag: 'Actor stall', pattern: /Player: ([\w-]{1,60}),/, read: meet },
  { notice: /(?:^|\n)\s*([\w-]{1,60}) has (?:joined|left) the /, read: meet },
];
