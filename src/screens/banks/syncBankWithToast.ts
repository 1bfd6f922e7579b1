import { showError, showToast } from '../../components/feedback/toast';
import { i18n } from '../../i18n/i18n';
import { syncBank } from '../../state/banks/bankActions';

export function syncBankWithToast(connectionId: string): void {
  syncBank(connectionId).then((count) => {
    const message =
      count > 0
        ? i18n.t('banks.connections.added', { count })
        : i18n.t('banks.connections.upToDate');
    showToast(message, { tone: 'success' });
  }, showError);
}
