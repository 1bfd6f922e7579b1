import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow, type ListRowProps } from '../../components/lists/ListRow';
import { Section } from '../../components/lists/Section';
import { Text } from '../../components/Text';
import type { AccountProjection, BalanceChange } from '../../domain/projection/projectBalances';
import { useFormat } from '../../hooks/useFormat';
import { OccurrenceSummaryRow } from '../bills/OccurrenceSummaryRow';

/** Every projected change of one account, each with the balance that it leaves. */
export function BalanceChanges({ projection }: { projection: AccountProjection }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { account, changes } = projection;

  function getAmountProps({ amountMinor, balanceMinor }: BalanceChange): Partial<ListRowProps> {
    const isOverdrawn = balanceMinor < 0 && account.type !== 'card';
    return {
      value: format.formatMoney(amountMinor, account.currency, { sign: 'always' }),
      trailing: (
        <Text
          variant="caption"
          weight={isOverdrawn ? 600 : 400}
          color={isOverdrawn ? 'negative' : 'textSecondary'}
          isTabular
        >
          {format.formatMoney(balanceMinor, account.currency)}
        </Text>
      ),
    };
  }

  return (
    <Section title={t('projection.balance.changes')}>
      <ListGroup footnote={t('projection.balance.hint')}>
        {changes.map((change) => {
          const { key, day, title, occurrence } = change;
          return occurrence ? (
            <OccurrenceSummaryRow
              key={key}
              occurrence={occurrence}
              {...getAmountProps(change)}
              onPress={() =>
                navigation.navigate('ItemEditor', {
                  itemId: occurrence.itemId,
                  originalDay: occurrence.originalDay,
                })
              }
            />
          ) : (
            <ListRow
              key={key}
              icon="swap-vertical-outline"
              title={title || format.formatDay(day)}
              subtitle={title && format.capitalize(format.formatRelativeDay(day))}
              {...getAmountProps(change)}
              onPress={() => navigation.navigate('TransactionEditor', { transactionId: key })}
            />
          );
        })}
        {changes.length === 0 && (
          <ListRow
            icon="add"
            title={t('projection.balance.noChanges')}
            subtitle={t('projection.bills.add')}
            onPress={() =>
              navigation.navigate('ItemEditor', {
                draft: { kind: 'bill', accountId: account.id, currency: account.currency },
              })
            }
          />
        )}
      </ListGroup>
    </Section>
  );
}
