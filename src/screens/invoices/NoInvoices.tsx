import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { SkeletonList } from '../../components/feedback/Skeleton';
import { selectHasBusinessPlan } from '../../state/business/businessSelectors';
import { useDataStore } from '../../state/dataStore';

export function NoInvoices(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDownloadComplete = useDataStore((state) => state.isDownloadComplete);
  const hasBusinessPlan = useDataStore(selectHasBusinessPlan);
  if (!isDownloadComplete) return <SkeletonList rowCount={3} />;

  const action = {
    label: t('business.invoices.create'),
    onPress: () => navigation.navigate('InvoiceEditor'),
  };
  return (
    <EmptyState
      icon="document-text-outline"
      title={t('business.invoices.emptyTitle')}
      message={t('business.offer.invoices.message')}
      action={hasBusinessPlan ? action : undefined}
    />
  );
}
