import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Skeleton } from '../../components/feedback/Skeleton';
import { MainFigure } from '../../components/MainFigure';
import { Text } from '../../components/Text';
import type { LeftToSpend } from '../../domain/projection/getLeftToSpend';
import { useLeftToSpend } from '../../hooks/projection/useLeftToSpend';
import { useAreFiguresReady } from '../../hooks/useAreFiguresReady';
import { useFormat } from '../../hooks/useFormat';
import { describeSpendingPeriod } from '../../i18n/projectionText';

export function LeftToSpendCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const areFiguresReady = useAreFiguresReady();
  const leftToSpend = useLeftToSpend();

  return (
    <Card
      testID="left-to-spend-card"
      onPress={() =>
        navigation.navigate(areFiguresReady && !leftToSpend ? 'AddAccount' : 'LeftToSpend')
      }
      style={styles.card}
    >
      <Text variant="secondary">{t('projection.leftToSpend.title')}</Text>
      {!areFiguresReady && <Skeleton height={46} />}
      {areFiguresReady && leftToSpend && <Figures leftToSpend={leftToSpend} />}
      {areFiguresReady && !leftToSpend && (
        <Text variant="secondaryStrong">{t('projection.leftToSpend.noAccount')}</Text>
      )}
    </Card>
  );
}

function Figures({ leftToSpend }: { leftToSpend: LeftToSpend }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { total, subtotals, staleSince } = leftToSpend;
  const [main, ...others] = total ? [total] : subtotals;
  const missingCurrencies = total?.missingCurrencies ?? [];

  return (
    <>
      {main && (
        <MainFigure
          amountMinor={main.amountMinor}
          currency={main.currency}
          size={22}
          color={main.amountMinor < 0 ? 'negative' : 'text'}
        />
      )}
      {others.map(({ amountMinor, currency }) => (
        <MainFigure
          key={currency}
          size={16}
          amountMinor={amountMinor}
          currency={currency}
          color={amountMinor < 0 ? 'negative' : 'text'}
        />
      ))}
      <Text variant="caption">{describeSpendingPeriod(leftToSpend, t, format)}</Text>
      {staleSince && (
        <Text variant="secondary" color="caution">
          {t('projection.leftToSpend.balanceFrom', { day: format.formatDay(staleSince, 'short') })}
        </Text>
      )}
      {missingCurrencies.length > 0 && (
        <Text variant="secondary" color="caution">
          {t('money.rates.missingShort', { currencies: missingCurrencies.join(', ') })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, gap: 2 } });
