import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { CATEGORY_IDS, type CategoryId } from '../../domain/categories/categoryIds';
import { getServices } from '../../state/serviceRegistry';
import { RADII, SPACING } from '../../theme/metrics';
import { createStyles } from '../../theme/theme';
import { Sheet, type SheetVisibilityProps } from '../sheets/Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { CategoryIcon } from './CategoryIcon';

export interface CategoryChoiceProps {
  value: CategoryId | undefined;
  onChange: (category: CategoryId) => void;
  /** Defaults to every category. */
  categories?: readonly CategoryId[];
}

/** Fits the longest category name on one line at the default font scale. */
const MIN_TILE_WIDTH = 104;

export function CategoryPicker({
  value,
  onChange,
  categories = CATEGORY_IDS,
  ...sheetProps
}: CategoryChoiceProps & SheetVisibilityProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(
    2,
    Math.floor((width - SPACING.gutter * 2) / (MIN_TILE_WIDTH * fontScale)),
  );

  function selectCategory(category: CategoryId): void {
    getServices().haptics.play('selection');
    sheetProps.onClose();
    onChange(category);
  }

  return (
    <Sheet title={t('categories.choose')} {...sheetProps}>
      <View role="radiogroup" aria-label={t('categories.category')} style={styles.grid}>
        {categories.map((category) => (
          <Touchable
            key={category}
            role="radio"
            aria-checked={category === value}
            onPress={() => selectCategory(category)}
            style={[
              styles.tile,
              category === value && styles.selected,
              { width: `${Math.floor(1000 / columnCount) / 10}%` },
            ]}
          >
            <CategoryIcon category={category} />
            <Text variant="secondaryStrong" align="center">
              {t(`categories.names.${category}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.md,
    borderWidth: 1.5,
    borderColor: colors.background,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.surface },
}));
