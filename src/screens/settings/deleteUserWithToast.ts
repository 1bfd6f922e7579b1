import { showToast } from '../../components/feedback/toast';
import { i18n } from '../../i18n/i18n';
import { deleteSignedInUser } from '../../state/settings/deletionActions';

export async function deleteUserWithToast(): Promise<void> {
  await deleteSignedInUser();
  showToast(i18n.t('settings.deletion.done'));
}
