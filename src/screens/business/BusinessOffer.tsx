import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';

const FEATURES = [
  { key: 'separate', icon: 'git-branch-outline', color: 'teal' },
  { key: 'invoices', icon: 'document-text-outline', color: 'blue' },
  { key: 'forecast', icon: 'analytics-outline', color: 'violet' },
] as const;

/** What business mode offers, for the other plans. */
export function BusinessOffer(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <Card variant="inverted" style={styles.card}>
        <IconCircle icon="briefcase-outline" color="text" />
        <Text role="heading" variant="title">
          {t('business.offer.title')}
        </Text>
        <Text color="textSecondary">{t('common.upgrade.business.message')}</Text>
        <Button
          label={t('common.upgrade.business.title')}
          onPress={() => navigation.navigate('Plans', { limitName: 'business' })}
          style={styles.button}
        />
      </Card>
      <ListGroup>
        {FEATURES.map(({ key, icon, color }) => (
          <ListRow
            key={key}
            icon={icon}
            iconColor={color}
            title={t(`business.offer.${key}.title`)}
            subtitle={t(`business.offer.${key}.message`)}
            subtitleLineCount={0}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm }, button: { marginTop: SPACING.sm } });
