import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { showError } from '../../components/feedback/toast';
import { ListGroup } from '../../components/lists/ListGroup';
import { CurrencyRow } from '../../components/pickers/CurrencyRow';
import { Sheet, type SheetVisibilityProps } from '../../components/sheets/Sheet';
import {
  createAccountFormSchema,
  getAccountFormValues,
  type AccountDraft,
} from '../../domain/accounts/accountForm';
import { useFormat } from '../../hooks/useFormat';
import { createAccount } from '../../state/accounts/accountActions';
import { AccountFields } from '../accounts/AccountFields';

interface NewAccountSheetProps extends SheetVisibilityProps {
  country: string;
  onCreated: (accountId: string) => void;
}

/** Creates an account without a balance: it takes the statement's. */
export function NewAccountSheet({
  country,
  onCreated,
  ...sheetProps
}: NewAccountSheetProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const form = useForm({
    resolver: zodResolver(createAccountFormSchema(locale)),
    defaultValues: getAccountFormValues(undefined, country),
  });

  async function saveAccount({
    balanceMinor: _balanceMinor,
    ...fields
  }: AccountDraft): Promise<void> {
    onCreated(await createAccount(fields, 'statement'));
    form.reset();
    sheetProps.onClose();
  }

  return (
    <Sheet
      title={t('accounts.editor.newTitle')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={form.formState.isSubmitting}
          onPress={() => form.handleSubmit(saveAccount)().catch(showError)}
        />
      }
      {...sheetProps}
    >
      <AccountFields form={form} isNew={false} />
      <Controller
        control={form.control}
        name="currency"
        render={({ field }) => (
          <ListGroup footnote={t('statements.upload.balanceHint')}>
            <CurrencyRow
              label={t('common.currency')}
              value={field.value}
              onChange={field.onChange}
            />
          </ListGroup>
        )}
      />
    </Sheet>
  );
}
