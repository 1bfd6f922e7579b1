import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Section } from '../../components/lists/Section';
import { allocatePercentages } from '../../domain/money/allocateAmount';
import { getCountryFlag, getCurrencyFlag } from '../../domain/money/countries';
import type { BalanceGroup, BalanceSummary } from '../../domain/netWorth/summarizeBalances';
import { useFormat } from '../../hooks/useFormat';

/** The parts of a total by country or by currency. */
export function BalanceSplit({ summary }: { summary: BalanceSummary }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [isByCountry, setIsByCountry] = useState(true);

  const groups = isByCountry ? summary.countries : summary.currencies;
  const amountsMinor = groups.map((group) => group.convertedMinor ?? 0);
  const percentages = allocatePercentages(amountsMinor);
  // A share of the total has no meaning beside a negative part.
  const hasShares = groups.length > 1 && amountsMinor.every((amountMinor) => amountMinor >= 0);

  function formatNativeAmounts({ subtotals }: BalanceGroup): string | undefined {
    const entries = Object.entries(subtotals);
    if (entries.every(([currency]) => currency === summary.currency)) return undefined;
    return entries
      .map(([currency, amountMinor]) => format.formatMoney(amountMinor, currency))
      .join('\n');
  }

  function openAccounts({ balances }: BalanceGroup): void {
    const [onlyBalance] = balances.length === 1 ? balances : [];
    if (onlyBalance) navigation.navigate('AccountDetail', { accountId: onlyBalance.account.id });
    else navigation.navigate('Accounts');
  }

  const byCountry = t('money.netWorth.byCountry');
  const byCurrency = t('money.netWorth.byCurrency');
  const toggleAction = {
    label: isByCountry ? byCurrency : byCountry,
    onPress: () => setIsByCountry(!isByCountry),
  };

  return (
    <Section
      title={isByCountry ? byCountry : byCurrency}
      action={summary.currencies.length > 1 ? toggleAction : undefined}
    >
      <ListGroup>
        {groups.map((group, index) => {
          const { code, balances, convertedMinor } = group;
          const countText = t('money.netWorth.accountCount', { count: balances.length });
          const shareText =
            hasShares &&
            convertedMinor !== null &&
            format.formatPercent((percentages[index] ?? 0) / 100);
          return (
            <ListRow
              key={code}
              glyph={isByCountry ? getCountryFlag(code) : getCurrencyFlag(code)}
              title={isByCountry ? format.getCountryName(code) : code}
              subtitle={[countText, shareText].filter(Boolean).join(' · ')}
              value={
                convertedMinor === null
                  ? t('money.rates.none')
                  : format.formatMoney(convertedMinor, summary.currency)
              }
              secondaryValue={formatNativeAmounts(group)}
              onPress={() => openAccounts(group)}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
