import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '../../components/Text';
import { DAYS_PER_WEEK } from '../../domain/calendar/calendarPeriod';
import { type Day, getMonth, type Month } from '../../domain/dates/day';
import type { CalendarDay } from '../../hooks/calendar/useCalendarDays';
import { useFormat } from '../../hooks/useFormat';
import { listWeekdays } from '../../i18n/calendarText';
import { SPACING } from '../../theme/metrics';
import { DayCell } from './DayCell';

export interface DaySelectionProps {
  /** Whole weeks. */
  days: CalendarDay[];
  selectedDay: Day;
  onSelect: (day: Day) => void;
}

interface DayGridProps extends DaySelectionProps {
  /** Days outside it are muted. */
  month?: Month;
  style?: StyleProp<ViewStyle>;
}

/** A row of weekday initials above one row per week. */
export function DayGrid({ days, selectedDay, month, style, onSelect }: DayGridProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const weeks = Array.from({ length: days.length / DAYS_PER_WEEK }, (_, index) =>
    days.slice(index * DAYS_PER_WEEK, (index + 1) * DAYS_PER_WEEK),
  );

  return (
    <View role="radiogroup" aria-label={t('calendar.editor.date')} style={[styles.grid, style]}>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {listWeekdays(format).map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {format.formatWeekday(weekday, 'narrow')}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((calendarDay, dayIndex) => (
            <DayCell
              key={dayIndex}
              calendarDay={calendarDay}
              isSelected={calendarDay.day === selectedDay}
              isMuted={month !== undefined && getMonth(calendarDay.day) !== month}
              onSelect={onSelect}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven 44-point cells fit a 320-point screen only by reaching into the gutter.
  grid: { marginHorizontal: -14 },
  week: { flexDirection: 'row' },
  weekdays: { paddingBottom: SPACING.xs },
  weekday: { flex: 1 },
});
