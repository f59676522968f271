import type { Rarity } from '@companion/rules/shop';
import { counted, dotted, figure } from '@companion/shared/format';
import type { ShopItem } from '@companion/shared/market';
import type { Tone } from '@/lib/theme/schemes';

export const itemSummary = ({ category, size, maker }: ShopItem): string =>
  dotted(category, size !== null && `Size ${size}`, maker);

export const stockSummary = ({ index, stocking, known }: Rarity): string =>
  index === null ? 'Stock unknown' : `${figure(stocking)} of ${counted(known, 'terminal')}`;

export const rarityFigure = ({ index }: Rarity): string => String(index ?? 'unknown');

const RARE_FROM = 95;

export function rarityTone({ index }: Rarity): Tone {
  if (index === null || index < RARE_FROM) return 'neutral';
  return index === 100 ? 'bad' : 'warn';
}
