import { type ReactElement, useRef } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useContentPadding } from '../../components/layout/Screen';
import { Text } from '../../components/Text';
import { getMinuteOfDay, MINUTES_PER_HOUR } from '../../domain/calendar/dayOrTime';
import { layOutDay } from '../../domain/calendar/layOutDay';
import { getLocalDateTime } from '../../domain/dates/timeZone';
import type { CalendarDay } from '../../hooks/calendar/useCalendarDays';
import { useFormat } from '../../hooks/useFormat';
import { useDeviceStore } from '../../state/deviceStore';
import { SPACING } from '../../theme/metrics';
import { HourSlots } from './HourSlots';
import { NowLine } from './NowLine';
import { TimeBlockCard } from './TimeBlockCard';
import { HOUR_HEIGHT, HOUR_LABEL_WIDTH, HOURS, MIN_BLOCK_MINUTES } from './timeGridMetrics';

interface TimeGridProps {
  /** One column each. */
  days: CalendarDay[];
  contentStyle?: StyleProp<ViewStyle>;
}

const DEFAULT_FOCUS_MINUTE = 9 * MINUTES_PER_HOUR;

/** Opens scrolled to the current time when it shows today, or else to the earliest item. */
export function TimeGrid({ days, contentStyle }: TimeGridProps): ReactElement {
  const format = useFormat();
  const paddingStyle = useContentPadding();
  const scrollRef = useRef<ScrollView>(null);
  const today = useDeviceStore((state) => state.today);
  const isCompact = days.length > 1;
  const columns = days.map(({ day, occurrences }) => ({
    day,
    blocks: layOutDay(occurrences, day, MIN_BLOCK_MINUTES),
  }));

  function getFocusMinute(): number {
    const { nowMs, timeZone } = useDeviceStore.getState();
    if (days.some(({ day }) => day === today)) {
      return getMinuteOfDay(getLocalDateTime(nowMs, timeZone));
    }
    const startMinutes = columns.flatMap(({ blocks }) => blocks[0]?.startMinute ?? []);
    return startMinutes.length > 0 ? Math.min(...startMinutes) : DEFAULT_FOCUS_MINUTE;
  }

  function scrollToFocus(): void {
    const hour = Math.max(0, Math.floor(getFocusMinute() / MINUTES_PER_HOUR) - 1);
    scrollRef.current?.scrollTo({ y: hour * HOUR_HEIGHT, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      showsVerticalScrollIndicator={false}
      onContentSizeChange={scrollToFocus}
      contentContainerStyle={[styles.content, paddingStyle, contentStyle]}
    >
      <View aria-hidden style={styles.labels}>
        {HOURS.map((hour) => (
          <Text key={hour} variant="caption" maxFontSizeMultiplier={1.2} style={styles.label}>
            {format.formatHour(hour)}
          </Text>
        ))}
      </View>
      {columns.map(({ day, blocks }) => (
        <View key={day} style={styles.column}>
          <HourSlots day={day} isCompact={isCompact} />
          {blocks.map((block) => (
            <TimeBlockCard key={block.occurrence.key} block={block} isCompact={isCompact} />
          ))}
          {day === today && <NowLine />}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', paddingTop: SPACING.lg },
  labels: { width: HOUR_LABEL_WIDTH, marginTop: -SPACING.sm },
  label: { height: HOUR_HEIGHT },
  column: { flex: 1 },
});
