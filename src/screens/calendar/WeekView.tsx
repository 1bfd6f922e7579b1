import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '../../components/lists/Divider';
import type { Day } from '../../domain/dates/day';
import { SPACING } from '../../theme/metrics';
import { AllDayCell } from './AllDayCell';
import { DayGrid, type DaySelectionProps } from './DayGrid';
import { TimeGrid } from './TimeGrid';
import { HOUR_LABEL_WIDTH } from './timeGridMetrics';

interface WeekViewProps extends DaySelectionProps {
  /** Shows `day` in the day view. */
  onOpenDay: (day: Day) => void;
}

/** Seven columns of all-day items above a time grid. A press on the selected day opens it. */
export function WeekView({ days, selectedDay, onSelect, onOpenDay }: WeekViewProps): ReactElement {
  const allDayCells = days.map(({ day, occurrences }) => ({
    day,
    occurrences: occurrences.filter(({ content }) => content.allDay),
  }));

  return (
    <>
      <View style={styles.header}>
        <DayGrid
          days={days}
          selectedDay={selectedDay}
          onSelect={(day) => (day === selectedDay ? onOpenDay(day) : onSelect(day))}
          style={styles.strip}
        />
        {allDayCells.some(({ occurrences }) => occurrences.length > 0) && (
          <View style={styles.allDay}>
            {allDayCells.map((cell) => (
              <AllDayCell key={cell.day} {...cell} onOpenDay={onOpenDay} />
            ))}
          </View>
        )}
      </View>
      <Divider />
      <TimeGrid key={days[0]?.day} days={days} contentStyle={styles.grid} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.xs,
    paddingLeft: SPACING.xs + HOUR_LABEL_WIDTH,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  strip: { marginHorizontal: 0 },
  allDay: { flexDirection: 'row' },
  grid: { paddingHorizontal: SPACING.xs },
});
