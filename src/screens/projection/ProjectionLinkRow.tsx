import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/lists/ListRow';

export function ProjectionLinkRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon="analytics-outline"
      title={t('projection.balance.title')}
      subtitle={t('projection.balance.subtitle')}
      hasChevron
      onPress={() => navigation.navigate('Projection')}
    />
  );
}
