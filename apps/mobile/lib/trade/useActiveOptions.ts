import { DEFAULT_ROUTE_OPTIONS, type RouteOptions } from '@companion/rules/trade';
import { usePreference } from '@/lib/db/preferences';
import { useAtlas, useCommodities } from '@/lib/market/hooks';
import { removeOptions, SWITCH_NAMES, SWITCHES } from './filters';
import { routeOptionsPreference } from './preferences';
import { minutesLabel, spanLabel } from './wording';

export interface ActiveOption {
  label: string;
  avoids: boolean;
  remove: () => unknown;
}

const option = (label: string, without: Partial<RouteOptions>, avoids = false): ActiveOption => ({
  label,
  avoids,
  remove: () => removeOptions(`“${label}” removed`, () => without),
});

/** Every option that differs from its default, apart from the ranking. */
export function useActiveOptions(): ActiveOption[] {
  const [options] = usePreference(routeOptionsPreference);
  const names = { avoidLocationIds: useAtlas(), avoidCommodityIds: useCommodities() };
  const { maxMinutes, endId, maxPriceAgeHours: age } = options;
  const avoided = (list: keyof typeof names) =>
    options[list].map((id) =>
      option(
        `Avoid ${names[list]?.name(id) ?? ''}`,
        { [list]: options[list].filter((other) => other !== id) },
        true,
      ),
    );
  return [
    ...SWITCH_NAMES.filter((name) => options[name] !== DEFAULT_ROUTE_OPTIONS[name]).map((name) =>
      option(SWITCHES[name].label + (options[name] ? '' : ' off'), { [name]: !options[name] }),
    ),
    maxMinutes !== null && option(`Within ${minutesLabel(maxMinutes)}`, { maxMinutes: null }),
    endId !== null &&
      option(`End at ${names.avoidLocationIds?.name(endId) ?? ''}`, { endId: null }),
    age !== null && option(`Prices up to ${spanLabel(age)}`, { maxPriceAgeHours: null }),
    ...avoided('avoidLocationIds'),
    ...avoided('avoidCommodityIds'),
  ].filter((each) => each !== false);
}
