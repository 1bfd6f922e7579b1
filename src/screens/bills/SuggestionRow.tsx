import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { KIND_APPEARANCE } from '../../components/calendar/kindAppearance';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/lists/ListRow';
import { Text } from '../../components/Text';
import { getNextDueDay, type RecurringSuggestion } from '../../domain/bills/recurringSuggestion';
import { readRrule } from '../../domain/calendar/repeat';
import { useFormat } from '../../hooks/useFormat';
import { describeFrequency } from '../../i18n/calendarText';
import { useDeviceStore } from '../../state/deviceStore';

interface SuggestionRowProps {
  suggestion: RecurringSuggestion;
  onAdd: () => void;
  onDismiss: () => void;
}

/** Below this width, in points at font scale 1, the two controls leave no room for the icon. */
const MIN_ICON_WIDTH = 360;

/** Opens the latest transaction of the series. */
export function SuggestionRow({ suggestion, onAdd, onDismiss }: SuggestionRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const today = useDeviceStore((state) => state.today);
  const { content, isVariable, payments } = suggestion;
  const { kind, title, amountMinor, currency, rrule, start } = content;

  const nextDay = getNextDueDay(suggestion, today);
  const amountText = format.formatMoney(amountMinor, currency, {
    sign: kind === 'payday' ? 'always' : 'auto',
  });
  const detailParts = [
    describeFrequency(readRrule(rrule, start), t),
    nextDay && t('projection.suggestions.next', { day: format.formatDay(nextDay, 'short') }),
    payments.length === 1 && t('projection.suggestions.seenOnce'),
  ];

  return (
    <ListRow
      testID="suggestion-row"
      icon={width / fontScale < MIN_ICON_WIDTH ? undefined : KIND_APPEARANCE[kind].icon}
      iconColor={KIND_APPEARANCE[kind].color}
      title={title}
      onPress={() =>
        navigation.navigate('TransactionEditor', {
          transactionId: payments.at(-1)?.entry.transaction.id,
        })
      }
      trailingControl={
        <View style={styles.controls}>
          <IconButton
            icon="close"
            variant="plain"
            color="textSecondary"
            label={t('projection.suggestions.dismiss', { title })}
            onPress={onDismiss}
          />
          <IconButton
            icon="add"
            label={t('projection.suggestions.add', { title })}
            onPress={onAdd}
          />
        </View>
      }
    >
      <Text variant="secondaryStrong" color={kind === 'payday' ? 'positive' : 'text'} isTabular>
        {isVariable ? `≈ ${amountText}` : amountText}
      </Text>
      <Text variant="secondary">{detailParts.filter(Boolean).join(' · ')}</Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({ controls: { flexDirection: 'row', paddingRight: 6 } });
