import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ACCOUNT_TYPE_ICONS } from '../../components/accounts/accountIcons';
import { ChipGroup } from '../../components/ChipGroup';
import { TextField } from '../../components/fields/TextField';
import { ListGroup } from '../../components/lists/ListGroup';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { CountryRow } from '../../components/pickers/CountryRow';
import { ACCOUNT_TYPES, type AccountType } from '../../domain/accounts/account';
import {
  canHaveCard,
  type AccountDraft,
  type AccountFormValues,
} from '../../domain/accounts/accountForm';
import { MAX_TITLE_LENGTH } from '../../domain/validation/fields';
import { useFormValues } from '../../hooks/useFormValues';
import { useDataStore } from '../../state/dataStore';
import { BalanceFields } from './BalanceFields';

interface AccountFieldsProps {
  form: UseFormReturn<AccountFormValues, unknown, AccountDraft>;
  /** Only a new account takes a currency and a balance here. */
  isNew: boolean;
}

export function AccountFields({ form, isNew }: AccountFieldsProps): ReactElement {
  const { t } = useTranslation();
  const hasBusinessPlan = useDataStore((state) => state.user?.plan === 'business');
  const { values, errors, setField } = useFormValues(form);
  const typeOptions = ACCOUNT_TYPES.map((type) => ({
    value: type,
    label: t(`accounts.types.${type}`),
    icon: ACCOUNT_TYPE_ICONS[type],
  }));

  function selectType(type: AccountType): void {
    setField('type', type);
    setField('isBalanceReversed', false);
  }

  return (
    <>
      <TextField
        label={t('accounts.editor.name')}
        placeholder={t('accounts.editor.namePlaceholder')}
        value={values.name}
        onChangeText={(text) => setField('name', text)}
        maxLength={MAX_TITLE_LENGTH}
        error={errors.name && t('accounts.editor.nameError')}
        autoFocus={isNew}
      />
      <ChipGroup
        isWrapping
        label={t('accounts.editor.type')}
        options={typeOptions}
        value={values.type}
        onChange={selectType}
      />
      {isNew && (
        <BalanceFields
          {...values}
          onTextChange={(text) => setField('balanceText', text)}
          onReversedChange={(isReversed) => setField('isBalanceReversed', isReversed)}
          onCurrencyChange={(currency) => setField('currency', currency)}
          hasError={!!errors.balanceText}
        />
      )}
      <TextField
        label={t('accounts.editor.institution')}
        value={values.institution}
        onChangeText={(text) => setField('institution', text)}
        maxLength={MAX_TITLE_LENGTH}
        autoCapitalize="words"
      />
      {canHaveCard(values.type) && (
        <TextField
          label={t('accounts.editor.cardLast4')}
          value={values.cardLast4}
          onChangeText={(text) => setField('cardLast4', text.replace(/\D/g, '').slice(-4))}
          keyboardType="number-pad"
          error={errors.cardLast4 && t('accounts.editor.cardLast4Error')}
        />
      )}
      <ListGroup>
        <CountryRow
          label={t('common.country')}
          value={values.country}
          onChange={(country) => setField('country', country)}
        />
        {(hasBusinessPlan || form.formState.defaultValues?.isBusiness) && (
          <SwitchRow
            icon="briefcase-outline"
            label={t('accounts.editor.isBusiness')}
            value={values.isBusiness}
            onChange={(isBusiness) => setField('isBusiness', isBusiness)}
          />
        )}
      </ListGroup>
    </>
  );
}
