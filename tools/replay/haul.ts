import { placeFinder } from '@companion/rules/contract-text';
import { haulMap, lengthOf, orderStops, shortestOrder } from '@companion/rules/hauling';
import { runToEnd } from '@companion/rules/trade';
import { createTravelModel } from '@companion/rules/travel';
import { STOP_KINDS } from '@companion/shared/contracts';
import { z } from 'zod';
import { marketFromArgs } from './market';
import { readQueries } from './queries';

const MAX_STOPS = 2000;

const label = z.union([z.string(), z.number()]);
const placeName = z.string().max(200);
const amount = z.number().min(0).max(1e8);

const stopSchema = z
  .object({
    id: label,
    load: label,
    place: placeName,
    kind: z.enum(STOP_KINDS),
    /** Null for a pickup whose share of its load is not known. */
    scu: amount.nullable(),
  })
  .refine(({ kind, scu }) => kind === 'pickup' || scu !== null, 'A drop needs its scu.');

const querySchema = z.object({
  scu: amount,
  start: placeName.nullish(),
  shortest: z.boolean().nullish(),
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
  const placeOf = (locationName: string) => map.placeOf({ locationId: null, locationName });
  const chart = map.chartOf([]);
  return (await readQueries(querySchema)).map((query) => {
    const stops = query.stops.map(({ id, load, place, kind, scu }) => ({
      id,
      kind,
      load: String(load),
      place: placeOf(place),
      scu: scu ?? 0,
      estimated: scu === null,
    }));
    const start = query.start ? placeOf(query.start) : null;
    const setting = { ...chart, holdScu: query.scu, start };
    const nearest = orderStops(stops, setting);
    if (!nearest.fits) return { exceedsBy: nearest.exceedsBy };
    const greedy = nearest.steps.map(({ stop }) => stop);
    const order = query.shortest ? runToEnd(shortestOrder(stops, greedy, setting)) : greedy;
    return { order: order.map(({ id }) => id), gm: Number(lengthOf(order, setting).toFixed(6)) };
  });
}
