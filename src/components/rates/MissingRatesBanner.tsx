import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../feedback/Banner';

/** Names the `currencies` that a total leaves out. Renders nothing when there are none. */
export function MissingRatesBanner({
  currencies,
}: {
  currencies: readonly string[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (currencies.length === 0) return null;

  return (
    <Banner
      tone="caution"
      message={t('money.rates.missing', { currencies: currencies.join(', ') })}
    />
  );
}
