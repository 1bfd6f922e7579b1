import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Touchable } from '../../components/Touchable';
import type { Day } from '../../domain/dates/day';
import { useFormat } from '../../hooks/useFormat';
import { createStyles } from '../../theme/theme';
import { HOUR_HEIGHT, HOURS } from './timeGridMetrics';
import { useAddItem } from './useAddItem';

interface HourSlotsProps {
  day: Day;
  /** True for one of several columns, which needs a dividing line and its day in each label. */
  isCompact: boolean;
}

/** The hours of one day. A press on one adds an appointment at that time. */
export const HourSlots = memo(function HourSlots({
  day,
  isCompact,
}: HourSlotsProps): ReactElement[] {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const addItem = useAddItem();
  const labelSuffix = isCompact ? `, ${format.formatDay(day, 'long')}` : '';

  return HOURS.map((hour) => {
    const time = `${String(hour).padStart(2, '0')}:00`;
    const handlePress = (): void => addItem(`${day}T${time}`);
    return (
      <Touchable
        key={hour}
        aria-label={t('calendar.addEventAt', { time: format.formatTime(time) }) + labelSuffix}
        onPress={handlePress}
        onLongPress={handlePress}
        style={[styles.slot, isCompact && styles.dividedSlot]}
      />
    );
  });
});

const useStyles = createStyles(({ colors }) => ({
  slot: { height: HOUR_HEIGHT, borderTopWidth: 1, borderColor: colors.border },
  dividedSlot: { borderLeftWidth: 1 },
}));
