import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/feedback/Banner';
import { Skeleton } from '../../components/feedback/Skeleton';
import type { AppError } from '../../domain/errors/AppError';
import { useUsage } from '../../hooks/useUsage';
import { translateError } from '../../i18n/translateError';
import { SPACING } from '../../theme/metrics';

interface PendingReplyProps {
  error: AppError | null;
  onRetry: () => void;
}

export function PendingReply({ error, onRetry }: PendingReplyProps): ReactElement {
  const { t } = useTranslation();
  const { remainingCount } = useUsage('questions');

  if (error) {
    const isRetryable = error.code !== 'common/plan-limit' || remainingCount > 0;
    return (
      <Banner
        tone="negative"
        message={translateError(error)}
        action={isRetryable ? { label: t('common.retry'), onPress: onRetry } : undefined}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('assistant.thinking')} style={styles.lines}>
      <Skeleton width="90%" height={16} />
      <Skeleton width="55%" height={16} />
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACING.sm },
});
