import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { DateRow } from '../../components/fields/DateRow';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/lists/ListGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet, type SheetVisibilityProps } from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';
import type { Day } from '../../domain/dates/day';
import {
  changePeriodUnit,
  clampPeriodDay,
  countLaterPeriods,
  createCustomPeriod,
  type Period,
  PERIOD_UNITS,
  shiftPeriod,
} from '../../domain/spending/period';
import { useFormat } from '../../hooks/useFormat';
import { useDeviceStore } from '../../state/deviceStore';
import { SPACING } from '../../theme/metrics';
import { formatPeriod } from './formatPeriod';

interface PeriodSheetProps extends SheetVisibilityProps {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodSheet({ period, onChange, isOpen, onClose }: PeriodSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useDeviceStore((state) => state.today);

  function changeStart(day: Day): void {
    const start = clampPeriodDay(day, today);
    onChange(createCustomPeriod(start, start > period.end ? start : period.end));
  }

  return (
    <Sheet
      title={t('spending.period.title')}
      isOpen={isOpen}
      onClose={onClose}
      footer={<Button label={t('spending.period.done')} onPress={onClose} />}
    >
      <SegmentedControl
        label={t('spending.period.title')}
        options={PERIOD_UNITS.map((unit) => ({ value: unit, label: t(`spending.period.${unit}`) }))}
        value={period.unit}
        onChange={(unit) => onChange(changePeriodUnit(period, unit, today, format.firstDayOfWeek))}
      />
      {period.unit === 'custom' ? (
        <ListGroup>
          <DateRow label={t('spending.period.start')} value={period.start} onChange={changeStart} />
          <DateRow
            label={t('spending.period.end')}
            value={period.end}
            onChange={(day) =>
              onChange(createCustomPeriod(period.start, clampPeriodDay(day, today)))
            }
          />
        </ListGroup>
      ) : (
        <View style={styles.stepper}>
          <IconButton
            icon="chevron-back"
            label={t('spending.period.previous')}
            onPress={() => onChange(shiftPeriod(period, -1))}
          />
          <Text aria-live="polite" variant="heading" align="center" style={styles.periodName}>
            {format.capitalize(formatPeriod(period, format))}
          </Text>
          <IconButton
            icon="chevron-forward"
            label={t('spending.period.next')}
            isDisabled={countLaterPeriods(period, today) === 0}
            onPress={() => onChange(shiftPeriod(period, 1))}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  periodName: { flex: 1 },
});
