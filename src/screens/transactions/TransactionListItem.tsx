import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Checkbox } from '../../components/Checkbox';
import { Icon } from '../../components/Icon';
import { ListCell } from '../../components/lists/ListCell';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { TransactionRow } from '../../components/transactions/TransactionRow';
import type { Transaction } from '../../domain/transactions/transaction';
import { useFormat } from '../../hooks/useFormat';
import { useDataStore } from '../../state/dataStore';
import { SPACING } from '../../theme/metrics';
import { createStyles } from '../../theme/theme';

interface TransactionListItemProps {
  transaction: Transaction;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onToggle: (transaction: Transaction) => void;
  onCategorize: (transaction: Transaction) => void;
}

const SWIPE_ACTION_WIDTH = 84;

export const TransactionListItem = memo(function TransactionListItem(
  props: TransactionListItemProps,
): ReactElement {
  const { transaction, isFirstOfDay, isLastOfDay, isSelected, onToggle, onCategorize } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const hasSwiped = useRef(false);
  const isEditable = useDataStore(
    (state) => state.accounts[transaction.accountId]?.isArchived === false,
  );
  const isSelecting = isSelected !== undefined;

  function toggleSelection(): void {
    if (isEditable) onToggle(transaction);
  }

  /** Observes the touch without becoming its responder. */
  function handleTouchStart(): false {
    hasSwiped.current = false;
    return false;
  }

  function handlePress(): void {
    // The release that ends a swipe can also arrive as a press.
    if (hasSwiped.current) hasSwiped.current = false;
    else if (isSelecting) toggleSelection();
    else navigation.navigate('TransactionEditor', { transactionId: transaction.id });
  }

  function handleSwipe(): void {
    swipeable.current?.close();
    onCategorize(transaction);
  }

  return (
    <View onStartShouldSetResponderCapture={handleTouchStart}>
      {isFirstOfDay && (
        <View style={styles.dayHeader}>
          <SectionHeader
            title={format.capitalize(format.formatRelativeDay(transaction.date, 'long'))}
          />
        </View>
      )}
      <ListCell isFirst={isFirstOfDay} isLast={isLastOfDay}>
        <Swipeable
          ref={swipeable}
          enabled={isEditable && !isSelecting}
          overshootRight={false}
          childrenContainerStyle={styles.row}
          onSwipeableOpenStartDrag={() => (hasSwiped.current = true)}
          onSwipeableWillOpen={handleSwipe}
          renderRightActions={() => (
            <View aria-hidden style={styles.swipeAction}>
              <Icon name="pricetag-outline" color="background" size={24} />
            </View>
          )}
        >
          <TransactionRow
            transaction={transaction}
            details={['category', 'account']}
            onPress={handlePress}
            onLongPress={toggleSelection}
            leadingControl={
              isSelecting && (
                <Checkbox
                  label={transaction.description || t(`categories.names.${transaction.category}`)}
                  isChecked={isSelected}
                  isDisabled={!isEditable}
                  onChange={toggleSelection}
                />
              )
            }
          />
        </Swipeable>
      </ListCell>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  dayHeader: { paddingTop: SPACING.xs },
  row: { backgroundColor: colors.surface },
  swipeAction: {
    width: SWIPE_ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.text,
  },
}));
