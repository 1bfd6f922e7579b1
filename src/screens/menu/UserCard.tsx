import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import { useDataStore } from '../../state/dataStore';
import { SPACING } from '../../theme/metrics';

export function UserCard(): ReactElement | null {
  const { t } = useTranslation();
  const user = useDataStore((state) => state.user);
  if (!user) return null;

  return (
    <Card variant="inverted" style={styles.card}>
      <IconCircle glyph={user.email.charAt(0).toUpperCase()} size={52} />
      <View style={styles.texts}>
        <Text variant="button" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </Text>
        <Text variant="secondary">{t('menu.plan', { plan: t(`common.plans.${user.plan}`) })}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
