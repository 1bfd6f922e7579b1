import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LineChart } from '../../components/charts/LineChart';
import { Skeleton } from '../../components/feedback/Skeleton';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { Account } from '../../domain/accounts/account';
import { getBalanceHistory } from '../../domain/accounts/balanceHistory';
import { getYear, type Day } from '../../domain/dates/day';
import { useLedger } from '../../hooks/accounts/useLedger';
import { useFormat } from '../../hooks/useFormat';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';

const PERIODS = ['month', 'quarter', 'year', 'all'] as const;
const DAY_COUNTS = { month: 30, quarter: 91, year: 365, all: Infinity };
const CHART_HEIGHT = 150;

/** Renders nothing until the account has two days of history. */
export function BalanceHistoryChart({ account }: { account: Account }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const ledger = useLedger();
  const today = useDeviceStore((state) => state.today);
  const isHistoryLoaded = useDataStore((state) => state.isHistoryLoaded);
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('quarter');
  const points = useMemo(
    () => getBalanceHistory(account, ledger, today, DAY_COUNTS[period]),
    [account, ledger, today, period],
  );

  const [firstPoint] = points;
  if (!firstPoint || points.length < 2) return null;
  if (!isHistoryLoaded) return <Skeleton height={CHART_HEIGHT} />;

  const formatDay = (day: Day): string =>
    format.formatDay(day, getYear(day) === getYear(today) ? 'short' : 'withYear');
  const formatBalance = (index: number): string =>
    format.formatMoney(points.at(index)?.balanceMinor ?? 0, account.currency);

  return (
    <>
      <LineChart
        values={points.map((point) => point.balanceMinor)}
        height={CHART_HEIGHT}
        summary={t('accounts.detail.chartSummary', {
          first: formatBalance(0),
          day: formatDay(firstPoint.day),
          last: formatBalance(-1),
        })}
        getPointLabel={(index) =>
          `${formatDay(points[index]?.day ?? today)} · ${formatBalance(index)}`
        }
        axisLabels={[formatDay(firstPoint.day), t('common.today')]}
      />
      <SegmentedControl
        label={t('accounts.detail.period')}
        options={PERIODS.map((value) => ({ value, label: t(`accounts.detail.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
    </>
  );
}
