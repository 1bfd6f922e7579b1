import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SkeletonList } from '../../components/feedback/Skeleton';
import { useBottomClearance } from '../../components/layout/useBottomClearance';
import type { Chat } from '../../hooks/assistant/useChat';
import { useDataStore } from '../../state/dataStore';
import { SPACING } from '../../theme/metrics';
import { PendingReply } from './PendingReply';
import { QuestionBubble } from './QuestionBubble';
import { ReplyMessage } from './ReplyMessage';

const PAGE_MESSAGE_COUNT = 10;

export function MessageList({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation();
  const { messages, pendingText } = chat;
  const scrollViewRef = useRef<ScrollView>(null);
  const scrolledKeyRef = useRef('');
  const [visibleCount, setVisibleCount] = useState(PAGE_MESSAGE_COUNT);
  const isDownloadComplete = useDataStore((state) => state.isDownloadComplete);
  // The composer rides on the keyboard and covers this much of the list.
  const coveredHeight = Math.max(
    0,
    useKeyboardState((state) => state.height) - useBottomClearance(),
  );

  const visibleMessages = messages.slice(-visibleCount);
  const latestStartIndex =
    pendingText === undefined ? Math.max(0, visibleMessages.length - 2) : visibleMessages.length;
  const elements = visibleMessages.map((message) =>
    message.role === 'user' ? (
      <QuestionBubble key={message.id} text={message.text} />
    ) : (
      <ReplyMessage key={message.id} message={message} />
    ),
  );
  const latestKey = `${messages.at(-1)?.id}-${pendingText}-${chat.error?.code}`;
  const isEmpty = messages.length === 0 && pendingText === undefined;

  function scrollToLatest({ nativeEvent }: LayoutChangeEvent): void {
    // Showing earlier messages moves the latest one too, and must not scroll.
    if (isEmpty || scrolledKeyRef.current === latestKey) return;
    scrolledKeyRef.current = latestKey;
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y - SPACING.sm, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, { paddingBottom: SPACING.md + coveredHeight }]}
    >
      {isEmpty && !isDownloadComplete && <SkeletonList rowCount={3} />}
      {isEmpty && isDownloadComplete && (
        <EmptyState
          icon="chatbubbles-outline"
          title={t('assistant.empty.title')}
          message={t('assistant.empty.message')}
        />
      )}
      {messages.length > visibleCount && (
        <Button
          variant="text"
          label={t('assistant.showEarlier')}
          onPress={() => setVisibleCount(visibleCount + PAGE_MESSAGE_COUNT)}
        />
      )}
      {elements.slice(0, latestStartIndex)}
      {/* A new key lays it out again, which scrolls the latest question into view. */}
      <View key={latestKey} style={styles.latest} onLayout={scrollToLatest}>
        {elements.slice(latestStartIndex)}
        {pendingText !== undefined && <QuestionBubble text={pendingText} />}
        {pendingText !== undefined && <PendingReply error={chat.error} onRetry={chat.retry} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingTop: SPACING.sm, paddingHorizontal: SPACING.gutter },
  latest: { gap: SPACING.lg },
});
