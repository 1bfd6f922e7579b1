import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../components/ChipGroup';
import { DateRow } from '../../components/fields/DateRow';
import { ListGroup } from '../../components/lists/ListGroup';
import { addMonths, getMonth, getYear, type DayRange } from '../../domain/dates/day';
import { createMonthPeriod, createYearPeriod } from '../../domain/spending/period';
import { useDeviceStore } from '../../state/deviceStore';

interface DateRangeFilterProps {
  range: DayRange | undefined;
  onChange: (range: DayRange | undefined) => void;
}

const PRESETS = ['all', 'thisMonth', 'lastMonth', 'thisYear', 'custom'] as const;
type Preset = (typeof PRESETS)[number];

export function DateRangeFilter({ range, onChange }: DateRangeFilterProps): ReactElement {
  const { t } = useTranslation();
  const today = useDeviceStore((state) => state.today);
  const [isCustom, setIsCustom] = useState(false);
  const thisMonth = createMonthPeriod(getMonth(today));
  const rangesByPreset: Record<Preset, DayRange | undefined> = {
    all: undefined,
    thisMonth,
    lastMonth: createMonthPeriod(addMonths(getMonth(today), -1)),
    thisYear: createYearPeriod(getYear(today)),
    custom: range ?? thisMonth,
  };
  const selectedPreset =
    isCustom && range
      ? 'custom'
      : PRESETS.find(
          (preset) =>
            rangesByPreset[preset]?.start === range?.start &&
            rangesByPreset[preset]?.end === range?.end,
        );

  function selectPreset(preset: Preset): void {
    setIsCustom(preset === 'custom');
    onChange(rangesByPreset[preset]);
  }

  return (
    <>
      <ChipGroup
        isWrapping
        label={t('transactions.filters.dates')}
        options={PRESETS.map((value) => ({
          value,
          label: t(`transactions.filters.ranges.${value}`),
        }))}
        value={selectedPreset}
        onChange={selectPreset}
      />
      {selectedPreset === 'custom' && range && (
        <ListGroup>
          <DateRow
            label={t('transactions.filters.from')}
            value={range.start}
            onChange={(start) => onChange({ start, end: start > range.end ? start : range.end })}
          />
          <DateRow
            label={t('transactions.filters.to')}
            value={range.end}
            onChange={(end) => onChange({ start: end < range.start ? end : range.start, end })}
          />
        </ListGroup>
      )}
    </>
  );
}
