import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonList } from '../../components/feedback/Skeleton';
import { Screen, useContentPadding } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useRefreshControl } from '../../components/layout/useRefreshControl';
import { MissingRatesBanner } from '../../components/rates/MissingRatesBanner';
import { Text } from '../../components/Text';
import type { Forecast } from '../../domain/business/forecast';
import { useForecast } from '../../hooks/business/useForecast';
import { useFormat } from '../../hooks/useFormat';
import { selectHasBusinessPlan } from '../../state/business/businessSelectors';
import { pullChanges } from '../../state/dataActions';
import { useDataStore } from '../../state/dataStore';
import { RADII, SPACING } from '../../theme/metrics';
import { BusinessOffer } from './BusinessOffer';
import { ForecastCard } from './ForecastCard';
import { ForecastListItem, listForecastRows } from './ForecastListItem';
import { RunOutBanner } from './RunOutBanner';

export function ForecastScreen(): ReactElement {
  const { t } = useTranslation();
  const hasBusinessPlan = useDataStore(selectHasBusinessPlan);
  const forecast = useForecast();

  return (
    <Screen
      header={<StackHeader title={t('business.forecast.screenTitle')} />}
      isScrollable={!hasBusinessPlan || !forecast}
    >
      {!hasBusinessPlan && <BusinessOffer />}
      {hasBusinessPlan && forecast && <ForecastList forecast={forecast} />}
      {hasBusinessPlan && !forecast && (
        <>
          <Skeleton height={260} radius={RADII.lg} />
          <SkeletonList rowCount={4} />
        </>
      )}
    </Screen>
  );
}

function ForecastList({ forecast }: { forecast: Forecast }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(pullChanges);
  const rows = useMemo(() => listForecastRows(forecast.months), [forecast]);
  const { currency, otherSpendingMinor } = forecast;

  const header = (
    <View style={styles.header}>
      <RunOutBanner forecast={forecast} />
      <MissingRatesBanner currencies={forecast.missingCurrencies} />
      <ForecastCard forecast={forecast} chartHeight={170} />
      <Text variant="secondary">{t('business.forecast.explanation')}</Text>
      {otherSpendingMinor > 0 && (
        <Text variant="secondary">
          {t('business.forecast.adjustedExplanation', {
            amount: format.formatMoney(otherSpendingMinor, currency),
          })}
        </Text>
      )}
    </View>
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => <ForecastListItem row={item} currency={currency} />}
      ListHeaderComponent={header}
      contentContainerStyle={contentPadding}
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md } });
