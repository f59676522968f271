import type { Hull } from '@companion/shared/market';
import { searchOver } from '@companion/shared/search';
import { sortedByName } from './atlas';

const initialsOf = (maker: string) => maker.match(/\b[A-Z]/g)?.join('') ?? '';

/** What players call these hulls. */
const SLANG = [
  ['Constellation', 'connie'],
  ['Mercury Star Runner', 'msr'],
  ['Merchantman', 'bmm'],
  ['Cutlass', 'cutty'],
] as const;

/** Finds hulls by name, maker ("crusader", "rsi") or nickname. Flyable ships come first. */
export function hullSearch(hulls: readonly Hull[]) {
  const rank = (hull: Hull) => (hull.concept ? 2 : Number(hull.category !== 'ship'));
  return searchOver(
    sortedByName(hulls, (hull) => `${rank(hull)}${hull.name}`),
    ({ name, maker }) => {
      const slang = SLANG.find(([family]) => name.includes(family))?.[1] ?? '';
      return { name, also: `${maker} ${initialsOf(maker)} ${slang}` };
    },
  );
}
