import { z } from 'zod';

import { currencySchema } from '../validation/fields';

export const FX_RATES_COLLECTION = 'fxRates';

const rateUsdSchema = z.number().positive();

/** The document `fxRates/{code}`. Only the server writes it. */
export const fxRateSchema = z.object({
  code: currencySchema,
  /** The USD value of one major unit. */
  rateUsd: rateUsdSchema,
  /** When the source published the rate. Users see this as "rates as of". */
  sourceTimeMs: z.number(),
  fetchedAtMs: z.number(),
  /** The last rate seen in each UTC month (`YYYY-MM`): the closing rate once the month is over. */
  monthlyRatesUsd: z.record(z.string(), rateUsdSchema),
});

export type FxRate = z.infer<typeof fxRateSchema>;

/** An immutable set of rates by currency code. */
export type RateTable = Readonly<Record<string, FxRate>>;
