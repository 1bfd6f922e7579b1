import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../domain/errors/AppError';
import { translateError } from '../../i18n/translateError';
import type { Action } from '../Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry?: () => void;
  secondaryAction?: Action;
}

export function ErrorState({ error, onRetry, secondaryAction }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = hasErrorCode(error, 'common/offline');

  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      iconColor={isOffline ? 'text' : 'negative'}
      title={t(isOffline ? 'common.offlineTitle' : 'common.errorTitle')}
      message={translateError(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
      secondaryAction={secondaryAction}
    />
  );
}
