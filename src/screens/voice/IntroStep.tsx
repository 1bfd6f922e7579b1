import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';
import { Waveform } from './Waveform';

const PROMISES = [
  { key: 'listens', icon: 'mic-outline' },
  { key: 'deletes', icon: 'lock-closed-outline' },
  { key: 'confirms', icon: 'checkmark-circle-outline' },
] as const;

/** Says what happens to the audio, before the system asks for the microphone. */
export function IntroStep(): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.content}>
      <Waveform height={48} />
      <Text role="heading" variant="title" align="center">
        {t('voice.intro.title')}
      </Text>
      {PROMISES.map(({ key, icon }) => (
        <View key={key} style={styles.promise}>
          <IconCircle icon={icon} />
          <View style={styles.texts}>
            <Text variant="label">{t(`voice.intro.${key}.title`)}</Text>
            <Text variant="secondary">{t(`voice.intro.${key}.message`)}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingVertical: SPACING.sm },
  promise: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
