import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ALL_DAY_REMINDER_TIME } from '../../domain/calendar/planReminders';
import {
  ALL_DAY_OFFSET_CHOICES,
  normalizeReminderOffsets,
  TIMED_OFFSET_CHOICES,
} from '../../domain/calendar/reminderOffsets';
import { MAX_REMINDER_COUNT } from '../../domain/validation/fields';
import { useFormat } from '../../hooks/useFormat';
import { describeReminderOffset } from '../../i18n/calendarText';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { showToast } from '../feedback/toast';
import { ValueRow } from '../lists/ValueRow';
import { Sheet } from '../sheets/Sheet';
import { Text } from '../Text';

interface ReminderOffsetsRowProps {
  /** Minutes before the start. */
  value: readonly number[];
  onChange: (offsets: number[]) => void;
  allDay: boolean;
  label?: string;
}

/** A form row that shows an item's reminders and opens a sheet in which to choose several. */
export function ReminderOffsetsRow(props: ReminderOffsetsRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const { value, onChange, allDay, label = t('calendar.reminders.label') } = props;
  const offsets = normalizeReminderOffsets(value, allDay);
  const choices = [...(allDay ? ALL_DAY_OFFSET_CHOICES : TIMED_OFFSET_CHOICES), ...offsets];

  function getSummary(): string {
    if (offsets.length > 1) return t('calendar.reminders.count', { count: offsets.length });
    const [offset] = offsets;
    if (offset === undefined) return t('calendar.reminders.never');
    return describeReminderOffset(offset, allDay, t);
  }

  function toggleOffset(offset: number): void {
    if (offsets.includes(offset)) {
      onChange(offsets.filter((selectedOffset) => selectedOffset !== offset));
    } else if (offsets.length < MAX_REMINDER_COUNT) {
      onChange(normalizeReminderOffsets([...offsets, offset], allDay));
    } else {
      showToast(t('calendar.reminders.limit', { limit: MAX_REMINDER_COUNT }), { tone: 'info' });
    }
  }

  return (
    <>
      <ValueRow
        icon="notifications-outline"
        label={label}
        value={getSummary()}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t('common.done')} onPress={() => setIsOpen(false)} />}
      >
        <ChipRow isWrapping>
          {normalizeReminderOffsets(choices, allDay).map((offset) => (
            <Chip
              key={offset}
              role="checkbox"
              label={describeReminderOffset(offset, allDay, t)}
              isSelected={offsets.includes(offset)}
              onPress={() => toggleOffset(offset)}
            />
          ))}
        </ChipRow>
        {allDay && (
          <Text variant="secondary">
            {t('calendar.reminders.allDayHint', { time: format.formatTime(ALL_DAY_REMINDER_TIME) })}
          </Text>
        )}
      </Sheet>
    </>
  );
}
