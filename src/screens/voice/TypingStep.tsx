import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from '../../components/Button';
import { Banner } from '../../components/feedback/Banner';
import { showError } from '../../components/feedback/toast';
import { TextField } from '../../components/fields/TextField';
import { hasErrorCode, type AppError } from '../../domain/errors/AppError';
import { MAX_TRANSCRIPT_LENGTH, type RecordedAudio } from '../../domain/voice/voiceCallables';
import type { VoiceCapture } from '../../hooks/voice/useVoiceCapture';
import { translateError } from '../../i18n/translateError';
import { openRoute } from '../../state/navigationRef';
import { getServices } from '../../state/serviceRegistry';
import { Examples } from './Examples';

interface TypingStepProps {
  capture: VoiceCapture;
  error?: AppError;
  audio?: RecordedAudio;
}

export function TypingStep({ capture, error, audio }: TypingStepProps): ReactElement {
  const { t } = useTranslation();
  const isTooLong = capture.transcript.trim().length > MAX_TRANSCRIPT_LENGTH;

  function getErrorAction(): Action | undefined {
    if (audio)
      return { label: t('common.retry'), onPress: () => capture.retryTranscription(audio) };
    if (hasErrorCode(error, 'common/plan-limit')) {
      return {
        label: t('common.upgrade.seePlans'),
        onPress: () => openRoute('Plans', { limitName: 'voice' }),
      };
    }
    if (!hasErrorCode(error, 'voice/permission-denied')) return undefined;
    return {
      label: t('common.openSettings'),
      onPress: () => getServices().systemSettings.openAppSettings().catch(showError),
    };
  }

  return (
    <>
      {error && <Banner tone="caution" message={translateError(error)} action={getErrorAction()} />}
      <TextField
        label={t('voice.typed.label')}
        multiline
        autoFocus={!error}
        value={capture.transcript}
        error={isTooLong ? t('voice.typed.tooLong', { limit: MAX_TRANSCRIPT_LENGTH }) : undefined}
        onChangeText={capture.setTranscript}
      />
      <Examples />
    </>
  );
}
