import type { ContractStop, ContractWithStops } from '@companion/shared/contracts';
import { fromGrains, scuOf } from './boxes';
import { cargoesOf, grainsAboard, type HaulStop } from './cargo';
import type { HaulMap } from './haul-map';

/** A contract's stop, as it is ordered. */
export interface Entry extends HaulStop {
  record: ContractStop;
  contract: ContractWithStops;
  /** It stands for the cargo aboard of a contract that is not on the route. */
  leftOut?: boolean;
}

export const entriesOf = (contract: ContractWithStops, placeOf: HaulMap['placeOf']): Entry[] =>
  contract.stops.map((record) => ({
    record,
    contract,
    load: `${contract.id} ${record.load}`,
    place: placeOf(record),
    kind: record.kind,
    scu: scuOf(record),
    estimated: record.estimated,
    done: record.done,
  }));

export const scuAboard = (stops: readonly HaulStop[]): number =>
  fromGrains(grainsAboard([...cargoesOf(stops).values()]));

/** The cargo that these stops have aboard, as one pickup that is done and never delivered. */
export const asBallast = (entries: readonly Entry[]): Entry[] =>
  entries.slice(0, 1).map((entry) => ({
    ...entry,
    record: { ...entry.record, turn: null },
    kind: 'pickup',
    scu: scuAboard(entries),
    done: true,
  }));
