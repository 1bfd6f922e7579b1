import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { Banner } from '../../components/feedback/Banner';
import { Screen } from '../../components/layout/Screen';
import { useBackButton } from '../../components/sheets/useBackButton';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { translateError } from '../../i18n/translateError';
import { useDeviceStore } from '../../state/deviceStore';
import { unlockApp, useAppLockStore } from '../../state/settings/appLock';
import { SPACING } from '../../theme/metrics';

export function LockScreen(): ReactElement {
  const { t } = useTranslation();
  const { run, error } = useAsyncAction();
  const isForeground = useDeviceStore((state) => state.isForeground);
  const isPromptDue = useAppLockStore((state) => state.isPromptDue);
  const showPrompt = useEffectEvent(() => void run(unlockApp));

  useBackButton(true, () => BackHandler.exitApp());
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (isForeground && isPromptDue) showPrompt();
  }, [isForeground, isPromptDue]);

  return (
    <Screen
      footer={
        <>
          {error && <Banner tone="negative" message={translateError(error)} />}
          <Button
            icon="lock-open-outline"
            label={t('settings.lock.unlock')}
            onPress={() => run(unlockApp)}
          />
        </>
      }
    >
      <View style={styles.content}>
        <BrandMark size={88} />
        <Text role="heading" variant="display" align="center" style={styles.title}>
          {t('settings.lock.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('settings.lock.message')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  title: { marginTop: SPACING.lg },
});
