import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';

interface AuthIntroProps {
  title: string;
  message: string;
}

const MIN_HERO_WIDTH = 375;
const MIN_HERO_HEIGHT = 740;

export function AuthIntro({ title, message }: AuthIntroProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isCompact = width < MIN_HERO_WIDTH || height < MIN_HERO_HEIGHT;

  return (
    <View style={[styles.intro, { paddingTop: isCompact ? SPACING.gutter : 56 }]}>
      <BrandMark size={isCompact ? 48 : 64} />
      <Text role="heading" variant={isCompact ? 'display' : 'hero'} style={styles.title}>
        {title}
      </Text>
      <Text variant="button" weight={400} color="textSecondary">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.md, paddingBottom: SPACING.md },
  title: { marginTop: SPACING.md },
});
