import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { SkeletonList } from '../../components/feedback/Skeleton';
import { showError } from '../../components/feedback/toast';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/lists/ListGroup';
import { Section } from '../../components/lists/Section';
import { LanguageRow } from '../../components/pickers/LanguageRow';
import { formatInvoiceNumber, type Invoice } from '../../domain/business/invoice';
import type { Language } from '../../domain/users/user';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { shareInvoicePdf } from '../../state/business/businessActions';
import { selectHasBusinessPlan } from '../../state/business/businessSelectors';
import { pullChanges } from '../../state/dataActions';
import { useDataStore } from '../../state/dataStore';
import type { ScreenProps } from '../routes';
import { OfflineBanner } from '../sync/OfflineBanner';
import { InvoiceButtons } from './InvoiceButtons';
import { InvoiceMenu } from './InvoiceMenu';
import { InvoicePayments } from './InvoicePayments';
import { InvoicePreview } from './InvoicePreview';
import { InvoiceSummaryCard } from './InvoiceSummaryCard';
import { ReadOnlyBanner } from './ReadOnlyBanner';

export function InvoiceDetailScreen({ route }: ScreenProps<'InvoiceDetail'>): ReactElement {
  const { t } = useTranslation();
  const invoice = useDataStore((state) => state.invoices[route.params.invoiceId]);
  const isDownloadComplete = useDataStore((state) => state.isDownloadComplete);
  if (invoice) return <InvoiceDetail key={invoice.id} invoice={invoice} />;

  return (
    <Screen header={<StackHeader title={t('business.document.title')} />} onRefresh={pullChanges}>
      {isDownloadComplete ? (
        <EmptyState icon="document-text-outline" title={t('business.detail.missing')} />
      ) : (
        <SkeletonList rowCount={4} />
      )}
    </Screen>
  );
}

function InvoiceDetail({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const hasBusinessPlan = useDataStore(selectHasBusinessPlan);
  const sharing = useAsyncAction();
  const [selectedLanguage, setSelectedLanguage] = useState<Language>();
  const language = selectedLanguage ?? invoice.language;

  function sharePdf(): void {
    void sharing.run(() => shareInvoicePdf(invoice, language).catch(showError));
  }

  const header = (
    <StackHeader
      title={
        invoice.status === 'draft'
          ? t('business.status.draft')
          : t('business.detail.title', { number: formatInvoiceNumber(invoice.number) })
      }
      actions={
        <IconButton
          icon="share-outline"
          label={t('business.detail.share')}
          isDisabled={sharing.isRunning}
          onPress={sharePdf}
        />
      }
    />
  );

  return (
    <Screen header={header} onRefresh={pullChanges}>
      <ReadOnlyBanner />
      <InvoiceSummaryCard invoice={invoice} />
      {hasBusinessPlan && <OfflineBanner message={t('business.detail.offline')} />}
      <InvoiceButtons invoice={invoice} isSharing={sharing.isRunning} onShare={sharePdf} />
      {invoice.status !== 'draft' && invoice.payments.length > 0 && (
        <InvoicePayments invoice={invoice} />
      )}
      <Section title={t('business.detail.preview')}>
        <ListGroup>
          <LanguageRow value={language} onChange={setSelectedLanguage} />
        </ListGroup>
        <InvoicePreview invoice={invoice} language={language} />
      </Section>
      {hasBusinessPlan && <InvoiceMenu invoice={invoice} />}
    </Screen>
  );
}
