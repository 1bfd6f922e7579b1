import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../theme/metrics';
import type { Action } from '../Button';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface SectionHeaderProps {
  title: string;
  /** Secondary text at the trailing edge, such as a total. */
  detail?: string;
  action?: Action;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {!!detail && (
        <Text variant="secondaryStrong" color="textSecondary" isTabular>
          {detail}
        </Text>
      )}
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="secondaryStrong" color="textSecondary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.md,
    minHeight: SIZES.touchTarget,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  action: {
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
