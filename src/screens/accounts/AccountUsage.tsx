import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { countLimitedAccounts } from '../../domain/accounts/accountLimit';
import { PLAN_LIMITS } from '../../domain/plans/planLimits';
import { useDataStore } from '../../state/dataStore';
import { SPACING } from '../../theme/metrics';

/** Renders nothing on a plan without an account limit. */
export function AccountUsage(): ReactElement | null {
  const { t } = useTranslation();
  const limit = useDataStore((state) => PLAN_LIMITS[state.user?.plan ?? 'free'].accounts);
  const usedCount = useDataStore((state) => countLimitedAccounts(Object.values(state.accounts)));
  if (limit === Infinity) return null;

  const label = t('accounts.usage', { used: usedCount, limit });
  return (
    <View style={styles.usage}>
      <ProgressBar ratio={usedCount / limit} label={label} height={4} />
      <Text aria-hidden variant="secondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  usage: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
