import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { IS_BROWSER, useDevStore } from '../app/devStore';
import { PanelButton } from './PanelButton';
import { panelStyles } from './panelStyles';

const OUTCOMES = ['success', 'cancelled', 'failed', 'no-passcode'] as const;

export function AppLockSection(): ReactElement {
  const authenticationOutcome = useDevStore((settings) => settings.authenticationOutcome);
  if (!IS_BROWSER) return <Text style={panelStyles.caption}>The phone shows its own prompt.</Text>;

  return (
    <View style={panelStyles.row}>
      {OUTCOMES.map((outcome) => (
        <PanelButton
          key={outcome}
          label={`unlock ${outcome}`}
          isSelected={outcome === authenticationOutcome}
          onPress={() => useDevStore.setState({ authenticationOutcome: outcome })}
        />
      ))}
    </View>
  );
}
