import { z } from 'zod';
import { optionalAmount } from './amount';

export const sightingForm = z
  .object({
    price: optionalAmount({ whole: false, cents: true, min: 0.01, max: 1e9 }),
    scu: optionalAmount({ whole: false, cents: true, max: 1e6 }),
  })
  .refine(({ price, scu }) => price !== null || scu !== null, {
    path: ['price'],
    message: 'Enter a price, an amount or both.',
  });
