import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADII, SPACING } from '../../theme/metrics';
import { createStyles } from '../../theme/theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface SheetHeaderContent {
  title: string;
  headerAction?: ReactNode;
  onClose: () => void;
  onHeightChange: (height: number) => void;
}

/** The bottom sheet library instantiates its handle itself, so the content arrives by context. */
export const SheetHeaderContext = createContext<SheetHeaderContent | null>(null);

/** The sheet's drag handle, with its title and buttons. */
export function SheetHeader(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const content = useContext(SheetHeaderContext);
  if (!content) return null;

  return (
    <View onLayout={(event) => content.onHeightChange(event.nativeEvent.layout.height)}>
      <View style={styles.grabber} />
      <View style={styles.row}>
        <Text role="heading" variant="sheetTitle" numberOfLines={2} style={styles.title}>
          {content.title}
        </Text>
        {content.headerAction}
        <IconButton icon="close" label={t('common.close')} onPress={content.onClose} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grabber: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: SPACING.sm,
    borderRadius: RADII.full,
    backgroundColor: colors.border,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  title: { flex: 1 },
}));
