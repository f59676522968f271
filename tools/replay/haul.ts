import { placeFinder } from '@companion/rules/contract-text';
import { haulMap, orderStops } from '@companion/rules/hauling';
import { createTravelModel } from '@companion/rules/travel';
import { STOP_KINDS } from '@companion/shared/contracts';
import { z } from 'zod';
import { marketFromArgs } from './market';
import { readQueries } from './queries';

const MAX_STOPS = 2000;

const label = z.union([z.string(), z.number()]);
const amount = z.number().min(0).max(1e8);

const stopSchema = z
  .object({
    id: label,
    load: label,
    place: z.string().max(200),
    kind: z.enum(STOP_KINDS),
    /** Null for a pickup whose share of its load is not known. */
    scu: amount.nullable(),
  })
  .refine(({ kind, scu }) => kind === 'pickup' || scu !== null, 'A drop needs its scu.');

const querySchema = z.object({
  scu: amount,
  stops: z
    .array(stopSchema)
    .max(MAX_STOPS)
    .refine(
      (stops) => new Set(stops.map(({ id }) => id)).size === stops.length,
      'Two stops have the same id.',
    ),
});

export async function replay(args: string[]): Promise<unknown[]> {
  const { locations, travel } = await marketFromArgs(args);
  const map = haulMap(locations, createTravelModel(locations, travel), placeFinder(locations));
  return (await readQueries(querySchema)).map((query) => {
    const stops = query.stops.map(({ id, load, place, kind, scu }) => ({
      id,
      kind,
      load: String(load),
      place: map.placeOf({ locationId: null, locationName: place }),
      scu: scu ?? 0,
      estimated: scu === null,
    }));
    const order = orderStops(stops, { ...map, holdScu: query.scu, start: null });
    return order.fits
      ? { order: order.steps.map(({ stop }) => stop.id) }
      : { exceedsBy: order.exceedsBy };
  });
}
