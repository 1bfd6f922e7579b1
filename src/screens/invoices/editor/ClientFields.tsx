import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { TextField } from '../../../components/fields/TextField';
import { MAX_ADDRESS_LENGTH } from '../../../domain/business/businessProfile';
import type { Invoice } from '../../../domain/business/invoice';
import { indexClients, suggestClients } from '../../../domain/business/invoiceDefaults';
import { formatTaxInput } from '../../../domain/business/invoiceForm';
import { MAX_TITLE_LENGTH } from '../../../domain/validation/fields';
import { useInvoices } from '../../../hooks/business/useInvoices';
import { useFormat } from '../../../hooks/useFormat';
import type { InvoiceFormProps } from './invoiceFormProps';

export function ClientFields({ values, errors, setField }: InvoiceFormProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const invoices = useInvoices();
  const clients = useMemo(() => indexClients(invoices), [invoices]);
  const suggestions = suggestClients(clients, values.clientName);

  function selectClient(latestInvoice: Invoice): void {
    setField('clientName', latestInvoice.clientName);
    setField('clientDetails', latestInvoice.clientDetails);
    setField('language', latestInvoice.language);
    // Typed prices keep their currency and tax: changing those would change what they mean.
    if (values.lines.length > 0) return;
    setField('currency', latestInvoice.currency);
    setField('taxText', formatTaxInput(latestInvoice.taxPercent, locale));
  }

  return (
    <>
      <TextField
        label={t('business.editor.client')}
        value={values.clientName}
        onChangeText={(text) => setField('clientName', text)}
        maxLength={MAX_TITLE_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        error={errors.clientName && t('business.editor.clientError')}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((invoice) => (
            <Chip
              key={invoice.id}
              icon="time-outline"
              label={invoice.clientName}
              onPress={() => selectClient(invoice)}
            />
          ))}
        </ChipRow>
      )}
      <TextField
        label={t('business.editor.clientDetails')}
        value={values.clientDetails}
        onChangeText={(text) => setField('clientDetails', text)}
        maxLength={MAX_ADDRESS_LENGTH}
        multiline
      />
    </>
  );
}
