import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../theme/metrics';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface StackHeaderProps {
  title: string;
  actions?: ReactNode;
}

export function StackHeader({ title, actions }: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
      <Text role="heading" variant="heading" align="center" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
  },
  title: { flex: 1 },
  actions: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    minWidth: SIZES.touchTarget,
  },
});
