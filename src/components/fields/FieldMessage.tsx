import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Text } from '../Text';

export interface FieldMessageProps {
  error?: string;
  /** Shown while there is no `error`. */
  hint?: string;
}

export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  if (error) {
    return (
      <Text
        role="alert"
        aria-live="polite"
        variant="secondary"
        color="negative"
        style={styles.message}
      >
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text variant="secondary" style={styles.message}>
      {hint}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({ message: { paddingHorizontal: SPACING.xs, paddingTop: 6 } });
