import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isSpendingCategory } from '../../domain/categories/categoryIds';
import { getMonth } from '../../domain/dates/day';
import type { Transaction } from '../../domain/transactions/transaction';
import { useConvertedText } from '../../hooks/accounts/useConvertedText';
import { useFormat } from '../../hooks/useFormat';
import { useDataStore } from '../../state/dataStore';
import { CategoryIcon } from '../categories/CategoryIcon';
import { ListRow, type ListRowProps } from '../lists/ListRow';

type TransactionDetail = 'date' | 'category' | 'account';

interface TransactionRowProps extends Pick<
  ListRowProps,
  'onPress' | 'onLongPress' | 'leadingControl'
> {
  transaction: Transaction;
  /** The parts of the second line. */
  details?: readonly TransactionDetail[];
}

/** Opens the transaction's editor unless `onPress` is given. */
export function TransactionRow({
  transaction,
  details = ['date', 'account'],
  ...rowProps
}: TransactionRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, accountId, date, amountMinor, currency, description, category } = transaction;
  const accountName = useDataStore((state) => state.accounts[accountId]?.name);
  const convertedText = useConvertedText(Math.abs(amountMinor), currency, getMonth(date));

  const categoryName = t(`categories.names.${category}`);
  const isRefund = amountMinor > 0 && isSpendingCategory(category);
  const detailTexts = {
    date: format.capitalize(format.formatRelativeDay(date)),
    category: description === '' ? undefined : categoryName,
    account: accountName,
  };
  const subtitleParts = [
    isRefund && t('transactions.kinds.refund'),
    ...details.map((detail) => detailTexts[detail]),
  ];

  return (
    <ListRow
      testID="transaction-row"
      leading={<CategoryIcon category={category} />}
      title={description || categoryName}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      subtitleLineCount={1}
      value={format.formatMoney(amountMinor, currency, { sign: 'always' })}
      valueColor={amountMinor > 0 && category !== 'transfer' ? 'positive' : 'text'}
      secondaryValue={convertedText}
      {...rowProps}
      onPress={
        rowProps.onPress ?? (() => navigation.navigate('TransactionEditor', { transactionId: id }))
      }
    />
  );
}
