import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useContentPadding } from '../../components/layout/Screen';
import { useRefreshControl } from '../../components/layout/useRefreshControl';
import { Section } from '../../components/lists/Section';
import { getMonth } from '../../domain/dates/day';
import { useFormat } from '../../hooks/useFormat';
import { pullChanges } from '../../state/dataActions';
import { SPACING } from '../../theme/metrics';
import { DayAgenda } from './DayAgenda';
import { DayGrid, type DaySelectionProps } from './DayGrid';
import { KindLegend } from './KindLegend';

export function MonthView(props: DaySelectionProps): ReactElement {
  const format = useFormat();
  const paddingStyle = useContentPadding();
  const refreshControl = useRefreshControl(pullChanges);
  const { days, selectedDay } = props;
  const calendarDay = days.find(({ day }) => day === selectedDay);

  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, paddingStyle]}
    >
      <DayGrid {...props} month={getMonth(selectedDay)} />
      <Section title={format.capitalize(format.formatDay(selectedDay, 'long'))}>
        {calendarDay && <DayAgenda {...calendarDay} />}
        <KindLegend />
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.xs } });
