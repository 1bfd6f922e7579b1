import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useUsage } from '../../hooks/useUsage';

export function StatementUsage(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { remainingCount, limit, resetDay } = useUsage('statements');
  if (limit === Infinity) return null;
  return (
    <Text variant="secondary" align="center">
      {t('statements.usage', { remainingCount, limit, day: format.formatDay(resetDay, 'short') })}
    </Text>
  );
}
