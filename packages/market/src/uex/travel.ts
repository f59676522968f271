import type { Location, TravelTable } from '@companion/shared/market';
import { z } from 'zod';
import { amount, id } from './fields';
import { idIn, providerNumber } from './ids';
import { terminalIdsIn } from './locations';
import { flawed, type RowReader } from './reader';

const QUANTUM_FUEL = 87;

const linkRow = z.object({ id_orbit_origin: id, id_orbit_destination: id });
const distanceRow = linkRow.extend({ distance: amount });
const fuelRow = z.object({ id_terminal: id, id_commodity: id, price_buy: amount });

const endsOf = (row: z.infer<typeof linkRow>) => ({
  fromOrbitId: idIn('orbit', row.id_orbit_origin),
  toOrbitId: idIn('orbit', row.id_orbit_destination),
});

export async function readTravel(
  reader: RowReader,
  locations: readonly Location[],
): Promise<TravelTable> {
  const systems = locations.filter(({ kind }) => kind === 'system');
  const [jumps, fuel, ...tables] = await Promise.all([
    reader.rows('jump_points', linkRow, { optional: true }),
    reader.rows('fuel_prices_all', fuelRow, { optional: true }),
    ...systems.map((system) => {
      const number = providerNumber(system.id);
      const params = { id_star_system_origin: number, id_star_system_destination: number };
      return reader.rows('orbits_distances', distanceRow, {
        params,
        optional: true,
        mayBeEmpty: true,
      });
    }),
  ]);
  // A new system may have no distances yet, but not every system at once.
  if (tables.every((rows) => rows.length === 0) && !reader.absent.has('orbits_distances')) {
    throw flawed('empty', 'orbits_distances');
  }
  const pairKey = (row: z.infer<typeof linkRow>) =>
    [row.id_orbit_origin, row.id_orbit_destination].sort().join();
  const live = terminalIdsIn(locations);
  const sellers = fuel
    .filter((row) => row.id_commodity === QUANTUM_FUEL && row.price_buy > 0)
    .map((row) => idIn('terminal', row.id_terminal));
  return {
    // A 0 between two orbits is a gap in the provider's table, not a distance.
    distances: tables
      .flat()
      .filter((row) => row.distance > 0 && row.id_orbit_origin !== row.id_orbit_destination)
      .map((row) => ({ ...endsOf(row), gm: row.distance })),
    gateways: [...new Map(jumps.map((row) => [pairKey(row), endsOf(row)])).values()],
    refuelTerminalIds: [...new Set(sellers)].filter((terminalId) => live.has(terminalId)),
  };
}
