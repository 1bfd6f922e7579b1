import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { showUpgradePrompt } from '../../components/feedback/showUpgradePrompt';
import { Skeleton, SkeletonList } from '../../components/feedback/Skeleton';
import { FigureStrip } from '../../components/FigureStrip';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { MainFigure } from '../../components/MainFigure';
import { MissingRatesBanner } from '../../components/rates/MissingRatesBanner';
import { Text } from '../../components/Text';
import type { LeftToSpend } from '../../domain/projection/getLeftToSpend';
import { useLeftToSpend } from '../../hooks/projection/useLeftToSpend';
import { useAreFiguresReady } from '../../hooks/useAreFiguresReady';
import { useFormat } from '../../hooks/useFormat';
import { describeSpendingPeriod } from '../../i18n/projectionText';
import { pullChanges } from '../../state/dataActions';
import { useDataStore } from '../../state/dataStore';
import { selectDisplayCurrency } from '../../state/rates/currencySelectors';
import { SPACING } from '../../theme/metrics';
import type { ScreenProps } from '../routes';
import { LeftToSpendLines } from './LeftToSpendLines';
import { ProjectionLinkRow } from './ProjectionLinkRow';

export function LeftToSpendScreen({ navigation }: ScreenProps<'LeftToSpend'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const areFiguresReady = useAreFiguresReady();
  const displayCurrency = useDataStore(selectDisplayCurrency);
  const leftToSpend = useLeftToSpend();
  const header = <StackHeader title={t('projection.leftToSpend.title')} />;

  if (!areFiguresReady) {
    return (
      <Screen header={header}>
        <Skeleton height={100} radius={20} />
        <SkeletonList rowCount={4} />
      </Screen>
    );
  }
  if (!leftToSpend) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="wallet-outline"
          title={t('projection.leftToSpend.noAccount')}
          action={{ label: t('accounts.add'), onPress: () => navigation.navigate('AddAccount') }}
        />
      </Screen>
    );
  }

  const { total, isTotalLocked, staleSince, unknownBills } = leftToSpend;
  const unknownTitles = [...new Set(unknownBills.map(({ content }) => content.title))].join(', ');
  return (
    <Screen header={header} onRefresh={pullChanges}>
      <TotalCard leftToSpend={leftToSpend} />
      <MissingRatesBanner currencies={total?.missingCurrencies ?? []} />
      {staleSince && (
        <Banner
          tone="caution"
          icon="time-outline"
          message={t('projection.leftToSpend.stale', {
            day: format.formatDay(staleSince, 'short'),
          })}
        />
      )}
      {unknownBills.length > 0 && (
        <Banner
          tone="caution"
          message={t('projection.leftToSpend.unknown', { titles: unknownTitles })}
        />
      )}
      <LeftToSpendLines leftToSpend={leftToSpend} />
      <ListGroup footnote={t('projection.leftToSpend.hint')}>
        <ProjectionLinkRow />
        {isTotalLocked && (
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
    </Screen>
  );
}

function TotalCard({ leftToSpend }: { leftToSpend: LeftToSpend }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { total, subtotals } = leftToSpend;
  const main = total ?? subtotals[0];
  const others = total && subtotals.length > 1 ? subtotals : subtotals.slice(1);

  return (
    <Card variant="inverted" testID="left-to-spend-total" style={styles.card}>
      <View>
        <Text variant="secondary">
          {format.capitalize(describeSpendingPeriod(leftToSpend, t, format))}
        </Text>
        {main && (
          <MainFigure
            amountMinor={main.amountMinor}
            currency={main.currency}
            color={main.amountMinor < 0 ? 'negative' : 'text'}
          />
        )}
      </View>
      {others.length > 0 && (
        <FigureStrip
          figures={others.map(({ currency, amountMinor }) => ({
            label: t('projection.leftToSpend.inCurrency', { currency }),
            value: format.formatMoney(amountMinor, currency),
          }))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
