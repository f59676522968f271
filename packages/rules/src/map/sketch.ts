import type { TravelModel } from '../travel';
import type { Chart, ChartedPlace } from './chart';
import { squareAround, type Point, type Rect } from './geometry';
import { placeLabels, type LabelWish, type MapLabel } from './labels';
import { panelsFor, type SystemPanel } from './panels';
import { spread } from './spread';

export interface MapRequest {
  chart: Chart;
  travel: TravelModel;
  /** Locations of any kind, in flying order. */
  stopIds: readonly string[];
  /** How many of those lie behind the pilot. */
  reached: number;
  /** The last known place. */
  hereId: string | null;
  width: number;
  height: number;
}

export interface MapStop extends Point {
  id: string;
  name: string;
  /** From 1. A place that is called at twice shows its next turn. */
  number: number;
  reached: boolean;
}

/** A quadratic curve, bent to its own left so that a way back does not hide the way out. */
export interface MapHop {
  kind: 'flight' | 'jump';
  from: Point;
  bend: Point;
  to: Point;
  flown: boolean;
}

export interface Sketch {
  panels: SystemPanel[];
  stops: MapStop[];
  hops: MapHop[];
  here: (Point & { name: string }) | null;
  labels: MapLabel<LabelWish & { strong: boolean }>[];
  /** Stops ahead that are not drawn, since their place is unknown or there are too many. */
  leftOut: number;
}

export const STOP_RADIUS = 11;
export const PLANET_RADIUS = 6;
export const STAR_RADIUS = 7;
/** A schematic with more than this is a tangle. */
export const MAX_STOPS = 12;
const BEND = 0.14;
const TITLE = { width: 90, height: 28 };

export const pointOn = ({ from, bend, to }: MapHop, share: number): Point => {
  const mix = (axis: keyof Point) =>
    (1 - share) ** 2 * from[axis] + 2 * share * (1 - share) * bend[axis] + share ** 2 * to[axis];
  return { x: mix('x'), y: mix('y') };
};

/** Stops in a row at one place are one call. Only the calls round the pilot's progress are kept. */
function callsOf({ chart, stopIds, reached }: MapRequest) {
  const all = stopIds
    .map((id, at) => ({ id, place: chart.placeOf(id), reached: at < reached }))
    .filter(({ id, place }, at, list) => {
      const before = list[at - 1];
      return (place?.id ?? id) !== (before?.place?.id ?? before?.id);
    })
    .map((call, at) => ({ ...call, number: at + 1 }));
  const charted = all.flatMap(({ place, ...call }) => (place ? { ...call, place } : []));
  const behind = charted.filter((call) => call.reached).length;
  const from = Math.max(0, Math.min(behind - 1, charted.length - MAX_STOPS));
  const calls = charted.slice(from, from + MAX_STOPS);
  const ahead = (some: readonly { reached: boolean }[]) => some.filter((call) => !call.reached);
  return { calls, leftOut: ahead(all).length - ahead(calls).length };
}

const distinct = <T extends { id: string }>(items: readonly T[]): T[] => [
  ...new Map(items.map((item) => [item.id, item])).values(),
];

function labelsFor({ panels, stops, hops, here }: Omit<Sketch, 'labels'>, room: Rect) {
  const named = here && !stops.some(({ name }) => name === here.name) ? [here, ...stops] : stops;
  const landmarks = panels.flatMap(({ orbits }) => orbits).filter(({ kind }) => kind !== 'station');
  const wish = (beside: Point & { name: string }, strong: boolean) => ({
    text: beside.name,
    beside,
    strong,
    ...(strong ? { clearance: STOP_RADIUS + 2, fontSize: 13 } : { clearance: 6, fontSize: 11 }),
  });
  return placeLabels(
    [
      ...named.map((each) => wish(each, true)),
      ...landmarks
        .filter(({ name }) => !named.some((each) => each.name === name))
        .map((each) => wish(each, false)),
    ],
    room,
    [
      ...named.map((each) => squareAround(each, STOP_RADIUS)),
      ...landmarks.map((each) => squareAround(each, PLANET_RADIUS)),
      ...panels.flatMap(({ star, frame }) => [
        squareAround(star, STAR_RADIUS),
        { ...frame, ...TITLE },
      ]),
    ],
    hops.flatMap((hop) => Array.from({ length: 15 }, (_, at) => pointOn(hop, (at + 1) / 16))),
  );
}

/** A schematic of every system that a route passes through, fitted to a width and a height. */
export function sketchRoute(request: MapRequest): Sketch {
  const { chart, travel, hereId, width, height } = request;
  const room = { x: 0, y: 0, width, height };
  const { calls, leftOut } = callsOf(request);
  const stretches = calls.slice(1).flatMap((call, at) =>
    travel.path(calls[at]!.id, call.id).flatMap(({ kind, fromId, toId }) => {
      const [from, to] = [chart.placeOf(fromId), chart.placeOf(toId)];
      return from && to ? { kind, from, to, flown: call.reached } : [];
    }),
  );
  const passed = [...stretches.flatMap(({ from, to }) => [from, to]), ...calls.map((c) => c.place)];
  const home = chart.systemOf(hereId) ?? chart.systemOf(null);
  const systems = passed.length > 0 ? distinct(passed.map(({ system }) => system)) : home && [home];
  const known = hereId === null ? null : chart.placeOf(hereId);
  const here = known && systems?.includes(known.system) ? known : null;

  const marked = distinct([...calls.map(({ place }) => place), ...(here ? [here] : [])]);
  const wanted = new Set([...passed, ...marked].map(({ orbit }) => orbit.id));
  const panels = panelsFor(systems ?? [], room, wanted);
  const drawn = new Map(panels.flatMap(({ orbits }) => orbits.map((orbit) => [orbit.id, orbit])));
  const orbitPoint = ({ orbit }: ChartedPlace): Point => drawn.get(orbit.id)!;
  const marks = spread(marked.map(orbitPoint), STOP_RADIUS, room);
  const pointOf = (place: ChartedPlace): Point => {
    const { x, y } = marks[marked.findIndex(({ id }) => id === place.id)] ?? orbitPoint(place);
    return { x, y };
  };

  const stops = distinct(calls.map(({ place }) => place)).map((place) => {
    const turns = calls.filter((call) => call.place.id === place.id);
    const { number, reached } = turns.find((call) => !call.reached) ?? turns[turns.length - 1]!;
    return { id: place.id, name: place.name, number, reached, ...pointOf(place) };
  });
  const hops = stretches.map(({ kind, flown, ...ends }) => {
    const [from, to] = [pointOf(ends.from), pointOf(ends.to)];
    const x = (from.x + to.x) / 2 + (to.y - from.y) * BEND;
    const y = (from.y + to.y) / 2 - (to.x - from.x) * BEND;
    return { kind, flown, from, to, bend: { x, y } };
  });
  const sketch = { panels, stops, hops, here: here && { name: here.name, ...pointOf(here) } };
  return { ...sketch, leftOut, labels: labelsFor({ ...sketch, leftOut }, room) };
}
