import type { OwnedShip } from '@companion/shared/fleet';

/** A sum over the ships whose figure is known. Null when none is. */
export interface KnownSum {
  sum: number | null;
  /** Ships whose figure is unknown. */
  unknown: number;
}

export interface FleetTotals {
  ships: number;
  cargoScu: number;
  crewMin: KnownSum;
  crewMax: KnownSum;
  hardpoints: KnownSum;
}

function sumOf(figures: (number | null)[]): KnownSum {
  const known = figures.filter((figure) => figure !== null);
  const unknown = figures.length - known.length;
  const sum = known.reduce((total, figure) => total + figure, 0);
  return { sum: known.length === 0 && unknown > 0 ? null : sum, unknown };
}

export const fleetTotals = (ships: readonly OwnedShip[]): FleetTotals => ({
  ships: ships.length,
  cargoScu: ships.reduce((total, ship) => total + ship.cargoScu, 0),
  crewMin: sumOf(ships.map((ship) => ship.crewMin)),
  crewMax: sumOf(ships.map((ship) => ship.crewMax)),
  hardpoints: sumOf(ships.map((ship) => ship.hardpoints)),
});
