import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { FIXED_COLORS, FLOATING_SHADOW } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { createStyles } from '../../theme/theme';
import { Button } from '../Button';
import { IconCircle } from '../IconCircle';
import { useOverlay } from '../sheets/overlayStore';
import { useBackButton } from '../sheets/useBackButton';
import { Text } from '../Text';
import { useDialogStore } from './dialog';

export function DialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const dialog = useDialogStore((state) => state.dialog);

  function cancelDialog(): void {
    dialog?.close();
  }

  useOverlay(dialog !== null);
  useBackButton(dialog !== null, cancelDialog);
  if (!dialog) return null;

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Pressable aria-hidden tabIndex={-1} onPress={cancelDialog} style={StyleSheet.absoluteFill} />
      <View
        role="alertdialog"
        aria-modal
        aria-label={dialog.title}
        onAccessibilityEscape={cancelDialog}
        style={styles.dialog}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          {dialog.icon && <IconCircle icon={dialog.icon} size={52} />}
          <Text role="heading" variant="title">
            {dialog.title}
          </Text>
          {!!dialog.message && <Text color="textSecondary">{dialog.message}</Text>}
          <View style={styles.buttons}>
            {dialog.choices.map(({ value, label, variant = 'secondary' }, index) => (
              <Button
                key={value}
                label={label}
                variant={variant}
                onPress={() => dialog.close(index)}
              />
            ))}
            <Button
              variant={dialog.choices.length > 0 ? 'text' : 'primary'}
              label={dialog.cancelLabel ?? t('common.cancel')}
              onPress={cancelDialog}
            />
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: FIXED_COLORS.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '88%',
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    boxShadow: FLOATING_SHADOW,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.lg },
  buttons: { gap: SPACING.sm, marginTop: SPACING.md },
}));
