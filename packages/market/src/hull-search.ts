import type { Hull } from '@companion/shared/market';
import type { SearchText } from '@companion/shared/search';
import { sortedByName } from '@companion/shared/names';

const initialsOf = (maker: string) => maker.match(/\b[A-Z]/g)?.join('') ?? '';

/** What players call these hulls. */
const SLANG = [
  ['Constellation', 'connie'],
  ['Mercury Star Runner', 'msr'],
  ['Merchantman', 'bmm'],
  ['Cutlass', 'cutty'],
] as const;

/** A hull is found by name, maker ("crusader", "rsi") or slang. */
export function hullText({ name, maker }: Hull): SearchText {
  const slang = SLANG.find(([family]) => name.includes(family))?.[1] ?? '';
  return { name, also: `${maker} ${initialsOf(maker)} ${slang}` };
}

const rank = (hull: Hull) => (hull.concept ? 2 : Number(hull.category !== 'ship'));

/** By name, with the ships that can be flown first. */
export const sortedHulls = (hulls: readonly Hull[]): Hull[] =>
  sortedByName(hulls, (hull) => `${rank(hull)}${hull.name}`);
