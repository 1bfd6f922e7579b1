import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/lists/ListGroup';
import { SelectRow } from '../../components/pickers/SelectRow';
import {
  setThemePreference,
  useDisplayPreferencesStore,
} from '../../state/displayPreferencesStore';

const THEME_OPTIONS = [
  { value: 'system', icon: 'phone-portrait-outline' },
  { value: 'light', icon: 'sunny-outline' },
  { value: 'dark', icon: 'moon-outline' },
] as const;

export function AppearanceSettings(): ReactElement {
  const { t } = useTranslation();
  const themePreference = useDisplayPreferencesStore((state) => state.themePreference);

  return (
    <ListGroup title={t('settings.groups.appearance')}>
      <SelectRow
        icon="contrast-outline"
        label={t('settings.theme.label')}
        options={THEME_OPTIONS.map((option) => ({
          ...option,
          label: t(`settings.theme.${option.value}`),
        }))}
        value={themePreference}
        onChange={setThemePreference}
      />
    </ListGroup>
  );
}
