import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { MS_PER_DAY, MS_PER_HOUR } from '../../src/domain/dates/day';
import { useDeviceStore } from '../../src/state/deviceStore';
import { devClock, setDevClock } from '../app/devClock';
import { useDevStore } from '../app/devStore';
import { PanelButton } from './PanelButton';
import { panelStyles } from './panelStyles';

const CLOCK_STEPS = [
  { label: '−1 day', durationMs: -MS_PER_DAY },
  { label: '+1 hour', durationMs: MS_PER_HOUR },
  { label: '+1 day', durationMs: MS_PER_DAY },
  { label: '+1 week', durationMs: 7 * MS_PER_DAY },
];

export function ClockSection(): ReactElement {
  const nowMs = useDeviceStore((device) => device.nowMs);
  const isRealTime = useDevStore((settings) => settings.clockOffsetMs === 0);

  return (
    <>
      <Text style={panelStyles.caption}>
        {new Date(nowMs).toLocaleString()}. The server keeps the real time.
      </Text>
      <View style={panelStyles.row}>
        <PanelButton
          label="Real time"
          isSelected={isRealTime}
          onPress={() => useDevStore.setState({ clockOffsetMs: 0 })}
        />
        {CLOCK_STEPS.map(({ label, durationMs }) => (
          <PanelButton
            key={label}
            label={label}
            onPress={() => setDevClock(devClock.getNowMs() + durationMs)}
          />
        ))}
      </View>
    </>
  );
}
