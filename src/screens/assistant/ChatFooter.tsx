import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Banner } from '../../components/feedback/Banner';
import { showUpgradePrompt } from '../../components/feedback/showUpgradePrompt';
import type { Chat } from '../../hooks/assistant/useChat';
import { useSuggestions } from '../../hooks/assistant/useSuggestions';
import { useAreFiguresReady } from '../../hooks/useAreFiguresReady';
import { useFormat } from '../../hooks/useFormat';
import { useUsage } from '../../hooks/useUsage';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';
import { OfflineBanner } from '../sync/OfflineBanner';
import { Composer } from './Composer';

export function ChatFooter({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [draft, setDraft] = useState('');
  const suggestions = useSuggestions(chat.messages);
  const { remainingCount, resetDay } = useUsage('questions');
  const isOnline = useDeviceStore((state) => state.isOnline);
  const isHistoryLoaded = useDataStore((state) => state.isHistoryLoaded);
  const isReady = useAreFiguresReady() && isHistoryLoaded;

  if (remainingCount === 0) {
    return (
      <Banner
        tone="caution"
        icon="sparkles-outline"
        message={t('assistant.limitReached', { day: format.formatDay(resetDay, 'short') })}
        action={{
          label: t('assistant.upgrade'),
          onPress: () => void showUpgradePrompt('questions'),
        }}
      />
    );
  }

  function sendDraft(): void {
    chat.ask(draft);
    setDraft('');
    Keyboard.dismiss();
  }

  return (
    <>
      <OfflineBanner message={t('assistant.offline')} />
      {isOnline && !isReady && <Banner icon="sync-outline" message={t('assistant.loading')} />}
      {isOnline && isReady && (
        <ChipRow>
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => chat.ask(suggestion)} />
          ))}
        </ChipRow>
      )}
      <Composer
        value={draft}
        onChangeText={setDraft}
        canSend={isOnline && isReady && !chat.isSending && draft.trim() !== ''}
        onSend={sendDraft}
      />
    </>
  );
}
