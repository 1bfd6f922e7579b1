import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/feedback/Banner';
import { confirmAction } from '../../components/feedback/dialog';
import { showError } from '../../components/feedback/toast';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { useChat } from '../../hooks/assistant/useChat';
import { useUsage } from '../../hooks/useUsage';
import { useDeviceStore } from '../../state/deviceStore';
import { SPACING } from '../../theme/metrics';
import { ChatFooter } from './ChatFooter';
import { MessageList } from './MessageList';

export function AssistantScreen(): ReactElement {
  const { t } = useTranslation();
  const chat = useChat();
  const { remainingCount, limit } = useUsage('questions');
  const isOnline = useDeviceStore((state) => state.isOnline);

  async function confirmClear(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('assistant.clear.title'),
      message: t('assistant.clear.message'),
      confirmLabel: t('assistant.clear.action'),
      isDestructive: true,
    });
    if (isConfirmed) await chat.clear().catch(showError);
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title={t('assistant.title')}
          overline={
            limit === Infinity
              ? t('assistant.unlimited')
              : t('assistant.remaining', { remaining: remainingCount, limit })
          }
          actions={
            chat.messages.length > 0 && (
              <IconButton
                icon="trash-outline"
                label={t('assistant.clear.action')}
                onPress={confirmClear}
                isDisabled={!isOnline || chat.isSending}
              />
            )
          }
        />
      }
      footer={<ChatFooter chat={chat} />}
    >
      <View style={styles.disclaimer}>
        <Banner icon="school-outline" message={t('assistant.disclaimer')} />
      </View>
      <MessageList chat={chat} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  disclaimer: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
});
