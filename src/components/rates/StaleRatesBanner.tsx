import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRateStatus } from '../../hooks/rates/useRateStatus';
import { Banner } from '../feedback/Banner';

/** Warns when a rate among `currencies` is more than 24 hours old. */
export function StaleRatesBanner({
  currencies,
}: {
  currencies: readonly string[];
}): ReactElement | null {
  const { t } = useTranslation();
  const status = useRateStatus(currencies);

  return status?.isStale ? <Banner tone="caution" message={t('money.rates.stale')} /> : null;
}
