import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { selectHasBusinessPlan } from '../../state/business/businessSelectors';
import { useDataStore } from '../../state/dataStore';

/** Renders nothing without the Business plan. */
export function AddInvoiceButton(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasBusinessPlan = useDataStore(selectHasBusinessPlan);
  if (!hasBusinessPlan) return null;

  return (
    <IconButton
      icon="add"
      label={t('business.invoices.new')}
      onPress={() => navigation.navigate('InvoiceEditor')}
    />
  );
}
