import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { SectionHeader, type SectionHeaderProps } from './SectionHeader';

export function Section({
  children,
  ...headerProps
}: PropsWithChildren<SectionHeaderProps>): ReactElement {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
