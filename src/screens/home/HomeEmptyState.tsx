import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { HomeIllustration } from './HomeIllustration';

export function HomeEmptyState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration={<HomeIllustration />}
      title={t('home.empty.title')}
      message={t('home.empty.message')}
      action={{
        label: t('home.empty.addAccount'),
        onPress: () => navigation.navigate('AddAccount'),
      }}
      secondaryAction={{
        label: t('home.empty.addEvent'),
        onPress: () => navigation.navigate('ItemEditor'),
      }}
    />
  );
}
