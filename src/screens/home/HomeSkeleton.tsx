import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonList } from '../../components/feedback/Skeleton';
import { SPACING } from '../../theme/metrics';

export function HomeSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={116} />
      <Skeleton height={92} />
      <View style={styles.sectionTitle}>
        <Skeleton width={110} height={18} />
      </View>
      <SkeletonList />
    </>
  );
}

const styles = StyleSheet.create({ sectionTitle: { paddingTop: SPACING.md } });
