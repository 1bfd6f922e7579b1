import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { NotificationPermissionBanner } from '../../components/calendar/NotificationPermissionBanner';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import {
  CALENDAR_VIEWS,
  type CalendarView,
  getVisibleRange,
  shiftPeriod,
} from '../../domain/calendar/calendarPeriod';
import { type Day, getMonth, getYear } from '../../domain/dates/day';
import { useCalendarDays } from '../../hooks/calendar/useCalendarDays';
import { useFormat } from '../../hooks/useFormat';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';
import { SPACING } from '../../theme/metrics';
import type { ScreenProps } from '../routes';
import { DayView } from './DayView';
import { MonthView } from './MonthView';
import { PeriodSwipe } from './PeriodSwipe';
import { useAddItem } from './useAddItem';
import { WeekView } from './WeekView';

const VIEW_COMPONENTS = { month: MonthView, week: WeekView, day: DayView };

export function CalendarScreen({ route, navigation }: ScreenProps<'Calendar'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const addItem = useAddItem();
  const today = useDeviceStore((state) => state.today);
  const hasReminders = useDataStore(({ calendarItems }) =>
    Object.values(calendarItems).some(({ reminderOffsets }) => reminderOffsets.length > 0),
  );
  const [view, setView] = useState<CalendarView>('month');
  // The selection is a route parameter, so that any screen can open the calendar on a day.
  const selectedDay = route.params?.day ?? today;
  const days = useCalendarDays(getVisibleRange(view, selectedDay, format.firstDayOfWeek));
  const ViewComponent = VIEW_COMPONENTS[view];

  function selectDay(day: Day): void {
    navigation.setParams({ day: day === today ? undefined : day });
  }

  function openDay(day: Day): void {
    selectDay(day);
    setView('day');
  }

  function movePeriod(periodCount: number): void {
    selectDay(shiftPeriod(view, selectedDay, periodCount, today));
  }

  const header = (
    <TabHeader
      overline={String(getYear(selectedDay))}
      title={format.capitalize(format.formatMonth(getMonth(selectedDay), 'name'))}
      actions={
        <>
          <Button
            size="small"
            variant="secondary"
            label={t('common.today')}
            onPress={() => selectDay(today)}
          />
          <IconButton
            icon="add"
            label={t('calendar.addEvent')}
            onPress={() => addItem(selectedDay)}
          />
        </>
      }
    />
  );

  return (
    <Screen header={header} isScrollable={false}>
      <View style={styles.controls}>
        {hasReminders && <NotificationPermissionBanner />}
        <View style={styles.periodRow}>
          <IconButton
            icon="chevron-back"
            variant="plain"
            label={t(`calendar.previous.${view}`)}
            onPress={() => movePeriod(-1)}
          />
          <View style={styles.fill}>
            <SegmentedControl
              label={t('calendar.views.label')}
              options={CALENDAR_VIEWS.map((value) => ({
                value,
                label: t(`calendar.views.${value}`),
              }))}
              value={view}
              onChange={setView}
            />
          </View>
          <IconButton
            icon="chevron-forward"
            variant="plain"
            label={t(`calendar.next.${view}`)}
            onPress={() => movePeriod(1)}
          />
        </View>
      </View>
      <PeriodSwipe onSwipe={movePeriod} style={styles.fill}>
        <ViewComponent
          days={days}
          selectedDay={selectedDay}
          onSelect={selectDay}
          onOpenDay={openDay}
        />
      </PeriodSwipe>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
  periodRow: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.md },
  fill: { flex: 1 },
});
