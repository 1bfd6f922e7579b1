import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';

const EXAMPLES = [
  { key: 'expense', icon: 'restaurant-outline' },
  { key: 'appointment', icon: 'time-outline' },
  { key: 'bill', icon: 'receipt-outline' },
] as const;

export function Examples(): ReactElement {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <Text variant="secondaryStrong" color="textSecondary">
        {t('voice.examples.title')}
      </Text>
      {EXAMPLES.map(({ key, icon }) => (
        <View key={key} style={styles.example}>
          <Icon name={icon} color="textSecondary" size={18} />
          <Text style={styles.text}>{t('voice.quote', { text: t(`voice.examples.${key}`) })}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  example: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
