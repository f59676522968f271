import type { StopKind } from '@companion/shared/contracts';
import { groupBy } from '@companion/shared/groups';
import { toGrains } from './boxes';

export interface HaulStop {
  /** Stops with one value form a load, whose drops wait for all its pickups. */
  load: string;
  /** Equal values are one place. */
  place: string;
  kind: StopKind;
  scu: number;
  /** The amount is a guess at this pickup's share. */
  estimated?: boolean;
  done?: boolean;
}

/** Where one load stands. Amounts are in grains. */
export interface Cargo {
  load: string;
  aboard: number;
  toCollect: number;
  toDeliver: number;
  pickupsLeft: number;
  /** The split is not known, so the first pickup takes room for the whole load. */
  reservesWhole: boolean;
}

const grainsIn = (stops: HaulStop[]) => stops.reduce((sum, stop) => sum + toGrains(stop.scu), 0);

/**
 * A load's state after its done stops. Where the amounts leave doubt it takes the larger: a
 * delivery bigger than its pickups is reserved whole, and one with no pickup is already aboard.
 */
function cargoOf(load: string, stops: readonly HaulStop[]): Cargo {
  const pickups = stops.filter((stop) => stop.kind === 'pickup');
  const drops = stops.filter((stop) => stop.kind === 'drop');
  const counted = pickups.filter((stop) => !stop.estimated || drops.length === 0);
  const collected = pickups.filter((stop) => stop.done);
  const total = Math.max(grainsIn(counted), grainsIn(drops));
  const reservesWhole = counted.length < pickups.length || grainsIn(counted) < total;

  const isReserved = reservesWhole && (collected.length > 0 || pickups.length === 0);
  const taken = isReserved ? total : grainsIn(collected);
  const delivered = grainsIn(drops.filter((stop) => stop.done));
  return {
    load,
    aboard: Math.max(0, taken - delivered),
    toCollect: total - taken,
    toDeliver: grainsIn(drops) - delivered,
    pickupsLeft: pickups.length - collected.length,
    reservesWhole,
  };
}

export const cargoesOf = (stops: readonly HaulStop[]): Map<string, Cargo> =>
  new Map(
    [...groupBy(stops, (stop) => stop.load)].map(([load, own]) => [load, cargoOf(load, own)]),
  );

export const grainsAboard = (cargoes: readonly Cargo[]): number =>
  cargoes.reduce((sum, cargo) => sum + cargo.aboard, 0);

/** The room that a pickup of `grains` would take now. */
export const roomTakenBy = (cargo: Cargo, grains: number): number =>
  cargo.reservesWhole ? cargo.toCollect : grains;

/** Makes a stop, and returns by how much the hold's load changes. */
export function makeStop(cargo: Cargo, kind: StopKind, grains: number): number {
  const change = kind === 'pickup' ? roomTakenBy(cargo, grains) : -grains;
  cargo.aboard += change;
  if (kind === 'pickup') {
    cargo.toCollect -= change;
    cargo.pickupsLeft--;
  } else {
    cargo.toDeliver -= grains;
  }
  return change;
}
