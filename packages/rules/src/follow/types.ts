import type { ContractStop, ContractWithStops } from '@companion/shared/contracts';
import type { OwnedShip } from '@companion/shared/fleet';
import type { EventState, JournalEvent } from '@companion/shared/journal';
import type { PriceList } from '@companion/shared/market';
import type { LoggedDeal } from '../ledger';
import type { PlaceFinder } from './places';

/** An event that could change a record, as the app keeps it. */
export interface KeptEvent {
  id: string;
  event: JournalEvent;
  /** When it happened, on this device's clock. */
  at: number;
  /** The player's own ship that the log last had them board. */
  hull: string | null;
  demo: boolean;
  state: EventState;
}

/** Everything that a suggestion depends on, apart from the books. */
export interface Situation {
  /** The open ones, and those finished on the present haul. */
  contracts: readonly ContractWithStops[];
  /** The keys of hauls whose drafts await review. */
  drafted: readonly string[];
  /** The ids of withdrawn trades that are still in the books. */
  recorded: ReadonlySet<string>;
  ships: readonly Pick<OwnedShip, 'id' | 'name' | 'hull' | 'cargoScu'>[];
  activeShipId: string | null;
  tradeStartId: string | null;
  prices: Pick<PriceList, 'commodities' | 'quotes'>;
  findPlace: PlaceFinder;
  /** The names of the player's place and ship. Null until the bridge has said. */
  present: { place: string | null; ship: string | null } | null;
  now: number;
}

export type ContractEdit = {
  contract: ContractWithStops;
  /** The log's key for it, which settles what later events mean. */
  key: string | null;
} & ({ status: 'done' | 'abandoned' } | { stops: readonly ContractStop[] } | { payout: number });

export type Change =
  | { kind: 'start'; locationId: string; name: string }
  | { kind: 'ship'; shipId: string; name: string }
  | { kind: 'trade'; trades: readonly LoggedDeal[]; separate?: boolean }
  | { kind: 'withdrawal'; tradeId: string; side: 'buy' | 'sell' }
  | { kind: 'contract'; edits: readonly ContractEdit[] };

/** What the player has to say before there is a change to make. */
export type Question =
  { kind: 'whichGoods' } | { kind: 'whichContract'; choices: readonly ContractEdit[] };

export interface Suggestion {
  change: Change | Question;
  /** Several when like events follow one another. */
  events: readonly KeptEvent[];
  /** False for a guess, which is never applied without a tap. */
  certain: boolean;
}
