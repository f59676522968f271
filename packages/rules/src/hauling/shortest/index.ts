import type { Task } from '../../trade/task';
import type { HaulStop } from '../cargo';
import type { HaulSetting } from '../order-stops';
import { lengthOf, stopsOf, visitsOf } from '../visits';
import { exactRoute } from './exact';
import { problemOf } from './problem';
import { improvedRoute } from './ruin-and-recreate';

export const MAX_EXACT_STOPS = 12;

/** Sums of the same legs in another order differ by less than this. */
const SAME_LENGTH_GM = 1e-6;

/**
 * The shortest order of the stops that are not done, given one order that fits. It is exact up to
 * `MAX_EXACT_STOPS` stops, and never longer than the given order.
 */
export function* shortestOrder<Stop extends HaulStop>(
  stops: readonly Stop[],
  fitting: readonly Stop[],
  setting: HaulSetting,
): Task<readonly Stop[]> {
  const problem = yield* problemOf(stops, fitting, setting);
  const route = yield* (fitting.length <= MAX_EXACT_STOPS ? exactRoute : improvedRoute)(problem);
  const order = visitsOf(route.map(({ stop }) => stop)).flatMap(stopsOf);
  // The search counts a stand-in for each unknown leg, which the length leaves out.
  const saved = lengthOf(fitting, setting) - lengthOf(order, setting);
  return saved > SAME_LENGTH_GM ? order : fitting;
}
