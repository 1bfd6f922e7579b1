import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../components/ChipGroup';
import { showUpgradePrompt } from '../../components/feedback/showUpgradePrompt';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Section } from '../../components/lists/Section';
import type { NetWorth, NetWorthSource } from '../../domain/netWorth/getNetWorth';
import { useNetWorth } from '../../hooks/netWorth/useNetWorth';
import { BalanceSplit } from './BalanceSplit';
import { NetWorthOverview } from './NetWorthOverview';
import { SubtotalRow } from './SubtotalRow';

interface SubtotalsViewProps {
  netWorth: NetWorth & { source: NetWorthSource };
  displayCurrency: string;
  rateCurrencies: readonly string[];
}

/** Net worth without one total: every currency's subtotal, and the details of the chosen currency. */
export function SubtotalsView({
  netWorth,
  displayCurrency,
  rateCurrencies,
}: SubtotalsViewProps): ReactElement {
  const { t } = useTranslation();
  const [chosenCurrency, setChosenCurrency] = useState(displayCurrency);
  const currencies = netWorth.subtotals
    .map((subtotal) => subtotal.currency)
    .sort((a, b) => Number(b === displayCurrency) - Number(a === displayCurrency));
  const currency = currencies.includes(chosenCurrency) ? chosenCurrency : currencies[0];
  const { source, total } = useNetWorth(netWorth.source.scope, currency);

  return (
    <>
      <ChipGroup
        label={t('common.currency')}
        options={currencies.map((code) => ({
          value: code,
          label: t('money.netWorth.inCurrency', { currency: code }),
        }))}
        value={currency}
        onChange={setChosenCurrency}
      />
      {total && (
        <NetWorthOverview source={source} summary={total} rateCurrencies={rateCurrencies} />
      )}
      <Section title={t('money.netWorth.byCurrency')}>
        <ListGroup>
          {netWorth.subtotals.map((subtotal) => (
            <SubtotalRow key={subtotal.currency} {...subtotal} />
          ))}
          {netWorth.isTotalLocked && (
            <ListRow
              icon="lock-closed-outline"
              title={t('money.netWorth.lockedTitle')}
              subtitle={t('money.netWorth.lockedMessage', { currency: displayCurrency })}
              subtitleLineCount={0}
              hasChevron
              onPress={() => showUpgradePrompt('consolidation')}
            />
          )}
        </ListGroup>
      </Section>
      {total && total.countries.length > 1 && <BalanceSplit summary={total} />}
    </>
  );
}
