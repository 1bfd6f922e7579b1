import type { RateSource } from '../../functions/src/rates/rateSource';
import fixedRatesUsd from './fixedRatesUsd.json';

/** Approximate rates for every currency. They have no source time, so each refresh renews them. */
export const fixedRateSource: RateSource = {
  fetchQuotes: async () =>
    Object.entries(fixedRatesUsd).map(([code, rateUsd]) => ({ code, rateUsd })),
};
