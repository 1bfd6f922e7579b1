import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Action } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';

interface FinanceTileProps extends Action {
  icon: IconName;
  /** A short figure or status. Absent while it loads. */
  detail?: string;
  /** Takes a whole row of the grid, with its content on one line. */
  isWide?: boolean;
}

/** Below this width, in points at font scale 1, the grid has two columns instead of three. */
const THREE_COLUMN_WIDTH = 360;

export function FinanceTile({
  icon,
  label,
  detail,
  isWide,
  onPress,
}: FinanceTileProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < THREE_COLUMN_WIDTH ? '45%' : '30%';

  return (
    <Card
      accessibilityLabel={detail ? `${label}, ${detail}` : label}
      onPress={onPress}
      style={[styles.tile, isWide ? styles.wideTile : { flexBasis }]}
    >
      <Icon name={icon} size={22} />
      <Text
        variant="secondaryStrong"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={isWide ? styles.wideLabel : styles.label}
      >
        {label}
      </Text>
      <Text variant="caption" weight={400} numberOfLines={2}>
        {detail ?? '…'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: SPACING.md },
  wideTile: { flexBasis: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { marginTop: SPACING.sm },
  wideLabel: { flex: 1 },
});
