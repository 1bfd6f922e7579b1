import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { selectHasBusinessPlan } from '../../state/business/businessSelectors';
import { useDataStore } from '../../state/dataStore';

/** Renders nothing on the Business plan. */
export function ReadOnlyBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useDataStore(selectHasBusinessPlan)) return null;

  return (
    <Banner
      icon="lock-closed-outline"
      message={t('business.invoices.readOnly')}
      action={{
        label: t('common.upgrade.seePlans'),
        onPress: () => navigation.navigate('Plans', { limitName: 'business' }),
      }}
    />
  );
}
