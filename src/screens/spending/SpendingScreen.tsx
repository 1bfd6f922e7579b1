import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScopeSwitch } from '../../components/business/ScopeSwitch';
import { Skeleton, SkeletonList } from '../../components/feedback/Skeleton';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getMonth } from '../../domain/dates/day';
import type { MoneyScope } from '../../domain/spending/moneyScope';
import { createMonthPeriod } from '../../domain/spending/period';
import { useAreFiguresReady } from '../../hooks/useAreFiguresReady';
import { pullChanges } from '../../state/dataActions';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';
import { RADII } from '../../theme/metrics';
import { PeriodSheet } from './PeriodSheet';
import { SpendingContent } from './SpendingContent';
import { type Dimension, DIMENSIONS } from './useBreakdownItems';

export function SpendingScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useDeviceStore((state) => state.today);
  const isHistoryLoaded = useDataStore((state) => state.isHistoryLoaded);
  const areFiguresReady = useAreFiguresReady();
  const [period, setPeriod] = useState(createMonthPeriod(getMonth(today)));
  const [dimension, setDimension] = useState<Dimension>('category');
  const [scope, setScope] = useState<MoneyScope>('personal');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const periodButton = (
    <IconButton
      icon="options-outline"
      label={t('spending.period.change')}
      onPress={() => setIsSheetOpen(true)}
    />
  );

  return (
    <Screen
      header={<StackHeader title={t('spending.title')} actions={periodButton} />}
      onRefresh={pullChanges}
    >
      <SegmentedControl
        label={t('spending.dimension.label')}
        options={DIMENSIONS.map((value) => ({ value, label: t(`spending.dimension.${value}`) }))}
        value={dimension}
        onChange={setDimension}
      />
      <ScopeSwitch value={scope} onChange={setScope} />
      {areFiguresReady && isHistoryLoaded ? (
        <SpendingContent
          period={period}
          dimension={dimension}
          scope={scope}
          onPeriodChange={setPeriod}
          onPeriodPress={() => setIsSheetOpen(true)}
        />
      ) : (
        <>
          <Skeleton height={244} radius={RADII.lg} />
          <SkeletonList rowCount={5} />
        </>
      )}
      <PeriodSheet
        period={period}
        onChange={setPeriod}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}
