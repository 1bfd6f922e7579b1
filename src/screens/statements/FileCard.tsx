import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Card } from '../../components/Card';
import { showError } from '../../components/feedback/toast';
import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import { pickUploadFile, useUploadStore } from '../../state/statements/uploadStore';
import { SPACING } from '../../theme/metrics';
import { createStyles, useTheme } from '../../theme/theme';

/** Shows the picked file and the upload's progress, and opens the file picker. */
export function FileCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const file = useUploadStore((state) => state.file);
  const isUploading = useUploadStore((state) => state.isUploading);
  const hint = t(
    isUploading
      ? 'statements.upload.reading'
      : file
        ? 'statements.upload.changeFile'
        : 'statements.upload.formats',
  );

  return (
    <Card
      style={[styles.card, !file && styles.empty]}
      onPress={isUploading ? undefined : () => pickUploadFile().catch(showError)}
    >
      {isUploading ? (
        <ActivityIndicator
          size="large"
          color={colors.text}
          style={styles.progress}
          aria-label={hint}
        />
      ) : (
        <IconCircle
          icon={file ? 'document-text-outline' : 'cloud-upload-outline'}
          color={file ? 'blue' : undefined}
          size={64}
        />
      )}
      <Text variant="heading" align="center" numberOfLines={2}>
        {file?.name ?? t('statements.upload.chooseFile')}
      </Text>
      <Text variant="secondary" align="center">
        {hint}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xxl },
  empty: { borderStyle: 'dashed', borderWidth: 1.5, borderColor: colors.textSecondary },
  progress: { height: 64 },
}));
