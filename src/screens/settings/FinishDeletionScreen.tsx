import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/feedback/EmptyState';
import { showError } from '../../components/feedback/toast';
import { Screen } from '../../components/layout/Screen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDeviceStore } from '../../state/deviceStore';
import { signOut } from '../../state/sessionActions';
import { useTheme } from '../../theme/theme';
import { deleteUserWithToast } from './deleteUserWithToast';

/** Replaces the app while `user.isDeleting`, and finishes the deletion. */
export function FinishDeletionScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { run, error } = useAsyncAction();
  const isOnline = useDeviceStore((state) => state.isOnline);
  const finishDeletion = useEffectEvent(() => void run(deleteUserWithToast));

  useEffect(() => {
    if (isOnline) finishDeletion();
  }, [isOnline]);

  return (
    <Screen>
      <View style={styles.content}>
        {error || !isOnline ? (
          <EmptyState
            icon="alert-circle-outline"
            iconColor="negative"
            title={t('settings.deletion.interrupted.title')}
            message={t('settings.deletion.interrupted.text')}
            action={{ label: t('common.retry'), onPress: () => run(deleteUserWithToast) }}
            secondaryAction={{
              label: t('auth.signOut.action'),
              onPress: () => signOut().catch(showError),
            }}
          />
        ) : (
          <EmptyState
            illustration={
              <ActivityIndicator
                size="large"
                aria-label={t('common.loading')}
                color={colors.textSecondary}
              />
            }
            title={t('settings.deletion.running.title')}
            message={t('settings.deletion.running.text')}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
