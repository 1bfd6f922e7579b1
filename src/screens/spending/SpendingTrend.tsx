import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '../../components/charts/BarChart';
import { getCashFlow } from '../../domain/spending/getCashFlow';
import { listTrendPeriods, type Period } from '../../domain/spending/period';
import type { SpendingSource } from '../../domain/spending/spendingSource';
import { useFormat } from '../../hooks/useFormat';
import { formatPeriod, formatPeriodTick } from './formatPeriod';

interface SpendingTrendProps {
  source: SpendingSource;
  period: Period;
  onPeriodChange: (period: Period) => void;
}

const BAR_COUNT = 6;

export function SpendingTrend({
  source,
  period,
  onPeriodChange,
}: SpendingTrendProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const bars = useMemo(
    () =>
      listTrendPeriods(period, source.today, BAR_COUNT).map((barPeriod) => {
        const { spentMinor } = getCashFlow(source, barPeriod);
        const amountText = format.formatMoney(spentMinor, source.converter.currency);
        return {
          period: barPeriod,
          value: spentMinor,
          label: formatPeriodTick(barPeriod, format),
          summary: `${formatPeriod(barPeriod, format)}, ${amountText}`,
        };
      }),
    [source, period, format],
  );

  return (
    <BarChart
      label={t('spending.trend')}
      bars={bars}
      selectedIndex={bars.findIndex((bar) => bar.period.start === period.start)}
      onSelect={(index) => onPeriodChange(bars[index]?.period ?? period)}
    />
  );
}
