import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import type { LabelledText } from '../../domain/business/invoiceDocument';
import { SPACING } from '../../theme/metrics';

interface AmountLineProps extends LabelledText {
  variant?: 'body' | 'secondary' | 'heading';
}

/** A label with its amount at the right edge, or on the next line when the two do not fit. */
export function AmountLine({ label, text, variant = 'body' }: AmountLineProps): ReactElement {
  return (
    <View accessible style={styles.line}>
      <Text variant={variant} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant} isTabular>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
});
