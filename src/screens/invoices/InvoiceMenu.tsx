import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showError, showUndoToast } from '../../components/feedback/toast';
import { ListGroup } from '../../components/lists/ListGroup';
import { ValueRow } from '../../components/lists/ValueRow';
import type { DraftInvoice, Invoice } from '../../domain/business/invoice';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { deleteDraftInvoice } from '../../state/business/businessActions';
import { useDeviceStore } from '../../state/deviceStore';
import { confirmAndVoid } from './invoiceCommands';

export function InvoiceMenu({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useDeviceStore((state) => state.isOnline);
  const { run, isRunning } = useAsyncAction();

  async function deleteDraft(draft: DraftInvoice): Promise<void> {
    const { undo } = await deleteDraftInvoice(draft);
    navigation.goBack();
    showUndoToast(t('business.detail.draftDeleted'), undo);
  }

  return (
    <ListGroup>
      <ValueRow
        icon="copy-outline"
        label={t('business.detail.duplicate')}
        onPress={() => navigation.navigate('InvoiceEditor', { copiedInvoiceId: invoice.id })}
      />
      {invoice.status === 'draft' && (
        <ValueRow
          icon="trash-outline"
          label={t('business.detail.deleteDraft')}
          isDestructive
          onPress={() => run(() => deleteDraft(invoice).catch(showError))}
        />
      )}
      {invoice.status === 'sent' && (
        <ValueRow
          icon="ban-outline"
          label={t('business.void.action')}
          isDestructive
          isDisabled={!isOnline || isRunning}
          onPress={() => run(() => confirmAndVoid(invoice).catch(showError))}
        />
      )}
    </ListGroup>
  );
}
