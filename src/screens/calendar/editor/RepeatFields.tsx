import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { DateRow } from '../../../components/fields/DateRow';
import { ListGroup } from '../../../components/lists/ListGroup';
import { type DayOrTime, getDayPart } from '../../../domain/calendar/dayOrTime';
import { MAX_INTERVAL } from '../../../domain/calendar/recurrenceRule';
import { buildRrule, type Repeat, type ResolvedRepeat } from '../../../domain/calendar/repeat';
import { listScheduledDays } from '../../../domain/calendar/schedule';
import { addDays } from '../../../domain/dates/day';
import { useFormat } from '../../../hooks/useFormat';
import { describeFrequency, listWeekdays } from '../../../i18n/calendarText';
import { MonthDayFields } from './MonthDayFields';
import { StepperRow } from './StepperRow';

export interface RepeatFieldsProps {
  start: DayOrTime;
  repeat: ResolvedRepeat;
  onChange: (changes: Partial<Repeat>) => void;
}

const PREVIEW_DAY_COUNT = 3;
const DEFAULT_DURATION_DAYS = 365;

export function RepeatFields(props: RepeatFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { start, repeat, onChange } = props;
  const schedule = { start, rrule: buildRrule(repeat, start) };
  const previewText = listScheduledDays(schedule, { limit: PREVIEW_DAY_COUNT })
    .map((day) => format.formatDay(day, 'short'))
    .join(' · ');

  function toggleWeekday(weekday: number): void {
    const weekdays = repeat.weekdays.includes(weekday)
      ? repeat.weekdays.filter((selectedWeekday) => selectedWeekday !== weekday)
      : [...repeat.weekdays, weekday];
    if (weekdays.length > 0) onChange({ weekdays });
  }

  return (
    <>
      {repeat.frequency === 'weekly' && (
        <ChipRow isWrapping>
          {listWeekdays(format).map((weekday) => (
            <Chip
              key={weekday}
              role="checkbox"
              label={format.capitalize(format.formatWeekday(weekday))}
              accessibilityLabel={format.formatWeekday(weekday, 'long')}
              isSelected={repeat.weekdays.includes(weekday)}
              onPress={() => toggleWeekday(weekday)}
            />
          ))}
        </ChipRow>
      )}
      {repeat.frequency === 'monthly' && <MonthDayFields {...props} />}
      <ListGroup
        footnote={
          previewText === ''
            ? t('calendar.issues.repeatEndsEarly')
            : t('calendar.repeat.preview', { days: previewText })
        }
      >
        <StepperRow
          label={t('calendar.repeat.interval')}
          valueText={describeFrequency(repeat, t)}
          value={repeat.interval}
          min={1}
          max={MAX_INTERVAL}
          onChange={(interval) => onChange({ interval })}
        />
        <DateRow
          label={t('calendar.editor.endDate')}
          value={repeat.endDay}
          defaultValue={addDays(getDayPart(start), DEFAULT_DURATION_DAYS - 1)}
          onChange={(endDay) => onChange({ endDay })}
          onClear={() => onChange({ endDay: undefined })}
        />
      </ListGroup>
    </>
  );
}
