import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Divider } from '../../components/lists/Divider';
import { SPACING } from '../../theme/metrics';
import { useBalanceAfterAction } from '../projection/useBalanceAfterAction';
import { DayAgenda } from './DayAgenda';
import { DayGrid, type DaySelectionProps } from './DayGrid';
import { TimeGrid } from './TimeGrid';

/** A strip of the week, the day's all-day items, and its time grid. */
export function DayView(props: DaySelectionProps): ReactElement {
  const calendarDay = props.days.find(({ day }) => day === props.selectedDay);
  const allDayOccurrences = calendarDay?.occurrences.filter(({ content }) => content.allDay) ?? [];
  const balanceAction = useBalanceAfterAction(props.selectedDay);

  return (
    <>
      <View style={styles.gutter}>
        <DayGrid {...props} />
        {balanceAction && <Button variant="text" size="small" {...balanceAction} />}
      </View>
      {calendarDay && allDayOccurrences.length + calendarDay.invoices.length > 0 && (
        <ScrollView style={styles.allDay} contentContainerStyle={styles.gutter}>
          <DayAgenda {...calendarDay} occurrences={allDayOccurrences} />
        </ScrollView>
      )}
      <View style={styles.divider}>
        <Divider />
      </View>
      {calendarDay && <TimeGrid key={calendarDay.day} days={[calendarDay]} />}
    </>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: SPACING.gutter },
  // Two and a half rows, so that a longer list visibly scrolls.
  allDay: { flexGrow: 0, flexShrink: 0, maxHeight: 160, marginTop: SPACING.xs },
  divider: { marginTop: SPACING.sm },
});
