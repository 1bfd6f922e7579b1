import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { showError } from '../../components/feedback/toast';
import { TextField } from '../../components/fields/TextField';
import { RouteSheet } from '../../components/sheets/RouteSheet';
import { Text } from '../../components/Text';
import { MAX_ADDRESS_LENGTH, MAX_TERM_DAYS } from '../../domain/business/businessProfile';
import {
  createProfileFormSchema,
  getProfileFormValues,
  type ProfileFields,
} from '../../domain/business/profileForm';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../../domain/validation/fields';
import { useFormat } from '../../hooks/useFormat';
import { useFormValues } from '../../hooks/useFormValues';
import { saveBusinessProfile } from '../../state/business/businessActions';
import { selectBusinessProfile } from '../../state/business/businessSelectors';
import { useDataStore } from '../../state/dataStore';
import { getServices } from '../../state/serviceRegistry';
import type { ScreenProps } from '../routes';

export function BusinessProfileScreen({
  navigation,
}: ScreenProps<'BusinessProfile'>): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const [profile] = useState(() => selectBusinessProfile(useDataStore.getState()));
  const form = useForm({
    resolver: zodResolver(createProfileFormSchema(locale)),
    defaultValues: getProfileFormValues(profile),
  });
  const { values, errors, setField } = useFormValues(form);

  function bindField(name: keyof ProfileFields): {
    label: string;
    value: string;
    onChangeText: (text: string) => void;
  } {
    return {
      label: t(`business.profile.${name}`),
      value: values[name],
      onChangeText: (text) => setField(name, text),
    };
  }

  async function saveProfile(fields: ProfileFields): Promise<void> {
    await saveBusinessProfile(fields, profile);
    getServices().haptics.play('success');
    navigation.goBack();
  }

  return (
    <RouteSheet
      title={t('business.profile.title')}
      isDirty={form.formState.isDirty}
      footer={
        <Button
          label={t('common.save')}
          isLoading={form.formState.isSubmitting}
          onPress={() => form.handleSubmit(saveProfile)().catch(showError)}
        />
      }
    >
      <Text variant="secondary">{t('business.profile.explanation')}</Text>
      <TextField
        {...bindField('name')}
        maxLength={MAX_TITLE_LENGTH}
        autoCapitalize="words"
        error={errors.name && t('business.profile.nameError')}
      />
      <TextField {...bindField('address')} maxLength={MAX_ADDRESS_LENGTH} multiline />
      <TextField
        {...bindField('taxId')}
        maxLength={MAX_TITLE_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        {...bindField('paymentDetails')}
        hint={t('business.profile.paymentDetailsHint')}
        maxLength={MAX_NOTE_LENGTH}
        autoCorrect={false}
        multiline
      />
      <TextField
        {...bindField('termDays')}
        keyboardType="number-pad"
        maxLength={3}
        error={errors.termDays && t('business.profile.termDaysError', { limit: MAX_TERM_DAYS })}
      />
      <TextField
        {...bindField('firstNumber')}
        keyboardType="number-pad"
        maxLength={9}
        hint={t('business.profile.firstNumberHint')}
        error={errors.firstNumber && t('business.profile.firstNumberError')}
      />
    </RouteSheet>
  );
}
