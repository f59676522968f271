import {
  contractTitle,
  scuOf,
  stopsDone,
  totalScu,
  type BoxCount,
  type HaulPlan,
  type PlannedStop,
  type PlannedVisit,
  type ShortestHaul,
  type Shortfall,
} from '@companion/rules/hauling';
import type { ContractStatus, ContractStop, ContractWithStops } from '@companion/shared/contracts';
import { auec, compact, counted, dotted, figure, scu } from '@companion/shared/format';
import type { PillProps } from '@/lib/theme/parts';
import { distanceLabel, minutesLabel } from '@/lib/trade/wording';

export const STATUS_PILLS: Record<ContractStatus, PillProps> = {
  accepted: { label: 'Accepted', tone: 'info' },
  inProgress: { label: 'In progress', tone: 'warn' },
  done: { label: 'Done', tone: 'good' },
  abandoned: { label: 'Abandoned', tone: 'neutral' },
};

export const progressLine = ({ stops }: ContractWithStops): string =>
  `${stopsDone(stops)} of ${counted(stops.length, 'stop')} done`;

const dropsIn = (stops: readonly ContractStop[]) => stops.filter(({ kind }) => kind === 'drop');

function placesLabel(names: readonly string[]): string {
  const [first = '', ...others] = new Set(names);
  return others.length > 0 ? `${first} and ${others.length} more` : first;
}

/** Titles repeat, so rows also say what goes where. */
export function cargoLine({ stops }: ContractWithStops): string {
  const drops = dropsIn(stops);
  if (drops.length === 0) return `${scu(totalScu(stops))} to collect`;
  return `${scu(totalScu(drops))} to ${placesLabel(drops.map((drop) => drop.locationName))}`;
}

/** Boxes in the game do not show where they go, so a pickup says it. */
export function purposeLine({ stop, contract, destinations }: PlannedStop): string {
  const bound = stop.kind === 'pickup' && placesLabel(destinations.map(({ name }) => name));
  return dotted(bound && `For ${bound}`, contractTitle(contract));
}

export function stopLine(stop: ContractStop): string {
  const verb = stop.kind === 'pickup' ? 'Load' : 'Unload';
  return [verb, stop.estimated && 'about', scu(scuOf(stop)), stop.commodityName]
    .filter(Boolean)
    .join(' ');
}

const countsLabel = (counts: readonly BoxCount[]) =>
  counts
    .map(({ boxes, scuPerBox }) => `${figure(boxes)}\u00a0×\u00a0${figure(scuPerBox, 3)}`)
    .join(', ');

/** The game states SCU, so where no size was read, one-SCU boxes only stand for the amount. */
const knowsBoxes = ({ contract }: PlannedStop) =>
  contract.maxBoxScu !== null || contract.source === 'manual';

export const boxesLine = (row: PlannedStop): string =>
  knowsBoxes(row) ? countsLabel(row.boxes) : '';

/** In a fleet, a line for each hull. */
export function stowageLines(row: PlannedStop): string {
  if (row.stowed.length === 0) return boxesLine(row) && `Boxes: ${boxesLine(row)}`;
  const amount = (boxes: BoxCount[]) =>
    knowsBoxes(row) ? countsLabel(boxes) : scu(totalScu(boxes));
  return row.stowed
    .map(({ hull, boxes }) => `${hull?.name ?? 'Fits no hull'}: ${amount(boxes)}`)
    .join('\n');
}

export function legLine({ trip, unmeasured }: PlannedVisit): string {
  if (trip) return dotted(distanceLabel(trip), minutesLabel(trip.minutes));
  return unmeasured ? 'Distance unknown' : 'Start';
}

const roughGm = (gm: number) => `${figure(gm, gm < 10 ? 1 : 0)} Gm`;

export const visitsLine = ({ visits, next, gm, unmeasured }: HaulPlan): string =>
  next === visits.length
    ? 'All done'
    : dotted(
        counted(visits.length - next, 'visit'),
        gm > 0 && `${unmeasured ? 'over ' : ''}${roughGm(gm)}`,
      );

/** Always two lines, so that the visits below never move as the figures change. */
export function outlookLine(plan: HaulPlan): string {
  const { visits, next, minutes, unmeasured, payout, payoutPerHour } = plan;
  const refuels = visits.slice(next).flatMap(({ refuelling }) => refuelling?.stopIds ?? []).length;
  const time = dotted(
    minutes > 0
      ? `${unmeasured ? 'Over' : 'About'} ${minutesLabel(minutes)} to go`
      : 'No flight left',
    refuels > 0 && counted(refuels, 'refuel stop'),
  );
  const rate = payoutPerHour !== null && `about ${compact(payoutPerHour)} an hour`;
  const leftOut = unmeasured > 0 && `${counted(unmeasured, 'leg')} not counted`;
  return `${time}\n${dotted(auec(payout), rate, leftOut)}`;
}

export function savingLine({ gm }: HaulPlan, shortest: ShortestHaul | null | undefined): string {
  if (shortest === undefined) return 'Searching…';
  if (shortest === null) return gm > 0 ? 'Switch it on to search' : 'No known distance to shorten';
  if (shortest.savedGm > 0) return `${roughGm(shortest.savedGm)} less than nearest next`;
  return shortest.proven ? 'Nearest next is the shortest' : 'No shorter order was found';
}

const SHORTFALL_REASONS = {
  tooBig: 'has a load bigger than the hold.',
  aboard: 'has cargo aboard that leaves too little room.',
  leftOut: 'is off the route, but its cargo is still aboard.',
};

export const shortfallLine = ({ cause, reason }: Shortfall): string =>
  `${contractTitle(cause)} (${cargoLine(cause)}) ${SHORTFALL_REASONS[reason]}`;

export const routeNote = ({ unmeasured, aboardAtStartScu, reserves }: HaulPlan): string =>
  [
    'Load each visit from the top down: what comes off last goes in first. Time and fuel are estimates, from a full tank.',
    unmeasured > 0 &&
      `Distance and time leave out ${counted(unmeasured, 'leg')} to or from places that are not on the map.`,
    aboardAtStartScu > 0 && `The route begins with ${scu(aboardAtStartScu)} aboard.`,
    reserves &&
      'Where the game hides how a load is split, room for all of it is kept from its first pickup. Edit the contract to enter the real amounts.',
  ]
    .filter(Boolean)
    .join(' ');
