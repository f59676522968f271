import { scuOf, type PlannedStop } from '@companion/rules/hauling';
import type { StopKind } from '@companion/shared/contracts';
import { useContractChanges } from './mutations';
import { useHaulPlan } from './useHaulPlan';
import { boxesLine } from './words';

export interface VisitLine {
  commodityName: string;
  scu: number;
  estimated: boolean;
  /** Such as "5 × 16, 1 × 4". Empty where the sizes are not known. */
  boxes: string;
}

export interface NextVisit {
  key: string;
  /** For a depot that the market lacks, its body. */
  locationId: string | null;
  placeName: string;
  /** What is still to do there, in working order. */
  unload: VisitLine[];
  load: VisitLine[];
  /** The haul's start, and the locations of the visits that are done. */
  flownIds: string[];
  visitsDone: number;
  visitCount: number;
  /** The locations of this visit and those after it. */
  stopIds: string[];
  shipId: string | null;
  /** Ticks the whole visit, with no toast. Null if it could not be saved. */
  tick(): Promise<(() => Promise<unknown>) | null>;
}

const lineOf = (row: PlannedStop): VisitLine => ({
  commodityName: row.stop.commodityName,
  scu: scuOf(row.stop),
  estimated: row.stop.estimated,
  boxes: boxesLine(row),
});

/** Undefined while it loads, and null when no haul has a visit left. */
export function useNextVisit(): NextVisit | null | undefined {
  const planned = useHaulPlan({ offering: false });
  const { tick } = useContractChanges();
  if (!planned) return undefined;
  const { visits, next } = planned.plan;
  const visit = visits[next];
  if (!visit) return null;

  const rows = visit.stops.filter(({ stop }) => !stop.done);
  const stops = rows.map(({ stop }) => stop);
  const lines = (kind: StopKind) => rows.filter(({ stop }) => stop.kind === kind).map(lineOf);
  return {
    key: visit.stops[0]!.stop.id,
    locationId: visit.locationId,
    placeName: visit.name,
    unload: lines('drop'),
    load: lines('pickup'),
    flownIds: [planned.haul.start, ...visits.slice(0, next)].flatMap((at) => at?.locationId ?? []),
    visitsDone: next,
    visitCount: visits.length,
    stopIds: visits.slice(next).flatMap(({ locationId }) => locationId ?? []),
    shipId: planned.hold?.shipId ?? null,
    tick: () => tick(stops, true),
  };
}
