import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { FigureStrip } from '../../components/FigureStrip';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';
import type { Statement } from '../../domain/statements/statement';
import {
  countRowsByStatus,
  type ReviewEdits,
  type StatementReview,
} from '../../domain/statements/statementReview';
import { useFormat } from '../../hooks/useFormat';
import { StatementCard } from './StatementCard';

interface ReviewSummaryProps {
  statement: Statement;
  review: StatementReview;
  edits: ReviewEdits;
  currency: string;
}

function BalanceCheckBanner({
  review,
  currency,
}: Pick<ReviewSummaryProps, 'review' | 'currency'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { balanceCheck, closingBalance } = review;
  if (balanceCheck.status === 'unavailable')
    return <Banner message={t('statements.review.unchecked')} />;
  if (balanceCheck.status === 'mismatched') {
    const amount = format.formatMoney(Math.abs(balanceCheck.differenceMinor), currency, {
      isAlwaysVisible: true,
    });
    return <Banner tone="caution" message={t('statements.review.mismatched', { amount })} />;
  }
  const message = closingBalance
    ? t('statements.review.addsUpTo', {
        amount: format.formatMoney(closingBalance.amountMinor, currency, { isAlwaysVisible: true }),
      })
    : t('statements.review.addsUp');
  return <Banner tone="positive" icon="shield-checkmark" message={message} />;
}

function UnreadableRows({ rows }: { rows: readonly string[] }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('statements.review.unreadable', { count: rows.length });
  return (
    <>
      <Banner
        tone="caution"
        message={title}
        action={{ label: t('statements.review.showUnreadable'), onPress: () => setIsOpen(true) }}
      />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Text variant="secondary">{t('statements.review.unreadableHint')}</Text>
        <Text selectable isTabular>
          {rows.join('\n\n')}
        </Text>
      </Sheet>
    </>
  );
}

export function ReviewSummary({
  statement,
  review,
  edits,
  currency,
}: ReviewSummaryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const counts = countRowsByStatus(review.rows, edits);
  const figures = [
    { label: t('statements.review.new'), value: format.formatNumber(counts.new) },
    {
      label: t('statements.review.alreadyHere'),
      value: format.formatNumber(counts.duplicate + counts['probable-duplicate']),
    },
    { label: t('statements.review.matched'), value: format.formatNumber(counts.matched) },
  ];

  return (
    <StatementCard statement={statement}>
      <FigureStrip figures={figures} />
      <BalanceCheckBanner review={review} currency={currency} />
      {review.unreadableRows.length > 0 && <UnreadableRows rows={review.unreadableRows} />}
      {review.pendingRowCount > 0 && (
        <Text variant="secondary">
          {t('statements.review.pending', { count: review.pendingRowCount })}
        </Text>
      )}
    </StatementCard>
  );
}
