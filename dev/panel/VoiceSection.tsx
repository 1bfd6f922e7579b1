import type { ReactElement } from 'react';
import { Text, TextInput, View } from 'react-native';

import { IS_BROWSER, useDevStore } from '../app/devStore';
import type { SpeechScript } from '../speech/speechScript';
import { PanelButton } from './PanelButton';
import { panelStyles } from './panelStyles';

const PERMISSIONS = ['granted', 'denied', 'undetermined'] as const;
const OUTCOMES = ['transcript', 'silence', 'failure'] as const;

export function VoiceSection(): ReactElement {
  const { microphonePermission, speechScript } = useDevStore();

  function updateScript(changes: Partial<SpeechScript>): void {
    useDevStore.setState({ speechScript: { ...speechScript, ...changes } });
  }

  return (
    <>
      {IS_BROWSER && (
        <View style={panelStyles.row}>
          {PERMISSIONS.map((permission) => (
            <PanelButton
              key={permission}
              label={`microphone ${permission}`}
              isSelected={permission === microphonePermission}
              onPress={() => useDevStore.setState({ microphonePermission: permission })}
            />
          ))}
        </View>
      )}
      <Text style={panelStyles.caption}>Unless SPEECH_URL is set, a recording gives:</Text>
      <View style={panelStyles.row}>
        {OUTCOMES.map((outcome) => (
          <PanelButton
            key={outcome}
            label={outcome}
            isSelected={outcome === speechScript.outcome}
            onPress={() => updateScript({ outcome })}
          />
        ))}
      </View>
      <TextInput
        aria-label="Scripted transcript"
        value={speechScript.transcript}
        onChangeText={(transcript) => updateScript({ transcript })}
        style={panelStyles.input}
      />
    </>
  );
}
