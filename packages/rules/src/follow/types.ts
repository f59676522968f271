import type { ContractWithStops } from '@companion/shared/contracts';
import type { OwnedShip } from '@companion/shared/fleet';
import type { Commodity } from '@companion/shared/market';
import type { CargoNote, Deal, Leg, RunWithLegs } from '@companion/shared/runs';
import type { PlaceFinder } from './places';

/** Everything that a suggestion depends on. */
export interface Situation {
  /** Active runs and the latest finished ones, newest first. */
  runs: readonly RunWithLegs[];
  notes: readonly CargoNote[];
  openContracts: readonly ContractWithStops[];
  ships: readonly Pick<OwnedShip, 'id' | 'name' | 'hull'>[];
  activeShipId: string | null;
  tradeStartId: string | null;
  commodities: readonly Commodity[];
  findPlace: PlaceFinder;
  /** Events that need no more attention, each with its time on this device's clock. */
  answered: ReadonlyMap<string, number>;
  /** Added to the PC's clock, it gives this device's. */
  clockSkew: number;
}

export type Change =
  | { kind: 'start'; locationId: string; name: string }
  | { kind: 'ship'; shipId: string; name: string }
  | {
      kind: 'leg';
      side: 'buy' | 'sell';
      /** Whether it is the leg's first such deal, a further one, or replaces typed figures. */
      how: 'first' | 'further' | 'correction';
      deal: Deal;
      /** The leg's place in its run, from 1. */
      number: number;
      before: Leg;
      after: Leg;
    }
  | { kind: 'cargo'; commodityId: string; commodityName: string; changeScu: number }
  | {
      kind: 'contract';
      status: 'done' | 'abandoned';
      /** More than one when saved contracts share the title. */
      choices: readonly ContractWithStops[];
    };

export interface Suggestion {
  change: Change;
  /** Several when like trades follow one another. */
  eventIds: string[];
  /** The last of those events' times, on this device's clock. */
  at: number;
}
