import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDevStore } from '../app/devStore';
import { PanelButton } from './PanelButton';
import { panelStyles } from './panelStyles';

export function NetworkSection(): ReactElement {
  const isAirplaneMode = useDevStore((settings) => settings.isAirplaneMode);

  return (
    <View style={panelStyles.row}>
      <PanelButton
        label="Online"
        isSelected={!isAirplaneMode}
        onPress={() => useDevStore.setState({ isAirplaneMode: false })}
      />
      <PanelButton
        label="Airplane mode"
        isSelected={isAirplaneMode}
        onPress={() => useDevStore.setState({ isAirplaneMode: true })}
      />
    </View>
  );
}
