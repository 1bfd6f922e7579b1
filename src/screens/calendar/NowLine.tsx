import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getMinuteOfDay } from '../../domain/calendar/dayOrTime';
import { getLocalDateTime } from '../../domain/dates/timeZone';
import { useDeviceStore } from '../../state/deviceStore';
import { RADII } from '../../theme/metrics';
import { createStyles } from '../../theme/theme';
import { getMinuteOffset } from './timeGridMetrics';

const DOT_SIZE = 10;

/** Marks the current time in today's column of the time grid. */
export function NowLine(): ReactElement {
  const styles = useStyles();
  const nowMinute = useDeviceStore(({ nowMs, timeZone }) =>
    getMinuteOfDay(getLocalDateTime(nowMs, timeZone)),
  );

  return (
    <View testID="now-line" style={[styles.marker, { top: getMinuteOffset(nowMinute) }]}>
      <View style={styles.dot} />
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  marker: {
    position: 'absolute',
    left: -DOT_SIZE / 2,
    right: 0,
    marginTop: -DOT_SIZE / 2,
    flexDirection: 'row',
    alignItems: 'center',
    zIndex: 100,
    pointerEvents: 'none',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADII.full,
    backgroundColor: colors.negative,
  },
  line: { flex: 1, height: 2, backgroundColor: colors.negative },
}));
