import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { ErrorState } from '../../components/feedback/ErrorState';
import { showError } from '../../components/feedback/toast';
import { Screen } from '../../components/layout/Screen';
import { retryOpening } from '../../state/sessionActions';
import { useSessionStore } from '../../state/sessionStore';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { confirmSignOut } from './confirmSignOut';

/** Shown between signing in and the arrival of the user document. */
export function OpeningScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const error = useSessionStore((state) => state.error);

  return (
    <Screen>
      <View style={styles.content}>
        {error ? (
          <ErrorState
            error={error}
            onRetry={() => retryOpening().catch(showError)}
            secondaryAction={{ label: t('auth.signOut.action'), onPress: confirmSignOut }}
          />
        ) : (
          <View style={styles.progress}>
            <BrandMark />
            <ActivityIndicator aria-label={t('common.loading')} color={colors.textSecondary} />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  progress: { alignItems: 'center', gap: SPACING.xl },
});
