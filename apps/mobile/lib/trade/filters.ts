import { DEFAULT_ROUTE_OPTIONS, type RouteFilter, type RouteOptions } from '@companion/rules/trade';
import { preferenceValue, setPreference } from '@/lib/db/preferences';
import { routeOptionsPreference } from './preferences';

export const SWITCHES = {
  fill: { label: 'Fill spare hold', hint: 'Carry several goods on one hop' },
  loop: { label: 'End where I started', hint: 'A loop of two legs or more' },
  wholeBoxes: {
    label: 'Whole boxes',
    hint: 'Sizes that the ship and terminals take',
  },
  legalOnly: { label: 'Legal only', hint: 'No contraband' },
  sameSystem: { label: 'Same system', hint: 'No jumps' },
  stationsOnly: { label: 'Stations only', hint: 'No landing on a planet or moon' },
  reportedDemandOnly: { label: 'Reported demand only', hint: 'No buyers whose demand is unknown' },
} satisfies Partial<Record<keyof RouteOptions, { label: string; hint: string }>>;

export type Switch = keyof typeof SWITCHES;
export const SWITCH_NAMES = Object.keys(SWITCHES) as Switch[];

export const PRICE_AGE_HOURS = [6, 24, 72, 168];

export const spanLabel = (hours: number): string => (hours < 48 ? `${hours} h` : `${hours / 24} d`);

export const FILTER_NAMES: Record<RouteFilter, string> = {
  loop: SWITCHES.loop.label,
  wholeBoxes: SWITCHES.wholeBoxes.label,
  legalOnly: SWITCHES.legalOnly.label,
  sameSystem: SWITCHES.sameSystem.label,
  stationsOnly: SWITCHES.stationsOnly.label,
  reportedDemandOnly: SWITCHES.reportedDemandOnly.label,
  maxPriceAgeHours: 'Maximum price age',
  avoidLocationIds: 'Avoid places',
  avoidCommodityIds: 'Avoid goods',
};

export const changeOptions = (change: Partial<RouteOptions>): Promise<boolean> =>
  setPreference(routeOptionsPreference, { ...preferenceValue(routeOptionsPreference), ...change });

export const switchOff = (filters: readonly RouteFilter[]): Promise<boolean> =>
  changeOptions(Object.fromEntries(filters.map((name) => [name, DEFAULT_ROUTE_OPTIONS[name]])));

export interface ActiveOption {
  key: string;
  label: string;
  /** The change that takes it away. */
  without: Partial<RouteOptions>;
  avoids?: boolean;
}

export type AvoidList = 'avoidLocationIds' | 'avoidCommodityIds';

const avoided = (
  options: RouteOptions,
  list: AvoidList,
  nameOf: (id: string) => string,
): ActiveOption[] =>
  options[list].map((id) => ({
    key: `${list} ${id}`,
    label: `Avoid ${nameOf(id)}`,
    avoids: true,
    without: { [list]: options[list].filter((other) => other !== id) },
  }));

/** Every option that is set, apart from the ranking, which has a chip of its own. */
export function activeOptions(
  options: RouteOptions,
  names: Record<AvoidList, (id: string) => string>,
): ActiveOption[] {
  const age = options.maxPriceAgeHours;
  return [
    ...SWITCH_NAMES.filter((name) => options[name]).map((name) => ({
      key: name,
      label: SWITCHES[name].label,
      without: { [name]: false },
    })),
    ...(age === null
      ? []
      : [
          {
            key: 'age',
            label: `Prices up to ${spanLabel(age)}`,
            without: { maxPriceAgeHours: null },
          },
        ]),
    ...avoided(options, 'avoidLocationIds', names.avoidLocationIds),
    ...avoided(options, 'avoidCommodityIds', names.avoidCommodityIds),
  ];
}
