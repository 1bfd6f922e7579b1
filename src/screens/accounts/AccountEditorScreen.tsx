import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { showError } from '../../components/feedback/toast';
import { RouteSheet } from '../../components/sheets/RouteSheet';
import {
  createAccountFormSchema,
  getAccountFormValues,
  type AccountDraft,
} from '../../domain/accounts/accountForm';
import { useFormat } from '../../hooks/useFormat';
import { createAccount, updateAccount } from '../../state/accounts/accountActions';
import { useDataStore } from '../../state/dataStore';
import { getServices } from '../../state/serviceRegistry';
import type { ScreenProps } from '../routes';
import { AccountFields } from './AccountFields';

export function AccountEditorScreen({
  route,
  navigation,
}: ScreenProps<'AccountEditor'>): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const homeCountry = useDataStore((state) => state.user?.homeCountry ?? 'US');
  const { accountId = '', country = homeCountry } = route.params ?? {};
  // Read once, so that saving patches only what the user changed here.
  const [account] = useState(() => useDataStore.getState().accounts[accountId]);
  const form = useForm({
    resolver: zodResolver(createAccountFormSchema(locale)),
    defaultValues: getAccountFormValues(account, country),
  });

  async function saveAccount(draft: AccountDraft): Promise<void> {
    await (account ? updateAccount(account, draft) : createAccount(draft));
    getServices().haptics.play('success');
    navigation.goBack();
  }

  return (
    <RouteSheet
      title={t(account ? 'accounts.editor.editTitle' : 'accounts.editor.newTitle')}
      isDirty={form.formState.isDirty}
      footer={
        <Button
          label={t('common.save')}
          isLoading={form.formState.isSubmitting}
          onPress={() => form.handleSubmit(saveAccount)().catch(showError)}
        />
      }
    >
      <AccountFields form={form} isNew={!account} />
    </RouteSheet>
  );
}
