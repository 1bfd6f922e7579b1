import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderOffsetsRow } from '../../../components/calendar/ReminderOffsetsRow';
import { DateRow } from '../../../components/fields/DateRow';
import { TimeRow } from '../../../components/fields/TimeRow';
import { ListGroup } from '../../../components/lists/ListGroup';
import { SwitchRow } from '../../../components/lists/SwitchRow';
import { isMoneyKind, isPayableKind } from '../../../domain/calendar/calendarItem';
import {
  getFormRrule,
  getFormStart,
  isFormAllDay,
  moveFormStart,
  setFormRrule,
} from '../../../domain/calendar/itemForm';
import type { ItemForm } from '../../../hooks/calendar/useItemForm';
import { useDeviceStore } from '../../../state/deviceStore';
import { RepeatRow } from './RepeatRow';

export function ScheduleRows({ form }: { form: ItemForm }): ReactElement {
  const { t } = useTranslation();
  const deviceTimeZone = useDeviceStore((state) => state.timeZone);
  const { values, update, getError } = form;
  const allDay = isFormAllDay(values);
  const hasEnd = values.kind === 'appointment';
  const timeZoneCity = values.timeZone.split('/').at(-1)?.replaceAll('_', ' ');
  const isOtherTimeZone = !allDay && values.timeZone !== deviceTimeZone;

  return (
    <ListGroup
      footnote={
        isOtherTimeZone ? t('calendar.editor.timeZone', { timeZone: timeZoneCity }) : undefined
      }
    >
      {!isMoneyKind(values.kind) && (
        <SwitchRow
          icon="sunny-outline"
          label={t('calendar.allDay')}
          value={values.allDay}
          onChange={(isOn) => update({ allDay: isOn })}
        />
      )}
      <DateRow
        icon="calendar-outline"
        label={t(isPayableKind(values.kind) ? 'calendar.editor.due' : 'calendar.editor.date')}
        value={values.day}
        error={getError('day')}
        onChange={(day) => update(moveFormStart(values, day, values.time))}
      />
      {!allDay && (
        <TimeRow
          icon="time-outline"
          label={t(hasEnd ? 'calendar.editor.startTime' : 'calendar.editor.time')}
          value={values.time}
          onChange={(time) => update(moveFormStart(values, values.day, time))}
        />
      )}
      {hasEnd && !allDay && (
        <TimeRow
          icon="flag-outline"
          label={t('calendar.editor.endTime')}
          value={values.endTime ?? undefined}
          defaultValue={values.time}
          onChange={(endTime) => update({ endTime })}
          onClear={() => update({ endTime: null, endDay: values.day })}
        />
      )}
      {hasEnd && (allDay || values.endTime !== null) && (
        <DateRow
          icon="calendar-clear-outline"
          label={t('calendar.editor.endDate')}
          value={values.endDay}
          error={getError('endDay')}
          onChange={(endDay) => update({ endDay })}
        />
      )}
      <RepeatRow
        start={getFormStart(values)}
        rrule={getFormRrule(values)}
        error={getError('recurrence')}
        onChange={(rrule) => update(setFormRrule(values, rrule))}
      />
      <ReminderOffsetsRow
        allDay={allDay}
        value={values.reminderOffsets}
        onChange={(reminderOffsets) => update({ reminderOffsets })}
      />
    </ListGroup>
  );
}
