import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Figure {
  label: string;
  value: string;
  color?: ColorName;
  onPress?: () => void;
}

/** Labelled figures in a row. A figure that does not fit moves to the next line unclipped. */
export function FigureStrip({ figures }: { figures: readonly Figure[] }): ReactElement {
  return (
    <View style={styles.strip}>
      {figures.map(({ label, value, color, onPress }) => {
        const content = (
          <>
            <Text variant="secondary">{label}</Text>
            <Text variant="button" color={color} isTabular>
              {value}
            </Text>
          </>
        );
        return onPress ? (
          <Touchable
            key={label}
            hitSlop={SPACING.xs}
            onPress={() => onPress()}
            style={styles.figure}
          >
            {content}
          </Touchable>
        ) : (
          <View key={label} accessible style={styles.figure}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
