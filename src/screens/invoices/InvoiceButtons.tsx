import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { showError } from '../../components/feedback/toast';
import type { Invoice } from '../../domain/business/invoice';
import { isOpenInvoice } from '../../domain/business/invoiceStatus';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectHasBusinessPlan } from '../../state/business/businessSelectors';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';
import { SPACING } from '../../theme/metrics';
import { confirmAndIssue } from './invoiceCommands';

interface InvoiceButtonsProps {
  invoice: Invoice;
  isSharing: boolean;
  onShare: () => void;
}

/** The next steps: issue or edit a draft; send an issued invoice and record its payment. */
export function InvoiceButtons({ invoice, isSharing, onShare }: InvoiceButtonsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasBusinessPlan = useDataStore(selectHasBusinessPlan);
  const isOnline = useDeviceStore((state) => state.isOnline);
  const issuing = useAsyncAction();
  const invoiceId = invoice.id;

  if (invoice.status === 'draft' && hasBusinessPlan) {
    return (
      <View style={styles.row}>
        <Button
          label={t('business.issue.action')}
          isLoading={issuing.isRunning}
          isDisabled={!isOnline}
          onPress={() => issuing.run(() => confirmAndIssue(invoice).catch(showError))}
          style={styles.button}
        />
        <Button
          variant="secondary"
          label={t('common.edit')}
          isDisabled={issuing.isRunning}
          onPress={() => navigation.navigate('InvoiceEditor', { invoiceId })}
          style={styles.button}
        />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <Button
        label={t('business.detail.sendPdf')}
        isLoading={isSharing}
        onPress={onShare}
        style={styles.button}
      />
      {hasBusinessPlan && isOpenInvoice(invoice) && (
        <Button
          variant="secondary"
          label={t('business.payment.record')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('InvoicePayment', { invoiceId })}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
