import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADII, SIZES, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { ListGroup } from '../lists/ListGroup';
import { rowStyles } from '../lists/rowStyles';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function Skeleton({
  width = '100%',
  height = 14,
  radius = RADII.lg,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(0.7);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.35, { duration: 900 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.border }, pulseStyle]}
    />
  );
}

export function SkeletonList({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={rowStyles.row}>
            <Skeleton width={SIZES.iconCircle} height={SIZES.iconCircle} />
            <View style={styles.lines}>
              <Skeleton width="60%" height={12} />
              <Skeleton width="35%" height={10} />
            </View>
            <Skeleton width={56} height={12} />
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({ lines: { flex: 1, gap: SPACING.sm } });
