import { lifted, type RouteFilter, type RouteOptions } from '@companion/rules/trade';
import { preferenceValue, setPreference } from '@/lib/db/preferences';
import { removeWithUndo } from '@/lib/feedback/removal';
import { routeOptionsPreference } from './preferences';

export type Switch = {
  [Name in keyof RouteOptions]: RouteOptions[Name] extends boolean ? Name : never;
}[keyof RouteOptions];

/** Each is a switch in the filter sheet, and a chip while it differs from its default. */
export const SWITCHES: Record<Switch, { label: string; hint: string; evening?: true }> = {
  emptyFirstHop: {
    label: 'Fly empty first',
    hint: 'To a better start nearby, with its time counted',
    evening: true,
  },
  loop: { label: 'End where I started', hint: 'A loop of two legs or more', evening: true },
  legalOnly: { label: 'Legal only', hint: 'No contraband' },
  sameSystem: { label: 'Same system', hint: 'No jumps' },
  fill: { label: 'Fill spare hold', hint: 'Carry several goods on one hop' },
  wholeBoxes: { label: 'Whole boxes', hint: 'Sizes that the ship and terminals take' },
  stationsOnly: { label: 'Stations only', hint: 'No landing on a planet or moon' },
  loadingServiceOnly: {
    label: 'Loading service only',
    hint: 'Terminals that load the ship for a fee',
  },
  freightElevatorOnly: { label: 'Freight elevator only', hint: 'No terminals without one' },
  reportedDemandOnly: { label: 'Reported demand only', hint: 'No buyers whose demand is unknown' },
};

export const SWITCH_NAMES = Object.keys(SWITCHES) as Switch[];

const FIELDS: Record<Exclude<RouteFilter, Switch>, { label: string }> = {
  maxMinutes: { label: 'Time limit' },
  endId: { label: 'End at' },
  maxPriceAgeHours: { label: 'Maximum price age' },
  avoidLocationIds: { label: 'Avoid places' },
  avoidCommodityIds: { label: 'Avoid goods' },
};

export const filterName = (name: RouteFilter): string => ({ ...SWITCHES, ...FIELDS })[name].label;

export const RANKINGS = [
  { value: 'profit', label: 'Profit', unit: '' },
  { value: 'likely', label: 'Likely profit', unit: ' likely' },
  { value: 'profitPerHour', label: 'Per hour', unit: ' per hour' },
] as const;

export const rankingUnit = (rankBy: RouteOptions['rankBy'] | undefined): string =>
  RANKINGS.find(({ value }) => value === rankBy)?.unit ?? '';

export const changeOptions = (change: Partial<RouteOptions>): Promise<boolean> =>
  setPreference(routeOptionsPreference, { ...preferenceValue(routeOptionsPreference), ...change });

/** A change that takes something away. Its Undo leaves the other options alone. */
export const removeOptions = (
  message: string,
  without: (options: RouteOptions) => Partial<RouteOptions>,
) =>
  removeWithUndo(message, async () => {
    const before = preferenceValue(routeOptionsPreference);
    const after: Record<string, unknown> = { ...before, ...without(before) };
    const lost = Object.entries(before).filter(([name, value]) => value !== after[name]);
    return (await changeOptions(after)) && (() => changeOptions(Object.fromEntries(lost)));
  });

export const switchOff = (filters: readonly RouteFilter[]): Promise<boolean> =>
  removeOptions(`${filters.map(filterName).join(' and ')} switched off`, (options) =>
    lifted(options, filters),
  );
