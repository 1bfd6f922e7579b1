import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { CategoryIcon } from '../../components/categories/CategoryIcon';
import { IconCircle } from '../../components/IconCircle';
import { rowStyles } from '../../components/lists/rowStyles';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Alert } from '../../domain/alerts/alert';
import { getAlertRoute } from '../../domain/alerts/getAlertRoute';
import { useFormat } from '../../hooks/useFormat';
import { describeAlert } from '../../i18n/describeAlert';
import { SPACING } from '../../theme/metrics';

/** Its title and body are sentences, so unlike those of a `ListRow` they are never truncated. */
export function AlertRow({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { title, body } = describeAlert(alert, t, format);

  return (
    <Touchable
      testID="alert-row"
      onPress={() => navigation.navigate(getAlertRoute(alert))}
      style={rowStyles.row}
    >
      {alert.kind === 'budget' ? (
        <CategoryIcon category={alert.category} />
      ) : (
        <IconCircle icon="alert-circle-outline" color="caution" />
      )}
      <View style={rowStyles.body}>
        <Text variant="label">{title}</Text>
        <Text variant="secondary">{body}</Text>
        <View style={styles.footer}>
          <Text variant="caption">{format.formatInstant(alert.createdAtMs)}</Text>
          {!alert.isRead && <Badge label={t('alerts.new')} color="blue" />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
