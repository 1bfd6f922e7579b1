import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showError } from '../../components/feedback/toast';
import { ListGroup } from '../../components/lists/ListGroup';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { SelectRow } from '../../components/pickers/SelectRow';
import type { User } from '../../domain/users/user';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDisplayPreferencesStore } from '../../state/displayPreferencesStore';
import {
  APP_LOCK_DELAYS_MINUTES,
  setAppLockDelay,
  setAppLockEnabled,
} from '../../state/settings/appLock';
import { savePreferences } from './savePreferences';

export function PrivacySettings({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { run } = useAsyncAction();
  const { isAppLockEnabled, appLockDelayMinutes } = useDisplayPreferencesStore();
  const delayOptions = APP_LOCK_DELAYS_MINUTES.map((count) => ({
    value: count,
    label:
      count === 0 ? t('settings.lock.immediately') : t('settings.lock.afterMinutes', { count }),
  }));

  return (
    <ListGroup title={t('settings.groups.privacy')}>
      <SwitchRow
        icon="lock-closed-outline"
        label={t('settings.lock.label')}
        description={t('settings.lock.description')}
        value={isAppLockEnabled}
        onChange={(isEnabled) => run(() => setAppLockEnabled(isEnabled).catch(showError))}
      />
      {isAppLockEnabled && (
        <SelectRow
          icon="timer-outline"
          label={t('settings.lock.delay')}
          options={delayOptions}
          value={appLockDelayMinutes}
          onChange={setAppLockDelay}
        />
      )}
      <SwitchRow
        icon="eye-off-outline"
        label={t('settings.hideAmounts.label')}
        description={t('settings.hideAmounts.description')}
        value={user.areAmountsHidden ?? false}
        onChange={(areAmountsHidden) => savePreferences({ areAmountsHidden })}
      />
    </ListGroup>
  );
}
