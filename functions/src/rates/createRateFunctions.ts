import { logger } from 'firebase-functions';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/v2/scheduler';

import type { CoreServices } from '../core/serverServices';
import type { RateServices } from './rateSource';
import { refreshRates } from './refreshRates';

export function createRateFunctions(
  services: Pick<CoreServices, 'firestore' | 'getNowMs'> & RateServices,
): {
  fxRefresh: ScheduleFunction;
} {
  const { firestore, rateSource } = services;
  return {
    fxRefresh: onSchedule('every 15 minutes', async () => {
      if (rateSource === undefined) {
        logger.warn('Exchange rates are not configured: RATE_FEED_URL is not set');
        return;
      }
      await refreshRates({ firestore, rateSource, nowMs: services.getNowMs() });
    }),
  };
}
