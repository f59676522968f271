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

/** Up to ten stops: balanced or not, estimated or not, some already done. */
export const smallHaul = fc
  .array(load, { minLength: 1, maxLength: 4 })
  .map((loads) => loads.flatMap(stopsOf))
  .filter((stops) => stops.length <= 10);
