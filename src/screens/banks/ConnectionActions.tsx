import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, type Action } from '../../components/Button';
import { askChoice, confirmAction } from '../../components/feedback/dialog';
import { showUpgradePrompt } from '../../components/feedback/showUpgradePrompt';
import { showError, showToast } from '../../components/feedback/toast';
import { Text } from '../../components/Text';
import type { BankConnection } from '../../domain/banks/bankConnection';
import { getConnectionState } from '../../domain/banks/connectionRules';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { disconnectBank, useBankSyncStore } from '../../state/banks/bankActions';
import { useDeviceStore } from '../../state/deviceStore';
import { SPACING } from '../../theme/metrics';
import { openReconnect } from './bankNavigation';
import { syncBankWithToast } from './syncBankWithToast';

export function ConnectionActions({ connection }: { connection: BankConnection }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useDeviceStore((device) => device.isOnline);
  const isSyncing = useBankSyncStore(({ syncingIds }) => syncingIds.includes(connection.id));
  const disconnection = useAsyncAction();
  const { id, institutionName: bank, rejectedRowCount } = connection;
  const state = getConnectionState(connection);

  function getMainAction(): Action {
    switch (state) {
      case 'paused':
        return {
          label: t('banks.connections.resume'),
          onPress: () => showUpgradePrompt('connections'),
        };
      case 'needs_reauth':
        return {
          label: t('banks.connections.reconnect'),
          onPress: () => openReconnect(connection),
        };
      default:
        return { label: t('banks.connections.syncNow'), onPress: () => syncBankWithToast(id) };
    }
  }

  async function handleDisconnect(): Promise<void> {
    const { isRevokedAtBank } = await disconnectBank(id);
    const title = t('banks.disconnect.done', { bank });
    if (isRevokedAtBank) return showToast(title, { tone: 'success' });
    await askChoice({
      title,
      message: t('banks.disconnect.notConfirmed', { bank }),
      choices: [],
      cancelLabel: t('common.ok'),
    });
  }

  async function confirmDisconnect(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('banks.disconnect.title', { bank }),
      message: t('banks.disconnect.message'),
      confirmLabel: t('banks.connections.disconnect'),
      isDestructive: true,
    });
    if (isConfirmed) await disconnection.run(() => handleDisconnect().catch(showError));
  }

  return (
    <View style={styles.container}>
      {state !== 'active' && <Text variant="secondary">{t(`banks.statusMessage.${state}`)}</Text>}
      {!!rejectedRowCount && (
        <Text variant="secondary" color="caution">
          {t('banks.connections.rejectedRows', { count: rejectedRowCount })}
        </Text>
      )}
      <View style={styles.buttons}>
        <Button size="small" {...getMainAction()} isLoading={isSyncing} isDisabled={!isOnline} />
        <Button
          size="small"
          variant="secondary"
          label={t('banks.connections.disconnect')}
          isLoading={disconnection.isRunning}
          isDisabled={!isOnline || isSyncing}
          onPress={confirmDisconnect}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, padding: SPACING.lg, paddingVertical: SPACING.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
