import type { Firestore } from 'firebase-admin/firestore';

import { isCurrencyCode } from '../../../src/domain/money/currencies';
import { FX_RATES_COLLECTION, type FxRate } from '../../../src/domain/rates/fxRate';
import type { RateSource } from './rateSource';

/** A response with fewer supported currencies is treated as a fault of the feed. */
const MIN_QUOTE_COUNT = 100;

interface RefreshRatesInput {
  firestore: Firestore;
  rateSource: RateSource;
  nowMs: number;
}

/**
 * Stores the source's rates atomically. Rejects and keeps the stored rates when the source fails or
 * is partial. A currency that the source omits, or quotes with an older time, keeps its stored rate.
 */
export async function refreshRates({
  firestore,
  rateSource,
  nowMs,
}: RefreshRatesInput): Promise<void> {
  const quotes = (await rateSource.fetchQuotes()).filter(({ code }) => isCurrencyCode(code));
  const quoteCount = new Set(quotes.map(({ code }) => code)).size;
  if (quoteCount < MIN_QUOTE_COUNT) {
    throw new Error(
      `Rate source has ${quoteCount} currencies; expected at least ${MIN_QUOTE_COUNT}`,
    );
  }

  const collection = firestore.collection(FX_RATES_COLLECTION);
  const storedRates = await collection.select('sourceTimeMs').get();
  const storedTimesMs = new Map(
    storedRates.docs.map((document) => [document.id, Number(document.get('sourceTimeMs'))]),
  );

  const batch = firestore.batch();
  for (const { code, rateUsd, ...quote } of quotes) {
    const sourceTimeMs = Math.min(quote.sourceTimeMs ?? nowMs, nowMs);
    if (sourceTimeMs < (storedTimesMs.get(code) ?? 0)) continue;
    const month = new Date(sourceTimeMs).toISOString().slice(0, 7);
    const rate: FxRate = {
      code,
      rateUsd,
      sourceTimeMs,
      fetchedAtMs: nowMs,
      monthlyRatesUsd: { [month]: rateUsd },
    };
    // A merge keeps the other months of `monthlyRatesUsd`.
    batch.set(collection.doc(code), rate, { merge: true });
  }
  await batch.commit();
}
