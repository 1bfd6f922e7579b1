import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../../components/lists/Section';
import { useCalendarDays } from '../../hooks/calendar/useCalendarDays';
import { useDeviceStore } from '../../state/deviceStore';
import { DayAgenda } from '../calendar/DayAgenda';

export function TodaySection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useDeviceStore((state) => state.today);
  const [calendarDay] = useCalendarDays({ start: today, end: today });

  return (
    <Section
      title={t('common.today')}
      action={{
        label: t('calendar.home.calendar'),
        onPress: () => navigation.navigate('Calendar', { day: today }),
      }}
    >
      {calendarDay && <DayAgenda {...calendarDay} />}
    </Section>
  );
}
