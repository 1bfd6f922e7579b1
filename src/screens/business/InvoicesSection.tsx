import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InvoiceRow } from '../../components/business/InvoiceRow';
import { ListGroup } from '../../components/lists/ListGroup';
import { Section } from '../../components/lists/Section';
import { ValueRow } from '../../components/lists/ValueRow';
import { useInvoiceSummary } from '../../hooks/business/useInvoiceSummary';
import { useAreFiguresReady } from '../../hooks/useAreFiguresReady';
import { useFormat } from '../../hooks/useFormat';
import { NoInvoices } from '../invoices/NoInvoices';

const MAX_ROW_COUNT = 4;

export function InvoicesSection(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const areFiguresReady = useAreFiguresReady();
  const { groups, open, currency } = useInvoiceSummary();
  const hasOpenTotal =
    areFiguresReady && open.totalMinor > 0 && open.missingCurrencies.length === 0;
  const amount = format.formatMoney(open.totalMinor, currency, { precision: 'whole' });

  return (
    <Section
      title={t('business.invoices.title')}
      detail={hasOpenTotal ? t('business.invoices.openAmount', { amount }) : undefined}
    >
      {groups.all.length === 0 ? (
        <NoInvoices />
      ) : (
        <ListGroup>
          {groups.all.slice(0, MAX_ROW_COUNT).map((invoice) => (
            <InvoiceRow key={invoice.id} invoice={invoice} />
          ))}
          <ValueRow
            label={t('business.invoices.all')}
            value={format.formatNumber(groups.all.length)}
            onPress={() => navigation.navigate('Invoices')}
          />
        </ListGroup>
      )}
    </Section>
  );
}
