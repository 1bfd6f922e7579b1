import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { selectHasBusinessPlan } from '../../state/business/businessSelectors';
import { pullChanges } from '../../state/dataActions';
import { useDataStore } from '../../state/dataStore';
import { AddInvoiceButton } from '../invoices/AddInvoiceButton';
import { ReadOnlyBanner } from '../invoices/ReadOnlyBanner';
import { SyncNotice } from '../sync/SyncNotice';
import { BusinessFigures } from './BusinessFigures';
import { BusinessOffer } from './BusinessOffer';
import { BusinessSetup } from './BusinessSetup';
import { InvoicesSection } from './InvoicesSection';

export function BusinessScreen(): ReactElement {
  const { t } = useTranslation();
  const hasBusinessPlan = useDataStore(selectHasBusinessPlan);
  const hasInvoices = useDataStore((state) => Object.keys(state.invoices).length > 0);

  return (
    <Screen
      header={<StackHeader title={t('business.title')} actions={<AddInvoiceButton />} />}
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
