import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextInput } from '../../components/fields/TextInput';
import { IconButton } from '../../components/IconButton';
import { MAX_QUESTION_LENGTH } from '../../domain/assistant/assistantCallables';
import { RADII, SIZES, SPACING } from '../../theme/metrics';
import { createStyles } from '../../theme/theme';

interface ComposerProps {
  value: string;
  onChangeText: (text: string) => void;
  canSend: boolean;
  onSend: () => void;
}

export function Composer({ value, onChangeText, canSend, onSend }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.composer}>
      <TextInput
        label={t('assistant.placeholder')}
        placeholder={t('assistant.placeholder')}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUESTION_LENGTH}
        enterKeyHint="send"
        onSubmitEditing={canSend ? onSend : undefined}
        style={styles.input}
      />
      <IconButton
        icon="arrow-up"
        variant="filled"
        label={t('assistant.send')}
        onPress={onSend}
        isDisabled={!canSend}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  composer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minHeight: SIZES.touchTarget },
}));
