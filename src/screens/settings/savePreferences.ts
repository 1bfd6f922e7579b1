import { showError } from '../../components/feedback/toast';
import type { Patch } from '../../domain/sync/writes';
import type { UserPreferences } from '../../domain/users/user';
import { i18n } from '../../i18n/i18n';
import { updatePreferences } from '../../state/dataActions';

export function savePreferences(preferences: Patch<UserPreferences>): void {
  updatePreferences(i18n.t('settings.title'), preferences).catch(showError);
}
