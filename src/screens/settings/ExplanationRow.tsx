import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';

interface ExplanationRowProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  text: string;
}

/** A row of a `ListGroup` whose text is never truncated. */
export function ExplanationRow({ icon, color, title, text }: ExplanationRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <IconCircle icon={icon} color={color} />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text variant="secondary">{text}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 2, justifyContent: 'center' },
});
