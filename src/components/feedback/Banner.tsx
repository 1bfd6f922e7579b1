import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getTint } from '../../theme/colors';
import { RADII, SIZES, SPACING } from '../../theme/metrics';
import { createStyles, useTheme } from '../../theme/theme';
import type { Action } from '../Button';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const TONES = {
  neutral: { color: 'textSecondary', icon: 'information-circle-outline' },
  positive: { color: 'positive', icon: 'checkmark-circle' },
  caution: { color: 'caution', icon: 'warning-outline' },
  negative: { color: 'negative', icon: 'alert-circle-outline' },
} as const;

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: Action;
  onDismiss?: () => void;
}

export function Banner({
  message,
  title,
  tone = 'neutral',
  icon = TONES[tone].icon,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { color } = TONES[tone];
  const toneStyle =
    tone === 'neutral' ? styles.neutral : { backgroundColor: getTint(colors[color], 0.1) };

  return (
    <View role={tone === 'negative' ? 'alert' : undefined} style={[styles.banner, toneStyle]}>
      <View style={styles.icon}>
        <Icon name={icon} color={color} size={18} />
      </View>
      <View style={[styles.texts, action && styles.aboveAction]}>
        {!!title && (
          <Text variant="secondaryStrong" color={tone === 'neutral' ? 'text' : color}>
            {title}
          </Text>
        )}
        <Text variant="secondary" weight={tone === 'neutral' || title ? 400 : 500} color={color}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="secondaryStrong">{action.label}</Text>
            <Icon name="chevron-forward" size={14} />
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          variant="plain"
          color={color}
          label={t('common.dismiss')}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: { flexDirection: 'row', paddingLeft: SPACING.md, borderRadius: RADII.md },
  neutral: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  icon: { paddingTop: SPACING.md },
  texts: {
    flex: 1,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
  },
  aboveAction: { paddingBottom: 0 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: SIZES.touchTarget,
    marginTop: -SPACING.xs,
  },
}));
