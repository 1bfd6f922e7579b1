import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { showError, showUndoToast } from '../../components/feedback/toast';
import { Section } from '../../components/lists/Section';
import { Text } from '../../components/Text';
import { TransactionPairCard } from '../../components/transactions/TransactionPairCard';
import { getTransferDismissalId, type TransferPair } from '../../domain/imports/transferPairs';
import { useTransferPairs } from '../../hooks/statements/useTransferPairs';
import { dismissSuggestion } from '../../state/dismissalActions';
import { linkTransferPair } from '../../state/statements/statementActions';
import { SPACING } from '../../theme/metrics';

/** The next suggestions appear as these are answered. */
const VISIBLE_PAIR_COUNT = 3;

export function SuggestedTransfers(): ReactElement | null {
  const { t } = useTranslation();
  const pairs = useTransferPairs();
  if (pairs.length === 0) return null;

  async function linkPair(pair: TransferPair): Promise<void> {
    const { undo } = await linkTransferPair(pair);
    showUndoToast(t('statements.transfers.linked'), undo);
  }

  async function dismissPair(pair: TransferPair): Promise<void> {
    const { undo } = await dismissSuggestion(
      t('statements.transfers.title'),
      getTransferDismissalId(pair),
    );
    showUndoToast(t('statements.transfers.dismissed'), undo);
  }

  return (
    <Section title={t('statements.transfers.title')} detail={String(pairs.length)}>
      <View style={styles.pairs}>
        <Text variant="secondary">{t('statements.transfers.explanation')}</Text>
        {pairs.slice(0, VISIBLE_PAIR_COUNT).map((pair) => (
          <TransactionPairCard
            key={pair.outflow.id}
            transactions={[pair.outflow, pair.inflow]}
            dismissAction={{
              label: t('statements.transfers.dismiss'),
              onPress: () => dismissPair(pair).catch(showError),
            }}
            acceptAction={{
              label: t('statements.transfers.link'),
              onPress: () => linkPair(pair).catch(showError),
            }}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ pairs: { gap: SPACING.md } });
