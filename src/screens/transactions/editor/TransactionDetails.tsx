import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { CategoryIcon } from '../../../components/categories/CategoryIcon';
import { CategoryRow } from '../../../components/categories/CategoryRow';
import { showError } from '../../../components/feedback/toast';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ValueRow } from '../../../components/lists/ValueRow';
import { MainFigure } from '../../../components/MainFigure';
import { RouteSheet } from '../../../components/sheets/RouteSheet';
import { Text } from '../../../components/Text';
import { getMonth } from '../../../domain/dates/day';
import { listAssignableCategories } from '../../../domain/transactions/entryDefaults';
import type { StoredEntry } from '../../../domain/transactions/transactionDraft';
import { useConvertedText } from '../../../hooks/accounts/useConvertedText';
import { useFormat } from '../../../hooks/useFormat';
import { useFormValues } from '../../../hooks/useFormValues';
import { useDataStore } from '../../../state/dataStore';
import { getServices } from '../../../state/serviceRegistry';
import { annotateTransaction } from '../../../state/transactions/transactionActions';
import { SPACING } from '../../../theme/metrics';
import { offerToRememberMerchant } from '../../categories/offerToRememberMerchant';
import { AnnotationFields } from './AnnotationFields';
import { DeleteTransactionButton } from './DeleteTransactionButton';

interface TransactionDetailsProps {
  stored: StoredEntry;
  /** True when an account of the entry is archived. */
  isReadOnly: boolean;
}

/** A transaction whose amount, date and description cannot be edited. */
export function TransactionDetails({ stored, isReadOnly }: TransactionDetailsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { transaction } = stored;
  const {
    accountId,
    date,
    amountMinor,
    currency,
    description,
    category,
    note = '',
    isBusiness,
    cardLast4,
  } = transaction;
  const accountName = useDataStore((state) => state.accounts[accountId]?.name ?? '');
  const convertedText = useConvertedText(Math.abs(amountMinor), currency, getMonth(date));
  const form = useForm({ defaultValues: { category, note, isBusiness } });
  const { values, setField } = useFormValues(form);

  async function saveAnnotations(): Promise<void> {
    await annotateTransaction(transaction, { ...values, note: values.note.trim() || undefined });
    getServices().haptics.play('success');
    navigation.goBack();
    if (values.category !== category) await offerToRememberMerchant(description, values.category);
  }

  return (
    <RouteSheet
      title={t('transactions.editor.editTitle')}
      isDirty={form.formState.isDirty}
      headerAction={!isReadOnly && <DeleteTransactionButton stored={stored} />}
      footer={
        !isReadOnly && (
          <Button
            label={t('common.save')}
            isLoading={form.formState.isSubmitting}
            onPress={() => form.handleSubmit(saveAnnotations)().catch(showError)}
          />
        )
      }
    >
      <View style={styles.summary}>
        <CategoryIcon category={values.category} size={56} />
        <Text variant="label" align="center" selectable>
          {description}
        </Text>
      </View>
      <View>
        <MainFigure
          isAlwaysVisible
          amountMinor={amountMinor}
          currency={currency}
          sign="always"
          align="center"
        />
        {convertedText && (
          <Text variant="secondary" align="center">
            {convertedText}
          </Text>
        )}
      </View>
      <ListGroup
        footnote={t(
          isReadOnly ? 'accounts.detail.archivedNotice' : 'transactions.editor.importedHint',
        )}
      >
        <CategoryRow
          value={values.category}
          categories={listAssignableCategories([transaction])}
          onChange={(value) => setField('category', value)}
          isDisabled={isReadOnly}
        />
        <ValueRow
          icon="wallet-outline"
          label={t('accounts.account')}
          value={cardLast4 ? `${accountName} · ${cardLast4}` : accountName}
        />
        <ValueRow
          icon="calendar-outline"
          label={t('transactions.editor.date')}
          value={format.formatDay(date, 'withYear')}
        />
        {isReadOnly && note !== '' && (
          <ValueRow
            icon="document-text-outline"
            label={t('transactions.editor.note')}
            value={note}
          />
        )}
      </ListGroup>
      {!isReadOnly && (
        <AnnotationFields
          {...values}
          accountId={accountId}
          onNoteChange={(text) => setField('note', text)}
          onBusinessChange={(value) => setField('isBusiness', value)}
        />
      )}
    </RouteSheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.sm },
});
