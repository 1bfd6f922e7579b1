import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { InvertedTheme } from '../theme/InvertedTheme';
import { RADII, SPACING } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  /** `inverted` also inverts the theme, so that children need no colour overrides. */
  variant?: 'plain' | 'inverted';
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  variant = 'plain',
  onPress,
  accessibilityLabel,
  style,
  testID,
  children,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];
  const content = variant === 'inverted' ? <InvertedTheme>{children}</InvertedTheme> : children;

  if (!onPress) {
    return (
      <View testID={testID} style={cardStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      testID={testID}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={cardStyle}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: RADII.lg, padding: SPACING.lg },
  plain: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  inverted: { backgroundColor: colors.text, padding: 18 },
}));
