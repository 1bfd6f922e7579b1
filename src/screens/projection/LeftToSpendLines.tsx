import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ACCOUNT_TYPE_ICONS } from '../../components/accounts/accountIcons';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Section } from '../../components/lists/Section';
import { type CurrencyAmount, sumByCurrency } from '../../domain/money/sumByCurrency';
import type {
  BalanceLine,
  LeftToSpend,
  OccurrenceLine,
} from '../../domain/projection/getLeftToSpend';
import { useFormat } from '../../hooks/useFormat';
import { OccurrenceSummaryRow } from '../bills/OccurrenceSummaryRow';

/** The terms of the sum, in the order in which it is explained. */
export function LeftToSpendLines({ leftToSpend }: { leftToSpend: LeftToSpend }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { balanceLines, cardLines, billLines, unclearedLines, lastDay } = leftToSpend;

  return (
    <>
      <LineGroup title={t('projection.leftToSpend.balances')} lines={balanceLines} />
      <LineGroup title={t('projection.leftToSpend.cards')} lines={cardLines} />
      <LineGroup
        title={t('projection.leftToSpend.bills', { day: format.formatDay(lastDay, 'short') })}
        lines={billLines}
      />
      <LineGroup
        title={t('projection.leftToSpend.uncleared')}
        lines={unclearedLines}
        footnote={t('projection.leftToSpend.unclearedHint')}
      />
    </>
  );
}

interface LineGroupProps {
  title: string;
  lines: readonly (BalanceLine | OccurrenceLine)[];
  footnote?: string;
}

function LineGroup({ title, lines, footnote }: LineGroupProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  if (lines.length === 0) return null;

  const formatLine = ({ amountMinor, currency }: CurrencyAmount): string =>
    format.formatMoney(amountMinor, currency, { sign: 'always' });
  const [sum, ...otherSums] = Object.entries(sumByCurrency(lines));
  const hasSingleSum = sum && otherSums.length === 0 && lines.length > 1;

  return (
    <Section
      title={title}
      detail={hasSingleSum ? formatLine({ currency: sum[0], amountMinor: sum[1] }) : undefined}
    >
      <ListGroup footnote={footnote}>
        {lines.map((line) =>
          'account' in line ? (
            <ListRow
              key={line.account.id}
              testID="sum-line"
              icon={ACCOUNT_TYPE_ICONS[line.account.type]}
              title={line.account.name}
              subtitle={
                line.staleSince
                  ? t('projection.leftToSpend.balanceFrom', {
                      day: format.formatDay(line.staleSince, 'short'),
                    })
                  : line.account.institution
              }
              subtitleColor={line.staleSince ? 'caution' : undefined}
              value={formatLine(line)}
              onPress={() => navigation.navigate('AccountDetail', { accountId: line.account.id })}
            />
          ) : (
            <OccurrenceSummaryRow
              key={line.occurrence.key}
              testID="sum-line"
              occurrence={line.occurrence}
              value={formatLine(line)}
              onPress={() =>
                navigation.navigate('ItemEditor', {
                  itemId: line.occurrence.itemId,
                  originalDay: line.occurrence.originalDay,
                })
              }
            />
          ),
        )}
      </ListGroup>
    </Section>
  );
}
