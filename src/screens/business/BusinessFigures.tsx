import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Skeleton } from '../../components/feedback/Skeleton';
import { MissingRatesBanner } from '../../components/rates/MissingRatesBanner';
import { listCashAccounts } from '../../domain/business/businessCash';
import { useForecast } from '../../hooks/business/useForecast';
import { useDataStore } from '../../state/dataStore';
import { RADII } from '../../theme/metrics';
import { ForecastCard } from './ForecastCard';
import { RunOutBanner } from './RunOutBanner';
import { RunwayCard } from './RunwayCard';

/** The runway and the forecast, or the step that they need first. */
export function BusinessFigures(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const forecast = useForecast();
  const cashAccounts = listCashAccounts(useDataStore((state) => state.accounts));
  const namesWithoutBalance = cashAccounts
    .filter(({ balance }) => !balance)
    .map(({ name }) => name);
  const missingBalanceBanner = namesWithoutBalance.length > 0 && (
    <Banner
      tone="caution"
      message={t('business.accounts.missingBalance', { names: namesWithoutBalance.join(', ') })}
      action={{ label: t('accounts.title'), onPress: () => navigation.navigate('Accounts') }}
    />
  );

  if (!forecast) {
    return (
      <>
        <Skeleton height={160} radius={RADII.lg} />
        <Skeleton height={210} radius={RADII.lg} />
      </>
    );
  }
  if (cashAccounts.length === 0) {
    return (
      <EmptyState
        icon="briefcase-outline"
        title={t('business.accounts.emptyTitle')}
        message={t('business.accounts.emptyMessage')}
        action={{
          label: t('business.accounts.choose'),
          onPress: () => navigation.navigate('BusinessAccounts'),
        }}
      />
    );
  }
  if (missingBalanceBanner && namesWithoutBalance.length === cashAccounts.length) {
    return missingBalanceBanner;
  }
  return (
    <>
      <RunwayCard forecast={forecast} />
      {missingBalanceBanner}
      <MissingRatesBanner currencies={forecast.missingCurrencies} />
      <RunOutBanner forecast={forecast} />
      <ForecastCard forecast={forecast} onDetailsPress={() => navigation.navigate('Forecast')} />
    </>
  );
}
