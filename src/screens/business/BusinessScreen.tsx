import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { selectHasBusinessPlan } from '../../state/business/businessSelectors';
import { pullChanges } from '../../state/dataActions';
import { useDataStore } from '../../state/dataStore';
import { ReadOnlyBanner } from '../invoices/ReadOnlyBanner';
import type { ScreenProps } from '../routes';
import { SyncNotice } from '../sync/SyncNotice';
import { BusinessFigures } from './BusinessFigures';
import { BusinessOffer } from './BusinessOffer';
import { BusinessSetup } from './BusinessSetup';
import { InvoicesSection } from './InvoicesSection';

export function BusinessScreen({ navigation }: ScreenProps<'Business'>): ReactElement {
  const { t } = useTranslation();
  const hasBusinessPlan = useDataStore(selectHasBusinessPlan);
  const hasInvoices = useDataStore((state) => Object.keys(state.invoices).length > 0);

  const addButton = hasBusinessPlan && (
    <IconButton
      icon="add"
      label={t('business.invoices.new')}
      onPress={() => navigation.navigate('InvoiceEditor')}
    />
  );

  return (
    <Screen
      header={<StackHeader title={t('business.title')} actions={addButton} />}
      onRefresh={pullChanges}
    >
      <SyncNotice />
      {hasBusinessPlan && (
        <>
          <BusinessFigures />
          <InvoicesSection />
          <BusinessSetup />
        </>
      )}
      {!hasBusinessPlan && hasInvoices && (
        <>
          <ReadOnlyBanner />
          <InvoicesSection />
        </>
      )}
      {!hasBusinessPlan && <BusinessOffer />}
    </Screen>
  );
}
