import type { ContractStop, ContractWithStops } from '@companion/shared/contracts';
import type { Trip } from '../travel';
import { fromGrains, scuOf, toGrains } from './boxes';
import { cargoesOf, grainsAboard, makeStop, type HaulStop } from './cargo';
import type { HaulMap, NamedPlace } from './haul-map';
import { orderStops, type Step } from './order-stops';
import { isOpenContract, statusFromStops } from './progress';

export interface PlannedStop {
  stop: ContractStop;
  contract: ContractWithStops;
  /** Room in use after this stop. */
  aboardScu: number;
}

export interface PlannedVisit {
  name: string;
  /** From the visit before. Null where there is no way to go, or either end is not on the map. */
  trip: Trip | null;
  onMap: boolean;
  stops: PlannedStop[];
}

export interface HaulPlan {
  /** The stops ticked on this haul, then those to come. With a shortfall, none are to come. */
  visits: PlannedVisit[];
  shortfall: { exceedsBy: number; cause: ContractWithStops } | null;
  /** Cargo of stops that are done but no longer listed. */
  aboardAtStartScu: number;
  peakScu: number;
  /** What is left to fly, over the trips that are known. */
  gm: number;
  stopsLeft: number;
  visitsLeft: number;
  payout: number;
  /** Room is reserved for loads whose split between pickups is not known. */
  reserves: boolean;
}

export interface HaulRequest {
  contracts: readonly ContractWithStops[];
  /** Open contracts that are not on the route. What was loaded for them still takes room. */
  leftOut?: readonly ContractWithStops[];
  holdScu: number;
  start: NamedPlace | null;
}

interface Entry extends HaulStop {
  record: ContractStop;
  contract: ContractWithStops;
}

/** A contract that was closed with stops left has no cargo and no place on the route. */
export const isHauled = (contract: ContractWithStops) =>
  isOpenContract(contract) ||
  (contract.status === 'done' && statusFromStops(contract.stops) === 'done');

const entriesOf = (contract: ContractWithStops, map: HaulMap): Entry[] =>
  contract.stops.map((record) => ({
    record,
    contract,
    load: `${contract.id} ${record.load}`,
    place: map.placeOf(record),
    kind: record.kind,
    scu: scuOf(record),
    estimated: record.estimated,
    done: record.done,
  }));

/** A contract's cargo aboard, as one pickup that is done and never delivered. */
function asBallast(entries: Entry[]): Entry[] {
  const scu = fromGrains(grainsAboard([...cargoesOf(entries).values()]));
  return entries.slice(0, 1).map((entry) => ({
    ...entry,
    record: { ...entry.record, turn: null },
    kind: 'pickup',
    scu,
    done: true,
  }));
}

const isListedDone = ({ record }: Entry) => record.done && record.turn !== null;

/** The ticked stops in their turns, with the room that was in use after each. */
function retrace(entries: readonly Entry[]): { aboardScu: number; steps: Step<Entry>[] } {
  const cargoes = cargoesOf(
    entries.map((entry) => (isListedDone(entry) ? { ...entry, done: false } : entry)),
  );
  const atStart = grainsAboard([...cargoes.values()]);
  let aboard = atStart;
  const steps = entries
    .filter(isListedDone)
    .sort((a, b) => a.record.turn! - b.record.turn!)
    .map((stop) => {
      aboard += makeStop(cargoes.get(stop.load)!, stop.kind, toGrains(stop.scu));
      return { stop, aboardScu: fromGrains(Math.max(0, aboard)) };
    });
  return { aboardScu: fromGrains(atStart), steps };
}

function visitsOf(steps: Step<Entry>[], start: string | null, map: HaulMap): PlannedVisit[] {
  const visits: PlannedVisit[] = [];
  let here = start;
  for (const { stop, aboardScu } of steps) {
    const { place, record, contract } = stop;
    if (place !== here || visits.length === 0) {
      const onMap = map.isKnown(place);
      const from = onMap && here !== null && here !== place && map.isKnown(here) ? here : null;
      const trip = from === null ? null : map.travel.between(from, place);
      visits.push({ name: record.locationName, trip, onMap, stops: [] });
    }
    visits[visits.length - 1]!.stops.push({ stop: record, contract, aboardScu });
    here = place;
  }
  return visits;
}

/**
 * The visits that finish the given contracts, going on from the last ticked stop. Ticking them in
 * order leaves the plan as it was, so nothing moves on screen.
 */
export function planHaul(request: HaulRequest, map: HaulMap): HaulPlan {
  const { contracts, leftOut = [], holdScu, start } = request;
  const hauled = contracts.filter(isHauled);
  const entries = [
    ...hauled.flatMap((contract) => entriesOf(contract, map)),
    ...leftOut.flatMap((contract) => asBallast(entriesOf(contract, map))),
  ];
  const past = retrace(entries);
  const first = start && map.placeOf(start);
  const been = [...(first ? [first] : []), ...past.steps.map(({ stop }) => stop.place)].reverse();
  const setting = { ...map, holdScu, start: been[0] ?? null, lastKnown: been.find(map.isKnown) };
  const order = orderStops(entries, setting);

  const steps = order.fits ? [...past.steps, ...order.steps] : past.steps;
  const visits = visitsOf(steps, first, map);
  const ahead = visits.filter(({ stops }) => !stops[0]!.stop.done);
  return {
    visits,
    shortfall: order.fits
      ? null
      : {
          exceedsBy: order.exceedsBy,
          cause: entries.find(({ load }) => load === order.load)!.contract,
        },
    aboardAtStartScu: past.aboardScu,
    peakScu: steps.reduce((peak, step) => Math.max(peak, step.aboardScu), past.aboardScu),
    gm: ahead.reduce((sum, { trip }) => sum + (trip?.gm ?? 0), 0),
    stopsLeft: entries.filter(({ done }) => !done).length,
    visitsLeft: visits.filter(({ stops }) => stops.some(({ stop }) => !stop.done)).length,
    payout: hauled.reduce((sum, { payout }) => sum + payout, 0),
    reserves: steps.some(({ stop }) => stop.estimated),
  };
}

/** The stop that was ticked last on the present haul. */
export const lastTicked = (contracts: readonly ContractWithStops[]): ContractStop | null =>
  contracts
    .flatMap(({ stops }) => stops)
    .reduce<ContractStop | null>(
      (last, stop) => ((stop.turn ?? -1) > (last?.turn ?? -1) ? stop : last),
      null,
    );
