import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { showError } from '../../components/feedback/toast';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import type { DraftType } from '../../domain/voice/draftForms';
import { MAX_TRANSCRIPT_LENGTH } from '../../domain/voice/voiceCallables';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUsage } from '../../hooks/useUsage';
import type { VoiceCapture } from '../../hooks/voice/useVoiceCapture';
import { SPACING } from '../../theme/metrics';

interface CaptureFooterProps {
  capture: VoiceCapture;
  draftType: DraftType;
  onSave: () => Promise<void>;
}

export function CaptureFooter({ capture, draftType, onSave }: CaptureFooterProps): ReactElement {
  const { t } = useTranslation();
  const { limit, remainingCount } = useUsage('voice');
  const { run, isRunning } = useAsyncAction();
  const { step } = capture;
  const transcriptLength = capture.transcript.trim().length;
  const isBusy = isRunning || step.name === 'starting' || step.name === 'transcribing';
  const status = [
    step.name === 'draft' && capture.isSpoken && t('voice.status.recordingDeleted'),
    limit !== Infinity && t('voice.status.remaining', { remaining: remainingCount, limit }),
  ]
    .filter(Boolean)
    .join(' · ');

  function getMainAction(): {
    label: string;
    action: () => Promise<void> | void;
    isDisabled?: boolean;
  } {
    switch (step.name) {
      case 'intro':
        return { label: t('common.continue'), action: capture.requestPermission };
      case 'typing':
        return {
          label: t('voice.typed.submit'),
          action: capture.submitTranscript,
          isDisabled: transcriptLength === 0 || transcriptLength > MAX_TRANSCRIPT_LENGTH,
        };
      case 'draft':
        return {
          label: t(`voice.draft.save.${draftType}`),
          action: () => onSave().catch(showError),
        };
      default:
        return { label: t('voice.recording.stop'), action: capture.recording.stop };
    }
  }

  const { action, ...mainButton } = getMainAction();
  return (
    <>
      <View style={styles.buttons}>
        {step.name === 'typing' || step.name === 'draft' ? (
          <IconButton
            icon="mic-outline"
            label={t(capture.isSpoken ? 'voice.recording.again' : 'voice.recording.start')}
            isDisabled={isBusy}
            onPress={() => capture.startCapture().catch(showError)}
          />
        ) : (
          <IconButton
            icon="create-outline"
            label={t('voice.typeInstead')}
            isDisabled={isBusy}
            onPress={capture.startTyping}
          />
        )}
        <Button
          {...mainButton}
          isLoading={isBusy}
          onPress={() => run(async () => action())}
          style={styles.mainButton}
        />
      </View>
      {status !== '' && (
        <Text variant="caption" align="center">
          {status}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  mainButton: { flex: 1 },
});
