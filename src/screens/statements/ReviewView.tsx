import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Banner } from '../../components/feedback/Banner';
import { ErrorState } from '../../components/feedback/ErrorState';
import { SkeletonList } from '../../components/feedback/Skeleton';
import { showError } from '../../components/feedback/toast';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import type { Account } from '../../domain/accounts/account';
import { isInProgress, type Statement } from '../../domain/statements/statement';
import { listSelections } from '../../domain/statements/statementReview';
import { useStatementReview } from '../../hooks/statements/useStatementReview';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDeviceStore } from '../../state/deviceStore';
import { getServices } from '../../state/serviceRegistry';
import { flipReviewSigns, useReviewDraft } from '../../state/statements/reviewStore';
import { importStatement } from '../../state/statements/statementActions';
import { SPACING } from '../../theme/metrics';
import { OfflineBanner } from '../sync/OfflineBanner';
import { CurrentBalanceSheet } from './CurrentBalanceSheet';
import { ReviewList } from './ReviewList';
import { ReviewSummary } from './ReviewSummary';
import { StatementCard } from './StatementCard';
import { StatementMenu } from './StatementMenu';

/** The rows of a parsed statement, or of one whose import was interrupted, ready to import. */
export function ReviewView({
  statement,
  account,
}: {
  statement: Statement;
  account: Account;
}): ReactElement {
  const { t } = useTranslation();
  const statementId = statement.id;
  const draft = useReviewDraft(statementId);
  const { review, error, retry } = useStatementReview(statementId, draft.isFlipped);
  const isOnline = useDeviceStore((state) => state.isOnline);
  const { run, isRunning: isRequestRunning } = useAsyncAction();
  // The import goes on when the user leaves this screen and comes back.
  const isRunning =
    useDeviceStore((state) => isInProgress(statement, state.nowMs)) || isRequestRunning;
  const [isAskingBalance, setIsAskingBalance] = useState(false);

  const flipSigns = review && (() => flipReviewSigns(statementId, !review.isFlipped));
  const menu = statement.status === 'parsed' && !isRunning && (
    <StatementMenu statementId={statementId} onFlipSigns={flipSigns} />
  );
  const header = <StackHeader title={t('statements.review.title')} actions={menu} />;
  if (!review) {
    return (
      <Screen header={header}>
        <StatementCard statement={statement} />
        {error ? <ErrorState error={error} onRetry={retry} /> : <SkeletonList rowCount={5} />}
      </Screen>
    );
  }

  const selections = listSelections(review.rows, draft);
  const needsBalance = !account.balance && !review.closingBalance;
  const importRows = (currentBalanceMinor?: number): Promise<void> =>
    run(() =>
      importStatement({
        statementId,
        isFlipped: review.isFlipped,
        selections,
        currentBalanceMinor,
      }).then(() => getServices().haptics.play('success'), showError),
    );

  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={
        <Button
          label={
            selections.length > 0
              ? t('statements.review.import', { count: selections.length })
              : t('statements.review.finish')
          }
          isLoading={isRunning}
          isDisabled={!isOnline}
          onPress={() => (needsBalance ? setIsAskingBalance(true) : importRows())}
        />
      }
    >
      <ReviewList
        statementId={statementId}
        rows={review.rows}
        edits={draft}
        currency={account.currency}
        header={
          <View style={styles.header}>
            <OfflineBanner tone="caution" message={t('statements.offline')} />
            {statement.status === 'importing' && !isRunning && (
              <Banner tone="caution" message={t('statements.review.interrupted')} />
            )}
            <ReviewSummary
              statement={statement}
              review={review}
              edits={draft}
              currency={account.currency}
            />
          </View>
        }
      />
      <CurrentBalanceSheet
        account={account}
        onSubmit={importRows}
        isOpen={isAskingBalance}
        onClose={() => setIsAskingBalance(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md, paddingTop: 2 } });
