import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { KIND_APPEARANCE } from '../../components/calendar/kindAppearance';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { TimeBlock } from '../../domain/calendar/layOutDay';
import { useFormat } from '../../hooks/useFormat';
import { describeTime } from '../../i18n/calendarText';
import { getTint } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { createStyles, useTheme } from '../../theme/theme';
import { getMinuteOffset, HOUR_HEIGHT } from './timeGridMetrics';

interface TimeBlockCardProps {
  block: TimeBlock;
  /** True in a column of the week, which has room only for the title. */
  isCompact: boolean;
}

const COMPACT_LINE_HEIGHT = 16;
const CASCADE_PERCENT = 40;

export function TimeBlockCard({ block, isCompact }: TimeBlockCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { occurrence, startMinute, endMinute, columnIndex, columnCount } = block;
  const { itemId, originalDay, content } = occurrence;

  const color = colors[KIND_APPEARANCE[content.kind].color];
  const timeText = describeTime(occurrence, t, format);
  const height = getMinuteOffset(endMinute - startMinute);
  const dayText = isCompact && format.formatDay(occurrence.day, 'long');
  const labelParts = [content.title, t(`calendar.kinds.${content.kind}`), timeText, dayText];
  const regularLineCount = height >= HOUR_HEIGHT ? 2 : 1;
  const compactLineCount = columnIndex > 0 ? 1 : Math.floor(height / COMPACT_LINE_HEIGHT);
  // A share of a compact column has no room for a title, so overlapping blocks cascade there.
  const leftPercent = (columnIndex / columnCount) * (isCompact ? CASCADE_PERCENT : 100);
  const position: ViewStyle = {
    top: getMinuteOffset(startMinute),
    height,
    left: `${leftPercent}%`,
    width: `${isCompact ? 100 - leftPercent : 100 / columnCount}%`,
    zIndex: columnIndex,
  };

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ItemEditor', { itemId, originalDay })}
      style={[styles.block, position]}
    >
      <View style={[styles.backing, isCompact && styles.compactBacking]}>
        <View
          style={[
            styles.card,
            isCompact && styles.compactCard,
            { backgroundColor: getTint(color, 0.14), borderColor: color },
          ]}
        >
          <Text
            variant={isCompact ? 'caption' : 'secondaryStrong'}
            color="text"
            numberOfLines={isCompact ? compactLineCount : regularLineCount}
            ellipsizeMode={isCompact ? 'clip' : 'tail'}
            maxFontSizeMultiplier={1.3}
          >
            {content.title}
          </Text>
          {!isCompact && (
            <Text
              variant="caption"
              color="text"
              weight={400}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {timeText}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  block: { position: 'absolute', padding: 1 },
  // The tint is translucent, so an opaque backing hides the hour lines behind it.
  backing: { flex: 1, borderRadius: 8, overflow: 'hidden', backgroundColor: colors.background },
  compactBacking: {
    borderRadius: 6,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.background,
  },
  card: {
    flex: 1,
    borderLeftWidth: 3,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  compactCard: { borderLeftWidth: 2, paddingLeft: 2, paddingRight: 0 },
}));
