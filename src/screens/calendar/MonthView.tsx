import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useContentPadding } from '../../components/layout/Screen';
import { useRefreshControl } from '../../components/layout/useRefreshControl';
import { Section } from '../../components/lists/Section';
import { getMonth } from '../../domain/dates/day';
import { useFormat } from '../../hooks/useFormat';
import { pullChanges } from '../../state/dataActions';
import { SPACING } from '../../theme/metrics';
import { DayShortfalls } from '../projection/DayShortfalls';
import { MonthTotalsCard } from '../projection/MonthTotalsCard';
import { useBalanceAfterAction } from '../projection/useBalanceAfterAction';
import { DayAgenda } from './DayAgenda';
import { DayGrid, type DaySelectionProps } from './DayGrid';
import { KindLegend } from './KindLegend';

export function MonthView(props: DaySelectionProps): ReactElement {
  const format = useFormat();
  const paddingStyle = useContentPadding();
  const refreshControl = useRefreshControl(pullChanges);
  const { days, selectedDay } = props;
  const calendarDay = days.find(({ day }) => day === selectedDay);
  const balanceAction = useBalanceAfterAction(selectedDay);

  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, paddingStyle]}
    >
      <DayGrid {...props} month={getMonth(selectedDay)} />
      <Section
        title={format.capitalize(format.formatDay(selectedDay, 'long'))}
        action={balanceAction}
      >
        <DayShortfalls day={selectedDay} />
        {calendarDay && <DayAgenda {...calendarDay} />}
        <KindLegend />
      </Section>
      <MonthTotalsCard month={getMonth(selectedDay)} days={days} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.xs } });
