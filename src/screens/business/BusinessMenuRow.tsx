import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/lists/ListRow';

export function BusinessMenuRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon="briefcase-outline"
      title={t('business.title')}
      subtitle={t('business.menuHint')}
      hasChevron
      onPress={() => navigation.navigate('Business')}
    />
  );
}
