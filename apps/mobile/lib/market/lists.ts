import type { ListName } from '@companion/market/market-data';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

export type Source = 'live' | 'sample';

/** How long the provider itself keeps each list, so asking sooner would bring nothing new. */
export const FRESH_FOR: Record<ListName, number> = {
  prices: 30 * millisecondsInMinute,
  hulls: 12 * millisecondsInHour,
  locations: 12 * millisecondsInHour,
  shopStock: 12 * millisecondsInHour,
  travel: 24 * millisecondsInHour,
};

export const LIST_NAMES = Object.keys(FRESH_FOR) as ListName[];

export const LIVE_LISTS = ['market', 'live'] as const;

export const listKey = (source: Source, name: ListName) => ['market', source, name] as const;
