import { confirmAction } from '../../components/feedback/dialog';
import { showError } from '../../components/feedback/toast';
import { i18n } from '../../i18n/i18n';
import { useDataStore } from '../../state/dataStore';
import { signOut } from '../../state/sessionActions';

/** Signs out after a confirmation that states how many unsent changes would be lost. */
export async function confirmSignOut(): Promise<void> {
  const { pendingCount, failedOperations } = useDataStore.getState();
  const count = pendingCount + failedOperations.length;
  const hasUnsentChanges = count > 0;

  const isConfirmed = await confirmAction({
    title: i18n.t('auth.signOut.title'),
    message: hasUnsentChanges
      ? i18n.t('auth.signOut.unsent', { count })
      : i18n.t('auth.signOut.message'),
    confirmLabel: i18n.t(hasUnsentChanges ? 'auth.signOut.anyway' : 'auth.signOut.action'),
    isDestructive: hasUnsentChanges,
  });
  if (isConfirmed) await signOut().catch(showError);
}
