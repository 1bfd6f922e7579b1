import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/lists/ListRow';
import { useSubscriptionText } from './useSubscriptionText';

export function PlansMenuRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subscriptionText = useSubscriptionText();

  return (
    <ListRow
      icon="sparkles-outline"
      title={t('plans.title')}
      subtitle={subscriptionText ?? t('plans.menuHint')}
      hasChevron
      onPress={() => navigation.navigate('Plans')}
    />
  );
}
