import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useContentPadding } from '../../components/layout/Screen';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  addMinutes,
  getMinuteOfDay,
  getTimePart,
  MINUTES_PER_HOUR,
} from '../../domain/calendar/dayOrTime';
import { layOutDay } from '../../domain/calendar/layOutDay';
import { getLocalDateTime } from '../../domain/dates/timeZone';
import type { CalendarDay } from '../../hooks/calendar/useCalendarDays';
import { useFormat } from '../../hooks/useFormat';
import { useDeviceStore } from '../../state/deviceStore';
import { RADII, SPACING } from '../../theme/metrics';
import { createStyles } from '../../theme/theme';
import { TimeBlockCard } from './TimeBlockCard';
import { getMinuteOffset, HOUR_HEIGHT, MIN_BLOCK_MINUTES } from './timeGridMetrics';
import { useAddItem } from './useAddItem';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const DEFAULT_FOCUS_MINUTE = 9 * MINUTES_PER_HOUR;
const LABEL_WIDTH = 52;
const NOW_DOT_SIZE = 10;

/** Opens scrolled to the current time, or else to the day's first item. */
export function TimeGrid({ day, occurrences }: CalendarDay): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const paddingStyle = useContentPadding();
  const addItem = useAddItem();
  const scrollRef = useRef<ScrollView>(null);
  const nowMinute = useDeviceStore(({ today, nowMs, timeZone }) =>
    day === today ? getMinuteOfDay(getLocalDateTime(nowMs, timeZone)) : undefined,
  );
  const blocks = layOutDay(occurrences, day, MIN_BLOCK_MINUTES);

  function scrollToFocus(): void {
    const focusMinute = nowMinute ?? blocks[0]?.startMinute ?? DEFAULT_FOCUS_MINUTE;
    const hour = Math.max(0, Math.floor(focusMinute / MINUTES_PER_HOUR) - 1);
    scrollRef.current?.scrollTo({ y: hour * HOUR_HEIGHT, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      showsVerticalScrollIndicator={false}
      onContentSizeChange={scrollToFocus}
      contentContainerStyle={[styles.content, paddingStyle]}
    >
      <View>
        {HOURS.map((hour) => {
          const start = addMinutes(`${day}T00:00`, hour * MINUTES_PER_HOUR);
          return (
            <View key={hour} style={styles.hour}>
              <Text aria-hidden variant="caption" maxFontSizeMultiplier={1.2} style={styles.label}>
                {format.formatHour(hour)}
              </Text>
              <Touchable
                aria-label={t('calendar.addEventAt', {
                  time: format.formatTime(getTimePart(start)),
                })}
                onPress={() => addItem(start)}
                onLongPress={() => addItem(start)}
                style={styles.slot}
              />
            </View>
          );
        })}
        <View style={[StyleSheet.absoluteFill, styles.blocks]}>
          {blocks.map((block) => (
            <TimeBlockCard key={block.occurrence.key} block={block} />
          ))}
          {nowMinute !== undefined && (
            <View testID="now-line" style={[styles.now, { top: getMinuteOffset(nowMinute) }]}>
              <View style={styles.nowDot} />
              <View style={styles.nowLine} />
            </View>
          )}
        </View>
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { paddingTop: SPACING.lg },
  hour: { flexDirection: 'row', height: HOUR_HEIGHT },
  label: { width: LABEL_WIDTH, marginTop: -SPACING.sm },
  slot: { flex: 1, borderTopWidth: 1, borderColor: colors.border },
  blocks: { marginLeft: LABEL_WIDTH, pointerEvents: 'box-none' },
  now: {
    position: 'absolute',
    left: -NOW_DOT_SIZE / 2,
    right: 0,
    marginTop: -NOW_DOT_SIZE / 2,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  nowDot: {
    width: NOW_DOT_SIZE,
    height: NOW_DOT_SIZE,
    borderRadius: RADII.full,
    backgroundColor: colors.negative,
  },
  nowLine: { flex: 1, height: 2, backgroundColor: colors.negative },
}));
