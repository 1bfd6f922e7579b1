import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Banner } from '../../components/feedback/Banner';
import { TextField } from '../../components/fields/TextField';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/lists/ListGroup';
import { getSubscriptionStatus } from '../../domain/plans/subscription';
import { DELETION_CONFIRMATION, isDeletionConfirmed } from '../../domain/privacy/privacyCallables';
import { useOpenConnections } from '../../hooks/banks/useOpenConnections';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { translateError } from '../../i18n/translateError';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';
import type { ScreenProps } from '../routes';
import { OfflineBanner } from '../sync/OfflineBanner';
import { deleteUserWithToast } from './deleteUserWithToast';
import { ExplanationRow } from './ExplanationRow';

export function DeleteUserScreen({ navigation }: ScreenProps<'DeleteUser'>): ReactElement | null {
  const { t } = useTranslation();
  const { run, isRunning, error } = useAsyncAction();
  const [confirmationText, setConfirmationText] = useState('');
  const { isOnline, nowMs } = useDeviceStore();
  const user = useDataStore((state) => state.user);
  const hasConnections = useOpenConnections().length > 0;
  if (!user) return null;
  const isStillBilled = ['active', 'past-due'].includes(getSubscriptionStatus(user, nowMs));

  return (
    <Screen
      header={<StackHeader title={t('settings.deletion.title')} />}
      footer={
        <>
          <OfflineBanner message={t('settings.deletion.offline')} />
          {isOnline && error && <Banner tone="negative" message={translateError(error)} />}
          <Button
            variant="destructive"
            label={t('settings.deletion.action')}
            isDisabled={!isOnline || !isDeletionConfirmed(confirmationText)}
            isLoading={isRunning}
            onPress={() => run(deleteUserWithToast)}
          />
        </>
      }
    >
      {isStillBilled && (
        <Banner
          tone="caution"
          title={t('settings.deletion.subscription.title')}
          message={t('settings.deletion.subscription.text')}
          action={{
            label: t('plans.actions.manageCurrent'),
            onPress: () => navigation.navigate('Plans'),
          }}
        />
      )}
      <ListGroup>
        <ExplanationRow
          icon="trash-outline"
          color="negative"
          title={t('settings.deletion.data.title')}
          text={t('settings.deletion.data.text', { email: user.email })}
        />
        {hasConnections && (
          <ExplanationRow
            icon="business-outline"
            color="negative"
            title={t('settings.deletion.banks.title')}
            text={t('settings.deletion.banks.text')}
          />
        )}
        {user.plan !== 'free' && (
          <ExplanationRow
            icon="card-outline"
            color="negative"
            title={t('settings.deletion.plan.title', { plan: t(`common.plans.${user.plan}`) })}
            text={t('settings.deletion.plan.text')}
          />
        )}
      </ListGroup>
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('settings.deletion.exportFirst')}
        isDisabled={isRunning}
        onPress={() => navigation.navigate('ExportData')}
      />
      <TextField
        label={t('settings.deletion.confirmation', { word: DELETION_CONFIRMATION })}
        value={confirmationText}
        onChangeText={setConfirmationText}
        editable={!isRunning}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </Screen>
  );
}
