import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRateStatus } from '../../hooks/rates/useRateStatus';
import { useFormat } from '../../hooks/useFormat';
import { useDeviceStore } from '../../state/deviceStore';
import { Badge } from '../Badge';

/** States when the rates among `currencies` were published. Renders nothing if none is involved. */
export function RateBadge({ currencies }: { currencies: readonly string[] }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const status = useRateStatus(currencies);
  const isOnline = useDeviceStore((state) => state.isOnline);
  if (status === null) return null;

  const time = format.formatInstant(status.sourceTimeMs);
  return (
    <Badge
      label={t(isOnline ? 'money.rates.asOf' : 'money.rates.offlineAsOf', { time })}
      color={isOnline && !status.isStale ? 'grey' : 'caution'}
      icon={status.isStale ? 'warning-outline' : undefined}
    />
  );
}
