import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationPermissionBanner } from '../../components/calendar/NotificationPermissionBanner';
import { ReminderOffsetsRow } from '../../components/calendar/ReminderOffsetsRow';
import { SkeletonList } from '../../components/feedback/Skeleton';
import { showError } from '../../components/feedback/toast';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/lists/ListGroup';
import { Section } from '../../components/lists/Section';
import { ValueRow } from '../../components/lists/ValueRow';
import { DEFAULT_BILL_REMINDER_OFFSETS } from '../../domain/calendar/reminderOffsets';
import { pullChanges, updatePreferences } from '../../state/dataActions';
import { useDataStore } from '../../state/dataStore';
import { useNotificationPermissionStore } from '../../state/reminders/notificationPermission';
import { getServices } from '../../state/serviceRegistry';
import { AlertList } from './AlertList';
import { BudgetAlertSettings } from './BudgetAlertSettings';

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useDataStore((state) => state.user);
  const isDownloadComplete = useDataStore((state) => state.isDownloadComplete);
  const permission = useNotificationPermissionStore((state) => state.permission);

  return (
    <Screen header={<StackHeader title={t('alerts.title')} />} onRefresh={pullChanges}>
      <NotificationPermissionBanner />
      {isDownloadComplete ? (
        <>
          <AlertList />
          <BudgetAlertSettings />
        </>
      ) : (
        <SkeletonList rowCount={3} />
      )}
      <Section title={t('alerts.notifications')}>
        {permission === 'granted' && (
          <ListGroup>
            <ValueRow
              icon="phone-portrait-outline"
              label={t('alerts.permission')}
              value={t('alerts.allowed')}
              onPress={() => getServices().systemSettings.openAppSettings().catch(showError)}
            />
          </ListGroup>
        )}
        <ListGroup footnote={t('alerts.billRemindersFootnote')}>
          <ReminderOffsetsRow
            label={t('alerts.billReminders')}
            allDay
            value={user?.billReminderOffsets ?? DEFAULT_BILL_REMINDER_OFFSETS}
            onChange={(billReminderOffsets) =>
              updatePreferences(t('alerts.billReminders'), { billReminderOffsets }).catch(showError)
            }
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
