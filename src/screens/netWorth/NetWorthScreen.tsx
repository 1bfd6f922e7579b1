import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScopeSwitch } from '../../components/business/ScopeSwitch';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Skeleton, SkeletonList } from '../../components/feedback/Skeleton';
import { showError } from '../../components/feedback/toast';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { CurrencyChip } from '../../components/pickers/CurrencyChip';
import { DISPLAY_CURRENCY_CODES } from '../../domain/money/currencies';
import { isInScope, type MoneyScope } from '../../domain/spending/moneyScope';
import { useNetWorth } from '../../hooks/netWorth/useNetWorth';
import { useAreFiguresReady } from '../../hooks/useAreFiguresReady';
import { pullChanges, updatePreferences } from '../../state/dataActions';
import { useDataStore } from '../../state/dataStore';
import { selectDisplayCurrency } from '../../state/rates/currencySelectors';
import { RADII } from '../../theme/metrics';
import { BalanceSplit } from './BalanceSplit';
import { NetWorthOverview } from './NetWorthOverview';
import { SubtotalsView } from './SubtotalsView';

export function NetWorthScreen(): ReactElement {
  const { t } = useTranslation();
  const areFiguresReady = useAreFiguresReady();
  const displayCurrency = useDataStore(selectDisplayCurrency);

  const label = t('money.netWorth.displayCurrency');
  const currencyChip = (
    <CurrencyChip
      label={label}
      value={displayCurrency}
      codes={DISPLAY_CURRENCY_CODES}
      onChange={(currency) =>
        updatePreferences(label, { displayCurrency: currency }).catch(showError)
      }
    />
  );

  return (
    <Screen
      header={<StackHeader title={t('money.netWorth.title')} actions={currencyChip} />}
      onRefresh={pullChanges}
    >
      {areFiguresReady ? (
        <NetWorthContent />
      ) : (
        <>
          <Skeleton width={220} height={50} />
          <Skeleton height={240} radius={RADII.lg} />
          <SkeletonList rowCount={3} />
        </>
      )}
    </Screen>
  );
}

function NetWorthContent(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [scope, setScope] = useState<MoneyScope>('all');
  const netWorth = useNetWorth(scope);
  const { source, subtotals, total } = netWorth;
  const displayCurrency = source.converter.currency;
  const rateCurrencies = [displayCurrency, ...subtotals.map((subtotal) => subtotal.currency)];
  const omittedNames = source.accounts
    .filter((account) => !account.isArchived && !account.balance && isInScope(scope, account))
    .map((account) => account.name);

  return (
    <>
      <ScopeSwitch value={scope} onChange={setScope} />
      {subtotals.length === 0 && (
        <EmptyState
          icon="globe-outline"
          title={t('money.netWorth.emptyTitle')}
          message={t('money.netWorth.emptyMessage')}
          action={{
            label: t('money.netWorth.addAccount'),
            onPress: () => navigation.navigate('AddAccount'),
          }}
        />
      )}
      {total && (
        <NetWorthOverview source={source} summary={total} rateCurrencies={rateCurrencies} />
      )}
      {total && <BalanceSplit summary={total} />}
      {!total && subtotals.length > 0 && (
        <SubtotalsView
          netWorth={netWorth}
          displayCurrency={displayCurrency}
          rateCurrencies={rateCurrencies}
        />
      )}
      {omittedNames.length > 0 && (
        <Banner
          message={t('money.netWorth.withoutBalance', { accounts: omittedNames.join(', ') })}
        />
      )}
    </>
  );
}
