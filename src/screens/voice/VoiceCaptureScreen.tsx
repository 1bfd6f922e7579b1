import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteSheet } from '../../components/sheets/RouteSheet';
import { getDraftType, type DraftType } from '../../domain/voice/draftForms';
import type { VoiceDraft } from '../../domain/voice/voiceDraft';
import { useVoiceCapture } from '../../hooks/voice/useVoiceCapture';
import type { ScreenProps } from '../routes';
import { CaptureFooter } from './CaptureFooter';
import { DraftStep, type DraftStepHandle } from './DraftStep';
import { IntroStep } from './IntroStep';
import { OfflineStep } from './OfflineStep';
import { RecordingStep } from './RecordingStep';
import { TypingStep } from './TypingStep';

export function VoiceCaptureScreen({ navigation }: ScreenProps<'VoiceCapture'>): ReactElement {
  const { t } = useTranslation();
  const capture = useVoiceCapture();
  const draftStepRef = useRef<DraftStepHandle>(null);
  // The user's choice of type holds only for the draft for which it was made.
  const [typeChoice, setTypeChoice] = useState<{ draft: VoiceDraft; type: DraftType }>();
  const { step, transcript } = capture;

  function getType(draft: VoiceDraft): DraftType {
    return typeChoice?.draft === draft ? typeChoice.type : getDraftType(draft);
  }

  function renderStep(): ReactElement {
    switch (step.name) {
      case 'offline':
        return <OfflineStep navigation={navigation} />;
      case 'intro':
        return <IntroStep />;
      case 'typing':
        return <TypingStep capture={capture} error={step.error} audio={step.audio} />;
      case 'draft':
        return (
          <DraftStep
            ref={draftStepRef}
            draft={step.draft}
            transcript={transcript}
            type={getType(step.draft)}
            onTypeChange={(type) => setTypeChoice({ draft: step.draft, type })}
            onEditTranscript={capture.startTyping}
          />
        );
      default:
        return <RecordingStep stepName={step.name} recording={capture.recording} />;
    }
  }

  const hasPendingAudio = step.name === 'transcribing' || (step.name === 'typing' && !!step.audio);
  return (
    <RouteSheet
      title={t('voice.title')}
      isDirty={transcript.trim() !== '' || hasPendingAudio}
      footer={
        step.name !== 'offline' && (
          <CaptureFooter
            capture={capture}
            draftType={step.name === 'draft' ? getType(step.draft) : 'expense'}
            onSave={async () => draftStepRef.current?.save()}
          />
        )
      }
    >
      {renderStep()}
    </RouteSheet>
  );
}
