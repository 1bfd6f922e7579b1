import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { MAX_RECORDING_MS } from '../../domain/voice/voiceCallables';
import type { VoiceCapture } from '../../hooks/voice/useVoiceCapture';
import { SPACING } from '../../theme/metrics';
import { Examples } from './Examples';
import { Waveform } from './Waveform';

const LABEL_KEYS = {
  starting: 'common.loading',
  recording: 'voice.recording.listening',
  transcribing: 'voice.recording.transcribing',
} as const;

interface RecordingStepProps {
  stepName: keyof typeof LABEL_KEYS;
  recording: VoiceCapture['recording'];
}

function formatDuration(durationMs: number): string {
  const secondCount = Math.floor(durationMs / 1000);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

export function RecordingStep({ stepName, recording }: RecordingStepProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <View style={styles.meter}>
        <Waveform
          levels={recording.levels}
          height={72}
          color={stepName === 'recording' ? 'text' : 'border'}
        />
        <Text role="heading" aria-live="polite" variant="title" align="center">
          {t(LABEL_KEYS[stepName])}
        </Text>
        <Text role="timer" variant="secondary" align="center" isTabular>
          {`${formatDuration(recording.durationMs)} / ${formatDuration(MAX_RECORDING_MS)}`}
        </Text>
      </View>
      <Examples />
    </>
  );
}

const styles = StyleSheet.create({ meter: { gap: SPACING.sm, paddingBottom: SPACING.sm } });
