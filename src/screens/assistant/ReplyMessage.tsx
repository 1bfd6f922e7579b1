import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../../components/lists/ListGroup';
import { Text } from '../../components/Text';
import { isCountedReply, type ChatMessage } from '../../domain/assistant/chatMessage';
import { useFormat } from '../../hooks/useFormat';
import { SPACING } from '../../theme/metrics';
import { FigureRow } from './FigureRow';
import { splitByAmounts } from './splitByAmounts';

export function ReplyMessage({ message }: { message: ChatMessage }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { text, replyType = 'answer', figures = [] } = message;
  const parts = splitByAmounts(
    text,
    figures.map(({ amountText }) => amountText),
  );

  return (
    <View style={styles.reply} testID="chat-reply">
      <Text selectable aria-live="polite" style={styles.text}>
        {parts.map((part, index) => (
          <Text key={index} weight={index % 2 === 1 ? 700 : 400} style={styles.text}>
            {format.maskAmountsInText(part)}
          </Text>
        ))}
      </Text>
      {figures.length > 0 && (
        <ListGroup title={t('assistant.figuresUsed')}>
          {figures.map((figure, index) => (
            <FigureRow key={index} figure={figure} />
          ))}
        </ListGroup>
      )}
      {!isCountedReply(replyType) && <Text variant="caption">{t('assistant.notCounted')}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  reply: { gap: SPACING.xs },
  text: { fontSize: 16, lineHeight: 24 },
});
