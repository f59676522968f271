import type { BoxPlan, LoadLimit } from '@companion/rules/trade';
import type { Trip } from '@companion/rules/travel';
import { auec, counted, dotted, figure, scu } from '@companion/shared/format';
import { filterName } from './filters';
import type { Found } from './search';

/** A price per SCU. Cheap goods and averaged purchases have fractions. */
export const priceLabel = (price: number): string => figure(price, 2);

export const LIMIT_LABELS: Record<LoadLimit, string> = {
  hold: 'Limited by hold',
  stock: 'Limited by stock',
  demand: 'Limited by demand',
  cash: 'Limited by cash',
};

export const boxesLabel = ({ boxes }: Pick<BoxPlan, 'boxes'>): string | null =>
  boxes.length === 0
    ? null
    : `boxes ${boxes.map(({ count, sizeScu }) => `${count}×${sizeScu}`).join(' + ')}`;

export function boxWarning({ looseScu, usableSizes }: BoxPlan): string | null {
  if (looseScu <= 0) return null;
  if (usableSizes.length === 0) return 'No box size suits both terminals and the ship';
  return `${scu(looseScu)} cannot be made from boxes of ${usableSizes.join(', ')}`;
}

export function minutesLabel(minutes: number): string {
  const whole = Math.max(1, Math.round(minutes));
  const [hours, rest] = [Math.floor(whole / 60), whole % 60];
  return [hours && `${hours} h`, rest && `${rest} min`].filter(Boolean).join(' ');
}

export const spanLabel = (hours: number): string => (hours < 48 ? `${hours} h` : `${hours / 24} d`);

export const distanceLabel = ({
  gm,
  jumps,
  guessed,
}: Pick<Trip, 'gm' | 'jumps' | 'guessed'>): string =>
  dotted(
    `${guessed ? 'roughly ' : ''}${figure(gm, gm < 10 ? 2 : 0)} Gm`,
    jumps > 0 && counted(jumps, 'jump'),
  );

/** Why a search found nothing. */
export function noRoutesWording({ reason, query, market }: Found) {
  const start = query.startId === null ? 'The market' : market.atlas.name(query.startId);
  switch (reason?.kind) {
    case 'noHold':
      return { title: 'No free cargo space', message: 'A route needs at least 1 SCU of hold.' };
    case 'noTerminal':
      return { title: 'No prices here', message: `${start} has no commodity prices.` };
    case 'loadingDock':
      return {
        title: 'This ship needs a loading dock',
        message: 'No profitable route from here has one at both ends.',
      };
    case 'ledger':
      return {
        title: 'This run has used up these trades',
        message: 'It already took the reported stock or filled the demand.',
      };
    case 'budget':
      return {
        title: 'The budget is too small',
        message: `The smallest load costs ${auec(Math.ceil(reason.needed))}.`,
      };
    case 'filters': {
      const names = reason.filters.map((filter) => `“${filterName(filter)}”`).join(' and ');
      const shortLoop = reason.filters.includes('loop') && query.maxLegs < 2;
      return {
        title: `${names} ${reason.filters.length > 1 ? 'hide' : 'hides'} every route`,
        message: shortLoop ? 'A loop needs at least 2 legs.' : undefined,
      };
    }
    default:
      return { title: 'Nothing to buy here', message: `${start} sells nothing at a profit.` };
  }
}
