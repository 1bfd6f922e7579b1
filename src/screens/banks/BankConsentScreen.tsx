import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { Banner } from '../../components/feedback/Banner';
import { showError } from '../../components/feedback/toast';
import { TextField } from '../../components/fields/TextField';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { Text } from '../../components/Text';
import { cpfSchema, formatCpf } from '../../domain/banks/cpf';
import { AppError, hasErrorCode } from '../../domain/errors/AppError';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { translateError } from '../../i18n/translateError';
import { authorizeBank } from '../../state/banks/bankActions';
import { useDeviceStore } from '../../state/deviceStore';
import { SPACING } from '../../theme/metrics';
import type { ScreenProps } from '../routes';
import { OfflineBanner } from '../sync/OfflineBanner';
import { BankLogo } from './BankLogo';
import { replaceFlowSteps } from './bankNavigation';
import { ConsentExplanation } from './ConsentExplanation';
import { continueAfterConsent } from './continueAfterConsent';

const LOGO_SIZE = 56;

export function BankConsentScreen({ route, navigation }: ScreenProps<'BankConsent'>): ReactElement {
  const { institution, connectionId: renewedId } = route.params;
  const { t } = useTranslation();
  const isOnline = useDeviceStore((state) => state.isOnline);
  const [cpf, setCpf] = useState('');
  const { run, isRunning, error, clearError } = useAsyncAction();
  const needsCpf = institution.country === 'BR';
  const isCpfError = hasErrorCode(error, 'banks/invalid-cpf');
  const title = t(renewedId ? 'banks.consent.reconnectTitle' : 'banks.consent.title', {
    bank: institution.name,
  });

  async function handleConnect(): Promise<void> {
    if (needsCpf && !cpfSchema.safeParse(cpf).success) throw new AppError('banks/invalid-cpf');
    const connectionId = await authorizeBank({
      institutionId: institution.id,
      ...(needsCpf && { cpf }),
      ...(renewedId && { connectionId: renewedId }),
    }).catch((cause: unknown) => {
      if (hasErrorCode(cause, 'common/plan-limit')) showError(cause);
      throw cause;
    });
    if (connectionId) navigation.dispatch(replaceFlowSteps(continueAfterConsent(connectionId)));
  }

  function handleCpfChange(text: string): void {
    setCpf(formatCpf(text));
    clearError();
  }

  return (
    <Screen
      header={<StackHeader title={t('banks.method.title')} />}
      footer={
        <>
          {error && !isCpfError && <Banner tone="negative" message={translateError(error)} />}
          <OfflineBanner message={t('banks.offline')} />
          <Button
            label={t('banks.consent.continue')}
            trailingIcon="open-outline"
            isLoading={isRunning}
            isDisabled={!isOnline}
            onPress={() => run(handleConnect)}
          />
        </>
      }
    >
      <View style={styles.logos}>
        <BankLogo name={institution.name} size={LOGO_SIZE} />
        <Icon name="arrow-forward" color="textSecondary" />
        <BrandMark size={LOGO_SIZE} />
      </View>
      <Text role="heading" variant="sheetTitle" align="center" style={styles.title}>
        {title}
      </Text>
      {needsCpf && (
        <TextField
          label={t('banks.consent.cpfLabel')}
          placeholder="000.000.000-00"
          inputMode="numeric"
          autoComplete="off"
          value={cpf}
          onChangeText={handleCpfChange}
          hint={t('banks.consent.cpfHint')}
          error={isCpfError ? translateError(error) : undefined}
        />
      )}
      <ConsentExplanation />
    </Screen>
  );
}

const styles = StyleSheet.create({
  logos: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    marginTop: SPACING.md,
  },
  title: { marginBottom: SPACING.xs },
});
