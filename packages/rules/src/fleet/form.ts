import { amountText, optionalAmount } from '@companion/shared/amount';
import { SHIP_FIGURES, type ShipFigures, type ShipRecord } from '@companion/shared/fleet';
import type { Hull } from '@companion/shared/market';
import { z } from 'zod';

export type ShipFormValues = Record<'nickname' | keyof ShipFigures, string>;
export type ShipEdit = Pick<ShipRecord, 'nickname' | 'corrections'>;

const count = optionalAmount({ whole: true, max: 999 });

const fields = z.object({
  nickname: z.string().trim().max(40, 'Keep it to 40 characters.'),
  cargoScu: optionalAmount({ whole: true, max: 1_000_000 }),
  maxBoxScu: optionalAmount({ whole: true, min: 1, max: 999 }),
  crewMin: count,
  crewMax: count,
  hardpoints: count,
  fuelQuantumCapacity: optionalAmount({ whole: false, max: 10_000 }),
  fuelPerGm: optionalAmount({ whole: false, min: 0.000_001, max: 100 }),
});

/** A blank figure is no correction: the ship then follows its hull. */
export const shipForm = (hull: Hull): z.ZodType<ShipEdit, ShipFormValues> =>
  fields.transform(({ nickname, ...typed }, context) => {
    const [least, most] = [typed.crewMin ?? hull.crewMin, typed.crewMax ?? hull.crewMax];
    if (least !== null && most !== null && least > most) {
      context.addIssue({
        code: 'custom',
        path: [typed.crewMax === null ? 'crewMin' : 'crewMax'],
        message: `The least crew (${least}) is more than the most (${most}).`,
      });
    }
    const given = Object.entries(typed).filter(([, value]) => value !== null);
    return { nickname, corrections: Object.fromEntries(given) };
  });

export const shipFormValues = ({ nickname, corrections }: ShipEdit): ShipFormValues => {
  const figures = SHIP_FIGURES.map((figure) => [figure, amountText(corrections[figure] ?? null)]);
  return { nickname, ...Object.fromEntries(figures) };
};
