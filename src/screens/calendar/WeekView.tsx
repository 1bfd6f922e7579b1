import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useContentPadding } from '../../components/layout/Screen';
import { useRefreshControl } from '../../components/layout/useRefreshControl';
import { Section } from '../../components/lists/Section';
import type { Day } from '../../domain/dates/day';
import { useFormat } from '../../hooks/useFormat';
import { pullChanges } from '../../state/dataActions';
import { SPACING } from '../../theme/metrics';
import { DayAgenda } from './DayAgenda';
import { DayGrid, type DaySelectionProps } from './DayGrid';

/** A strip of the week above its agenda: every day that has items, and the selected day. */
export function WeekView({ days, selectedDay, onSelect }: DaySelectionProps): ReactElement {
  const format = useFormat();
  const paddingStyle = useContentPadding();
  const refreshControl = useRefreshControl(pullChanges);
  const scrollRef = useRef<ScrollView>(null);
  const sectionOffsetsRef = useRef(new Map<Day, number>());

  function selectDay(day: Day): void {
    onSelect(day);
    scrollRef.current?.scrollTo({ y: sectionOffsetsRef.current.get(day) ?? 0 });
  }

  return (
    <>
      <View style={styles.strip}>
        <DayGrid days={days} selectedDay={selectedDay} onSelect={selectDay} />
      </View>
      <ScrollView
        key={days[0]?.day}
        ref={scrollRef}
        showsVerticalScrollIndicator={false}
        refreshControl={refreshControl}
        contentContainerStyle={paddingStyle}
      >
        {days.map((calendarDay) => {
          const { day, occurrences } = calendarDay;
          return (
            <View
              key={day}
              onLayout={(event) => sectionOffsetsRef.current.set(day, event.nativeEvent.layout.y)}
            >
              {(occurrences.length > 0 || day === selectedDay) && (
                <Section title={format.capitalize(format.formatDay(day, 'long'))}>
                  <DayAgenda {...calendarDay} />
                </Section>
              )}
            </View>
          );
        })}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ strip: { paddingHorizontal: SPACING.gutter } });
