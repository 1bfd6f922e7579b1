import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LineChart } from '../../components/charts/LineChart';
import type { NetWorthPoint } from '../../domain/netWorth/getNetWorthHistory';
import { useFormat } from '../../hooks/useFormat';

interface NetWorthChartProps {
  points: readonly NetWorthPoint[];
  currency: string;
}

export function NetWorthChart({ points, currency }: NetWorthChartProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const formatPointDay = (index: number): string => {
    const point = points.at(index);
    return point ? format.formatRelativeDay(point.day, 'short') : '';
  };
  const formatPointAmount = (index: number): string =>
    format.formatMoney(points.at(index)?.totalMinor ?? 0, currency);

  return (
    <LineChart
      values={points.map((point) => point.totalMinor)}
      summary={t('money.netWorth.chartSummary', {
        day: formatPointDay(0),
        startAmount: formatPointAmount(0),
        endAmount: formatPointAmount(-1),
      })}
      getPointLabel={(index) => `${formatPointDay(index)} · ${formatPointAmount(index)}`}
      axisLabels={[formatPointDay(0), formatPointDay(-1)]}
    />
  );
}
