import { z } from 'zod';

import type { RateQuote } from './rateSource';

/** One feed entry. Every supported feed quotes units of `code` per one unit of its base. */
interface FeedEntry {
  code: string;
  unitsPerBase: unknown;
  sourceTimeMs?: number;
}

interface Feed {
  base: string;
  entries: FeedEntry[];
}

const unitsByCodeSchema = z.record(z.string(), z.unknown());
const secondsToMsSchema = z.number().transform((seconds) => seconds * 1000);
const dateToMsSchema = z.iso.date().transform(Date.parse);

function createFeed(
  base: string,
  unitsByCode: Record<string, unknown>,
  sourceTimeMs?: number,
): Feed {
  const entries = Object.entries(unitsByCode).map(([code, unitsPerBase]) => ({
    code: code.toUpperCase(),
    unitsPerBase,
    sourceTimeMs,
  }));
  return { base: base.toUpperCase(), entries };
}

/** Open Exchange Rates, Fixer and Frankfurter v1. */
const baseAndRatesSchema = z
  .object({
    base: z.string(),
    rates: unitsByCodeSchema,
    timestamp: secondsToMsSchema.optional(),
    date: dateToMsSchema.optional(),
  })
  .transform((body) => createFeed(body.base, body.rates, body.timestamp ?? body.date));

/** ExchangeRate-API: `rates` without a key, `conversion_rates` with one. */
const baseCodeSchema = z
  .object({
    base_code: z.string(),
    time_last_update_unix: secondsToMsSchema,
    rates: unitsByCodeSchema.optional(),
    conversion_rates: unitsByCodeSchema.optional(),
  })
  .transform((body) =>
    createFeed(
      body.base_code,
      body.rates ?? body.conversion_rates ?? {},
      body.time_last_update_unix,
    ),
  );

/** fawazahmed0/exchange-api, `usd.json`. */
const lowerCaseUsdSchema = z
  .object({ date: dateToMsSchema, usd: unitsByCodeSchema })
  .transform((body) => createFeed('USD', body.usd, body.date));

/** Frankfurter v2 with `base=USD`: one dated row for each currency. */
const rowsSchema = z
  .array(
    z.object({
      date: dateToMsSchema,
      base: z.literal('USD'),
      quote: z.string(),
      rate: z.unknown(),
    }),
  )
  .transform((rows): Feed => ({
    base: 'USD',
    entries: rows.map((row) => ({
      code: row.quote,
      unitsPerBase: row.rate,
      sourceTimeMs: row.date,
    })),
  }));

const feedSchema = z.union([baseAndRatesSchema, baseCodeSchema, lowerCaseUsdSchema, rowsSchema]);
const unitsSchema = z.number().positive();

/**
 * Converts a feed's `body` to USD per unit, skipping entries that are not positive numbers.
 * Throws when `body` has no supported shape or no USD rate.
 */
export function parseRateFeed(body: unknown): RateQuote[] {
  const feed = feedSchema.safeParse(body).data;
  if (feed === undefined) throw new Error('Rate feed body has no supported shape');

  const quotedEntries = feed.entries.filter(({ code }) => code !== feed.base);
  const baseTimeMs = Math.max(0, ...feed.entries.map((entry) => entry.sourceTimeMs ?? 0));
  const baseEntry = { code: feed.base, unitsPerBase: 1, sourceTimeMs: baseTimeMs || undefined };
  const entries = [baseEntry, ...quotedEntries];

  const usdPerBase = unitsSchema.safeParse(
    entries.find(({ code }) => code === 'USD')?.unitsPerBase,
  ).data;
  if (usdPerBase === undefined) throw new Error(`Rate feed with base ${feed.base} has no USD rate`);

  return entries.flatMap(({ code, unitsPerBase, sourceTimeMs }) => {
    const units = unitsSchema.safeParse(unitsPerBase).data;
    if (units === undefined) return [];
    // 15 significant digits drop the binary noise of the division: 1.1 / 5.5 is 0.2.
    return [{ code, rateUsd: Number((usdPerBase / units).toPrecision(15)), sourceTimeMs }];
  });
}
