import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Text } from '../Text';

interface TabHeaderProps {
  title: string;
  /** The secondary line above the title. */
  overline?: string;
  actions?: ReactNode;
}

const COMPACT_WIDTH = 360;

export function TabHeader({ title, overline, actions }: TabHeaderProps): ReactElement {
  const isCompact = useWindowDimensions().width < COMPACT_WIDTH;

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {!!overline && (
          <Text variant="secondary" weight={500}>
            {overline}
          </Text>
        )}
        <Text
          role="heading"
          variant={isCompact ? 'sheetTitle' : 'display'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {title}
        </Text>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
  },
  titles: { flex: 1 },
});
