import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { KIND_APPEARANCE } from '../../components/calendar/kindAppearance';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getPaymentStatus } from '../../domain/calendar/dueBills';
import type { Occurrence } from '../../domain/calendar/occurrences';
import type { Day } from '../../domain/dates/day';
import { useFormat } from '../../hooks/useFormat';
import { useDeviceStore } from '../../state/deviceStore';
import { getTint } from '../../theme/colors';
import { SIZES } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

interface AllDayCellProps {
  day: Day;
  /** The day's all-day occurrences. */
  occurrences: Occurrence[];
  onOpenDay: (day: Day) => void;
}

const MAX_LINE_COUNT = 3;

/** One column's all-day items. Each is too small to press, so several open the day view. */
export function AllDayCell({ day, occurrences, onOpenDay }: AllDayCellProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const today = useDeviceStore((state) => state.today);
  const [firstOccurrence] = occurrences;
  if (!firstOccurrence) return <View style={styles.cell} />;

  const visibleCount = occurrences.length > MAX_LINE_COUNT ? MAX_LINE_COUNT - 1 : MAX_LINE_COUNT;
  const hiddenCount = occurrences.length - visibleCount;
  const titles = occurrences.map(({ content }) => content.title);
  const { itemId, originalDay } = firstOccurrence;

  function handlePress(): void {
    if (occurrences.length > 1) onOpenDay(day);
    else navigation.navigate('ItemEditor', { itemId, originalDay });
  }

  return (
    <Touchable
      aria-label={[...titles, t('calendar.allDay'), format.formatDay(day, 'long')].join(', ')}
      onPress={handlePress}
      style={styles.cell}
    >
      {occurrences.slice(0, visibleCount).map((occurrence) => {
        const { key, content, isPaid } = occurrence;
        const isOverdue = getPaymentStatus(occurrence, today) === 'overdue';
        const appearance = KIND_APPEARANCE[content.kind];
        const colorName = isOverdue ? 'negative' : appearance.color;
        const color = colors[colorName];
        const icon = isOverdue ? 'alert-circle' : isPaid ? 'checkmark-circle' : appearance.icon;
        return (
          <View
            key={key}
            style={[styles.chip, { backgroundColor: getTint(color, 0.14), borderColor: color }]}
          >
            {occurrences.length === 1 && <Icon name={icon} color={colorName} size={15} />}
            <Text
              variant="caption"
              color="text"
              numberOfLines={1}
              ellipsizeMode="clip"
              maxFontSizeMultiplier={1.2}
              style={isPaid && styles.paid}
            >
              {content.title}
            </Text>
          </View>
        );
      })}
      {hiddenCount > 0 && (
        <Text variant="caption" align="center" maxFontSizeMultiplier={1.2}>
          {`+${format.formatNumber(hiddenCount)}`}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, minHeight: SIZES.touchTarget, gap: 2, paddingHorizontal: 1 },
  chip: {
    flexGrow: 1,
    maxHeight: SIZES.touchTarget,
    justifyContent: 'center',
    borderRadius: 6,
    borderLeftWidth: 2,
    paddingLeft: 2,
    paddingVertical: 2,
  },
  paid: { textDecorationLine: 'line-through' },
});
