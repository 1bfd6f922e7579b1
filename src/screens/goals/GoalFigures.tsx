import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountOfTotal } from '../../components/AmountOfTotal';
import { FigureStrip, type Figure } from '../../components/FigureStrip';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import type { KnownGoalProgress } from '../../domain/goals/goalProgress';
import { useFormat } from '../../hooks/useFormat';
import { SPACING } from '../../theme/metrics';

export function GoalFigures({ progress }: { progress: KnownGoalProgress }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { goal, status, savedMinor, savedPercent, remainingMinor } = progress;
  const { neededPerMonthMinor, shortfallMinor } = progress;
  const formatAmount = (amountMinor: number): string =>
    format.formatMoney(amountMinor, goal.currency);

  const figures: Figure[] = [{ label: t('goals.remaining'), value: formatAmount(remainingMinor) }];
  if (neededPerMonthMinor !== null) {
    figures.push({ label: t('goals.perMonth'), value: formatAmount(neededPerMonthMinor) });
  }
  if (shortfallMinor > 0) {
    figures.push({
      label: t('goals.shortfall'),
      value: formatAmount(shortfallMinor),
      color: 'caution',
    });
  }

  return (
    <>
      <View style={styles.progress}>
        <AmountOfTotal
          amountMinor={savedMinor}
          totalMinor={goal.targetMinor}
          currency={goal.currency}
        />
        <View style={styles.barLine}>
          <View style={styles.bar}>
            <ProgressBar
              label={goal.name}
              ratio={savedPercent / 100}
              color={status === 'reached' ? 'positive' : 'text'}
              height={10}
            />
          </View>
          <Text variant="secondaryStrong" isTabular>
            {format.formatPercent(savedPercent / 100)}
          </Text>
        </View>
      </View>
      {status !== 'reached' && <FigureStrip figures={figures} />}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.xs },
  barLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  bar: { flex: 1 },
});
