import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { INVOICE_MARKER_COLOR } from '../../components/business/invoiceAppearance';
import { KIND_APPEARANCE } from '../../components/calendar/kindAppearance';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ITEM_KINDS } from '../../domain/calendar/calendarItem';
import { getPaymentStatus } from '../../domain/calendar/dueBills';
import { type Day, getDayOfMonth } from '../../domain/dates/day';
import type { CalendarDay } from '../../hooks/calendar/useCalendarDays';
import { useShortfalls } from '../../hooks/projection/useShortfalls';
import { useFormat } from '../../hooks/useFormat';
import { useDeviceStore } from '../../state/deviceStore';
import { getServices } from '../../state/serviceRegistry';
import { getTint } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import { createStyles, useTheme } from '../../theme/theme';
import { useAddItem } from './useAddItem';

interface DayCellProps {
  calendarDay: CalendarDay;
  isSelected: boolean;
  /** True for a day of a neighbouring month. */
  isMuted: boolean;
  onSelect: (day: Day) => void;
}

const CIRCLE_SIZE = 34;
const DOT_SIZE = 6;

export function DayCell({
  calendarDay,
  isSelected,
  isMuted,
  onSelect,
}: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { colors } = useTheme();
  const addItem = useAddItem();
  const today = useDeviceStore((state) => state.today);
  const { day, occurrences, invoices } = calendarDay;

  const kinds = ITEM_KINDS.filter((kind) => occurrences.some(({ item }) => item.kind === kind));
  const eventCount = occurrences.length + invoices.length;
  const hasOverdue =
    (day < today && invoices.length > 0) ||
    occurrences.some((entry) => getPaymentStatus(entry, today) === 'overdue');
  const hasShortfall = useShortfalls(day).length > 0;
  const labelParts = [
    format.formatDay(day, 'long'),
    day === today && t('common.today'),
    eventCount > 0 && t('calendar.eventCount', { count: eventCount }),
    hasOverdue && t('calendar.status.overdue'),
    hasShortfall && t('projection.shortfall.label'),
  ];
  const unselectedColor =
    hasOverdue || hasShortfall ? 'negative' : isMuted ? 'textSecondary' : 'text';

  function handlePress(): void {
    getServices().haptics.play('selection');
    onSelect(day);
  }

  function handleLongPress(): void {
    getServices().haptics.play('impact');
    onSelect(day);
    addItem(day);
  }

  return (
    <Touchable
      role="radio"
      testID={`day-${day}`}
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={handlePress}
      onLongPress={handleLongPress}
      style={styles.cell}
    >
      <View
        style={[
          styles.circle,
          hasOverdue && styles.overdue,
          day === today && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <Text
          color={isSelected ? 'background' : unselectedColor}
          weight={day === today ? 700 : isMuted ? 400 : 500}
          maxFontSizeMultiplier={1.3}
          isTabular
        >
          {getDayOfMonth(day)}
        </Text>
        {hasShortfall && (
          <View style={styles.shortfallBadge}>
            <Icon name="alert-circle" color="negative" size={15} />
          </View>
        )}
      </View>
      <View style={[styles.dots, isMuted && styles.mutedDots]}>
        {kinds.map((kind) => (
          <View
            key={kind}
            style={[styles.dot, { backgroundColor: colors[KIND_APPEARANCE[kind].color] }]}
          />
        ))}
        {invoices.length > 0 && (
          <View style={[styles.dot, { backgroundColor: colors[INVOICE_MARKER_COLOR] }]} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: { flex: 1, height: 46, alignItems: 'center', gap: 3 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CIRCLE_SIZE / 2,
  },
  overdue: { backgroundColor: getTint(colors.negative) },
  today: { borderWidth: 1.5, borderColor: colors.text },
  selected: { backgroundColor: colors.text },
  shortfallBadge: {
    position: 'absolute',
    top: -3,
    right: -5,
    borderRadius: RADII.full,
    backgroundColor: colors.background,
  },
  dots: { flexDirection: 'row', gap: 2 },
  mutedDots: { opacity: 0.45 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADII.full },
}));
