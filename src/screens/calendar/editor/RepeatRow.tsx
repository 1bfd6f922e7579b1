import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { ValueRow } from '../../../components/lists/ValueRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { FREQUENCIES, type Frequency } from '../../../domain/calendar/recurrenceRule';
import { buildRrule, readRrule } from '../../../domain/calendar/repeat';
import type { Schedule } from '../../../domain/calendar/schedule';
import { useFormat } from '../../../hooks/useFormat';
import { describeRepeat } from '../../../i18n/calendarText';
import { RepeatFields } from './RepeatFields';

interface RepeatRowProps extends Schedule {
  error?: string;
  /** Called once, when the sheet closes with another rule. */
  onChange: (rrule: string | undefined) => void;
}

export function RepeatRow({ start, rrule, error, onChange }: RepeatRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const [draftRrule, setDraftRrule] = useState(rrule);
  const draft = draftRrule === undefined ? undefined : readRrule(draftRrule, start);
  const neverText = t('calendar.repeat.never');

  function openSheet(): void {
    setDraftRrule(rrule);
    setIsOpen(true);
  }

  function closeSheet(): void {
    setIsOpen(false);
    if (draftRrule !== rrule) onChange(draftRrule);
  }

  function selectFrequency(frequency: Frequency | 'never'): void {
    if (frequency === 'never') setDraftRrule(undefined);
    else if (frequency !== draft?.frequency) {
      setDraftRrule(buildRrule({ frequency, endDay: draft?.endDay }, start));
    }
  }

  return (
    <>
      <ValueRow
        icon="repeat"
        label={t('calendar.repeat.label')}
        value={rrule === undefined ? neverText : describeRepeat(readRrule(rrule, start), t, format)}
        error={error}
        onPress={openSheet}
      />
      <Sheet
        title={t('calendar.repeat.label')}
        isOpen={isOpen}
        onClose={closeSheet}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        <ChipGroup<Frequency | 'never'>
          label={t('calendar.repeat.label')}
          isWrapping
          options={[
            { value: 'never', label: neverText },
            ...FREQUENCIES.map((value) => ({
              value,
              label: t(`calendar.repeat.frequencies.${value}`),
            })),
          ]}
          value={draft?.frequency ?? 'never'}
          onChange={selectFrequency}
        />
        {draft && (
          <RepeatFields
            start={start}
            repeat={draft}
            onChange={(changes) => setDraftRrule(buildRrule({ ...draft, ...changes }, start))}
          />
        )}
      </Sheet>
    </>
  );
}
