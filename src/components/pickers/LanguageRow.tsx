import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Language, LANGUAGES } from '../../domain/users/user';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { SelectRow } from './SelectRow';

interface LanguageRowProps {
  value: Language;
  onChange: (language: Language) => void;
}

const OPTIONS = LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }));

export function LanguageRow(props: LanguageRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <SelectRow
      icon="language-outline"
      label={t('auth.onboarding.language')}
      options={OPTIONS}
      {...props}
    />
  );
}
