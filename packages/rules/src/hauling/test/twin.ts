import fc from 'fast-check';

/** The room in use once the stops in `made` are done, straight from the rules. */
export function loadAfter(stops, made) {
  let level = 0;
  for (const load of new Set(stops.map((stop) => stop.load))) {
    const of = (kind) => stops.filter((stop) => stop.load === load && stop.kind === kind);
    const sum = (some) => some.reduce((total, stop) => total + stop.scu, 0);
    const [pickups, drops] = [of('pickup'), of('drop')];
    const collected = pickups.filter((stop) => made.has(stop));
    const counted = sum(pickups.filter((stop) => !stop.estimated));
    const hidden = drops.length > 0 && pickups.some((stop) => stop.estimated);
    if (hidden || sum(pickups) < sum(drops)) {
      if (collected.length > 0 || pickups.length === 0) level += Math.max(counted, sum(drops));
    } else {
      level += sum(collected);
    }
    level -= sum(drops.filter((stop) => made.has(stop)));
  }
  return level;
}

export const isReady = (stops, made, stop) =>
  stop.kind === 'pickup' ||
  stops.every((other) => other.load !== stop.load || other.kind === 'drop' || made.has(other));

/** The lowest peak over every order of the stops that are left, by trying them all. */
export function lowestPeakByTrying(stops, made, known = new Map()) {
  const key = stops.map((stop) => +made.has(stop)).join('');
  if (!known.has(key)) {
    const onward = stops
      .filter((stop) => !made.has(stop) && isReady(stops, made, stop))
      .map((stop) => lowestPeakByTrying(stops, new Set([...made, stop]), known));
    known.set(key, Math.max(loadAfter(stops, made), onward.length ? Math.min(...onward) : 0));
  }
  return known.get(key);
}

/** Places are points on a line; those named with "?" are not on the map. */
export const lineSetting = (holdScu, start = null) => {
  const isKnown = (place) => !place.includes('?');
  return {
    holdScu,
    start,
    isKnown,
    distance: (from, to) => (isKnown(from) && isKnown(to) ? Math.abs(from - to) : null),
  };
};

const place = fc.constantFrom('0', '1', '3', '7', '15', '31');
const amount = fc.integer({ min: 1, max: 12 });
const load = fc.record({
  pickups: fc.array(fc.tuple(place, amount), { minLength: 0, maxLength: 3 }),
  drops: fc.array(fc.tuple(place, amount), { minLength: 0, maxLength: 2 }),
  shape: fc.constantFrom('balanced', 'balanced', 'balanced', 'estimated', 'as typed'),
  done: fc.constantFrom(0, 0, 0, 1, 1, 2, 3),
});

function stopsOf({ pickups, drops, shape, done }, index) {
  const stop =
    (kind) =>
    ([place, scu]) => ({ load: `load ${index}`, place, kind, scu });
  const stops = [...pickups.map(stop('pickup')), ...drops.map(stop('drop'))];
  const excess = stops.reduce((sum, { kind, scu }) => sum + (kind === 'pickup' ? scu : -scu), 0);
  if (shape !== 'as typed' && pickups.length > 0 && drops.length > 0) {
    stops.at(excess > 0 ? -1 : 0).scu += Math.abs(excess);
  }
  return stops.map((each, at) => ({
    ...each,
    estimated: shape === 'estimated' && each.kind === 'pickup',
    done: at < done,
  }));
}

/** Loads that are balanced or not, estimated or not, with some stops already done. */
export const haulOfLoads = (minLength, maxLength) =>
  fc.array(load, { minLength, maxLength }).map((loads) => loads.flatMap(stopsOf));

export const smallHaul = haulOfLoads(1, 4).filter((stops) => stops.length <= 10);

/** The least distance over every order that fits, giving up on one only once it is no better. */
export function shortestByTrying(stops, made, setting, here = setting.start, limit = Infinity) {
  if (limit <= 0 || loadAfter(stops, made) > setting.holdScu) return Infinity;
  if (made.size === stops.length) return 0;
  let least = Infinity;
  for (const stop of stops.filter((next) => !made.has(next) && isReady(stops, made, next))) {
    const leg = here === null || here === stop.place ? 0 : setting.distance(here, stop.place);
    const within = Math.min(limit, least) - leg;
    const rest = shortestByTrying(stops, new Set([...made, stop]), setting, stop.place, within);
    least = Math.min(least, leg + rest);
  }
  return least;
}
