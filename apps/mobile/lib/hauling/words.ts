import { contractTitle, scuOf, stopsDone, totalScu, type HaulPlan } from '@companion/rules/hauling';
import type { ContractStatus, ContractStop, ContractWithStops } from '@companion/shared/contracts';
import { auec, counted, figure, scu } from '@companion/shared/format';
import type { PillProps } from '@/lib/theme/parts';

export const STATUS_PILLS: Record<ContractStatus, PillProps> = {
  accepted: { label: 'Accepted', tone: 'info' },
  inProgress: { label: 'In progress', tone: 'warn' },
  done: { label: 'Done', tone: 'good' },
  abandoned: { label: 'Abandoned', tone: 'neutral' },
};

export const progressLine = ({ stops }: ContractWithStops): string =>
  `${stopsDone(stops)} of ${counted(stops.length, 'stop')} done`;

const dropsIn = (stops: readonly ContractStop[]) => stops.filter(({ kind }) => kind === 'drop');

function destinations(drops: readonly ContractStop[]): string {
  const [first = '', ...others] = new Set(drops.map(({ locationName }) => locationName));
  return others.length > 0 ? `${first} and ${others.length} more` : first;
}

/** Titles repeat, so rows also say what goes where. */
export function cargoLine({ stops }: ContractWithStops): string {
  const drops = dropsIn(stops);
  if (drops.length === 0) return `${scu(totalScu(stops))} to collect`;
  return `${scu(totalScu(drops))} to ${destinations(drops)}`;
}

/** Boxes in the game do not show where they go, so a pickup says it. */
export function purposeLine(stop: ContractStop, contract: ContractWithStops): string {
  const drops = dropsIn(contract.stops).filter(({ load }) => load === stop.load);
  const bound = stop.kind === 'pickup' && drops.length > 0 ? `For ${destinations(drops)} · ` : '';
  return bound + contractTitle(contract);
}

export function stopLine(stop: ContractStop): string {
  const verb = stop.kind === 'pickup' ? 'Load' : 'Unload';
  const boxes = stop.scuPerBox === 1 ? '' : `(${stop.boxes} × ${figure(stop.scuPerBox, 3)})`;
  return [verb, stop.estimated && 'about', scu(scuOf(stop)), stop.commodityName, boxes]
    .filter(Boolean)
    .join(' ');
}

export const routeNote = ({ payout, aboardAtStartScu, reserves }: HaulPlan): string =>
  [
    `These contracts pay ${auec(payout)}.`,
    aboardAtStartScu > 0 && `The route begins with ${scu(aboardAtStartScu)} aboard.`,
    reserves &&
      'Where the game hides how a load is split, room for all of it is kept from its first pickup. Edit the contract to enter the real amounts.',
  ]
    .filter(Boolean)
    .join(' ');

const FIELD_NAMES: Record<string, string> = {
  title: 'the title',
  payout: 'the payout',
  commodityName: 'the commodity',
  locationName: 'the location',
  boxes: 'the boxes',
  scuPerBox: 'the SCU per box',
};

/** Says what keeps Confirm disabled, since the field itself may be off screen. */
export function problemLine({ path, message }: { path: PropertyKey[]; message: string }): string {
  const field = FIELD_NAMES[String(path[path.length - 1])];
  if (!field) return message;
  const [load, stop] = path.filter((part) => typeof part === 'number').map((index) => index + 1);
  return `To confirm, check ${field}${load ? ` of load ${load}` : ''}${stop ? `, stop ${stop}` : ''}.`;
}
