import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { RADII, SPACING } from '../../theme/metrics';
import { createStyles } from '../../theme/theme';

export function QuestionBubble({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  const format = useFormat();

  return (
    <View style={styles.bubble} testID="chat-question">
      <Text color="background" selectable>
        {format.maskAmountsInText(text)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.lg,
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: colors.text,
  },
}));
