import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/lists/ListGroup';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { LAST_DAY_OF_MONTH, SHORTEST_MONTH_LENGTH } from '../../../domain/calendar/repeat';
import { getDayOfMonth } from '../../../domain/dates/day';
import type { RepeatFieldsProps } from './RepeatFields';
import { StepperRow } from './StepperRow';

type MonthlyMode = 'day' | 'lastDay' | 'twice';

const MID_MONTH_DAY = 15;
/** The stepper's position for `LAST_DAY_OF_MONTH`. */
const LAST_DAY_STEP = 31;

function getMode(monthDays: number[]): MonthlyMode {
  if (monthDays.length > 1) return 'twice';
  return monthDays[0] === LAST_DAY_OF_MONTH ? 'lastDay' : 'day';
}

export function MonthDayFields({ start, repeat, onChange }: RepeatFieldsProps): ReactElement {
  const { t } = useTranslation();
  const mode = getMode(repeat.monthDays);
  const startDay = getDayOfMonth(start);
  const [firstDay = startDay, secondDay = LAST_DAY_OF_MONTH] = repeat.monthDays;
  const secondStep = secondDay === LAST_DAY_OF_MONTH ? LAST_DAY_STEP : secondDay;
  const singleDay = mode === 'day' ? firstDay : startDay;
  const monthDaysByMode = {
    day: [singleDay],
    lastDay: [LAST_DAY_OF_MONTH],
    twice: startDay === 1 ? [1, MID_MONTH_DAY] : [MID_MONTH_DAY, LAST_DAY_OF_MONTH],
  };

  function describeDay(day: number): string {
    if (day === LAST_DAY_OF_MONTH) return t('calendar.repeat.lastDay');
    return t('calendar.repeat.dayOfMonth', { day });
  }

  return (
    <>
      <SegmentedControl<MonthlyMode>
        label={t('calendar.repeat.monthlyMode')}
        options={[
          { value: 'day', label: describeDay(singleDay) },
          { value: 'lastDay', label: describeDay(LAST_DAY_OF_MONTH) },
          { value: 'twice', label: t('calendar.repeat.twiceAMonth') },
        ]}
        value={mode}
        onChange={(nextMode) => {
          if (nextMode !== mode) onChange({ monthDays: monthDaysByMode[nextMode] });
        }}
      />
      {mode === 'twice' && (
        <ListGroup>
          <StepperRow
            label={t('calendar.repeat.firstDay')}
            valueText={describeDay(firstDay)}
            value={firstDay}
            min={1}
            max={Math.min(secondStep, SHORTEST_MONTH_LENGTH) - 1}
            onChange={(day) => onChange({ monthDays: [day, secondDay] })}
          />
          <StepperRow
            label={t('calendar.repeat.secondDay')}
            valueText={describeDay(secondDay)}
            value={secondStep}
            min={firstDay + 1}
            max={LAST_DAY_STEP}
            onChange={(step) =>
              onChange({ monthDays: [firstDay, step === LAST_DAY_STEP ? LAST_DAY_OF_MONTH : step] })
            }
          />
        </ListGroup>
      )}
    </>
  );
}
