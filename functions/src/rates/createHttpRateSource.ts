import { fetchJson } from '../core/fetchJson';
import { parseRateFeed } from './parseRateFeed';
import type { RateSource } from './rateSource';

/** Reads the JSON feed at `feedUrl`, which includes the operator's key if the feed needs one. */
export function createHttpRateSource(feedUrl: string): RateSource {
  return { fetchQuotes: async () => parseRateFeed(await fetchJson({ url: feedUrl })) };
}
