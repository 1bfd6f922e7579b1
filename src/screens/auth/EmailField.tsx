import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '../../components/fields/TextField';

interface EmailFieldProps extends Omit<TextFieldProps, 'label' | 'error'> {
  isInvalid: boolean;
}

export function EmailField({ isInvalid, ...fieldProps }: EmailFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <TextField
      label={t('auth.email')}
      isLabelHidden
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      error={isInvalid ? t('auth.errors.invalid-email') : undefined}
      {...fieldProps}
    />
  );
}
