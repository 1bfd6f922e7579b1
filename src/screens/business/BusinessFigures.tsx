import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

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
  const hasCashBalance = useDataStore(({ accounts }) =>
    listCashAccounts(accounts).some(({ balance }) => balance),
  );

  if (!forecast) {
    return (
      <>
        <Skeleton height={160} radius={RADII.lg} />
        <Skeleton height={210} radius={RADII.lg} />
      </>
    );
  }
  if (!hasCashBalance) {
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
  return (
    <>
      <RunwayCard forecast={forecast} />
      <MissingRatesBanner currencies={forecast.missingCurrencies} />
      <RunOutBanner forecast={forecast} />
      <ForecastCard forecast={forecast} onDetailsPress={() => navigation.navigate('Forecast')} />
    </>
  );
}
