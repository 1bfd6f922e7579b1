import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { type Action, Button } from '../Button';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconCircle } from '../IconCircle';
import { Text } from '../Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Replaces the icon. */
  illustration?: ReactNode;
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({
  title,
  message,
  icon,
  iconColor,
  illustration,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        {illustration ?? (icon && <IconCircle icon={icon} color={iconColor} size={64} />)}
        <Text role="heading" variant="title" align="center" style={styles.title}>
          {title}
        </Text>
        {!!message && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} />}
      {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: SPACING.gutter },
  content: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  title: { marginTop: SPACING.xs },
});
