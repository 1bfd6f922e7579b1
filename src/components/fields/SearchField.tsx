import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_TITLE_LENGTH } from '../../domain/validation/fields';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function SearchField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <TextField
      icon="search"
      isLabelHidden
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_TITLE_LENGTH}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            variant="plain"
            color="textSecondary"
            label={t('common.clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
