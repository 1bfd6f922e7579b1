import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import type { SpendingComparison } from '../../domain/spending/compareSpending';
import { useFormat } from '../../hooks/useFormat';

interface ComparisonTextProps {
  comparison: SpendingComparison;
  /** The absolute difference, as an amount or a percentage. */
  differenceText: string;
  /** Defaults to the days of the previous range. */
  rangeText?: string;
}

export function ComparisonText({
  comparison,
  differenceText,
  rangeText,
}: ComparisonTextProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const direction = getDirection(comparison);
  const range = rangeText ?? format.formatDayRange(comparison.previousRange);

  return (
    <Text
      variant="secondary"
      weight={500}
      color={direction === 'less' ? 'positive' : 'textSecondary'}
    >
      {t(`spending.comparison.${direction}`, { difference: differenceText, range })}
    </Text>
  );
}

function getDirection({
  previousSpentMinor,
  differenceMinor,
}: SpendingComparison): 'none' | 'same' | 'less' | 'more' {
  if (previousSpentMinor === 0) return 'none';
  if (differenceMinor === 0) return 'same';
  return differenceMinor < 0 ? 'less' : 'more';
}
