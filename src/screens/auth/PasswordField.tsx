import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '../../components/fields/TextField';
import { IconButton } from '../../components/IconButton';

export function PasswordField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      label={t('auth.password')}
      isLabelHidden
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          variant="plain"
          color="textSecondary"
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
