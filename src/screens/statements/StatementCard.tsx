import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import type { Statement } from '../../domain/statements/statement';
import { SPACING } from '../../theme/metrics';
import { useStatementSubtitle } from './useStatementSubtitle';

/** Names the file, its account and its period, above `children`. */
export function StatementCard({
  statement,
  children,
}: PropsWithChildren<{ statement: Statement }>): ReactElement {
  const subtitle = useStatementSubtitle(statement);
  return (
    <Card style={styles.card}>
      <View style={styles.file}>
        <IconCircle icon="document-text-outline" />
        <View style={styles.names}>
          <Text variant="label" numberOfLines={2}>
            {statement.fileName}
          </Text>
          <Text variant="secondary">{subtitle}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  file: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  names: { flex: 1 },
});
