import { z } from 'zod';

import { toMinorUnits } from '../toMinorUnits';

export const BRAZIL_CURRENCY = 'BRL';

/** `{ amount: "1000.0400", currency: "BRL" }` as minor units. */
export const brazilAmountSchema = z
  .object({
    amount: z.string().regex(/^-?\d{1,11}(\.\d{1,4})?$/),
    currency: z.literal(BRAZIL_CURRENCY),
  })
  .transform(({ amount }) => toMinorUnits(Number(amount), BRAZIL_CURRENCY));
