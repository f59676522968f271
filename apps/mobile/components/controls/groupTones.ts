import type { TileGroup } from '@companion/rules/controls';
import type { Tone } from '@/lib/theme/schemes';

/** Red is kept for guarded tiles. */
export const GROUP_TONES: Record<TileGroup, Tone> = {
  power: 'warn',
  flight: 'info',
  landing: 'good',
  targeting: 'warn',
  defence: 'info',
  systems: 'good',
  custom: 'good',
};
