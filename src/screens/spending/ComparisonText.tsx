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
  variant?: 'secondary' | 'caption';
}

export function ComparisonText({
  comparison,
  differenceText,
  rangeText,
  variant = 'secondary',
}: ComparisonTextProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const direction = getDirection(comparison);
  // The no-break space and the word joiner keep `Dec 1–11` on one line of a narrow card.
  const range =
    rangeText ??
    format
      .formatDayRange(comparison.previousRange)
      .replaceAll(' ', '\u00a0')
      .replace('–', '–\u2060');

  return (
    <Text
      variant={variant}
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
