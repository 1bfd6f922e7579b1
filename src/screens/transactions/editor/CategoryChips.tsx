import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CATEGORY_APPEARANCE } from '../../../components/categories/categoryAppearance';
import {
  CategoryPicker,
  type CategoryChoiceProps,
} from '../../../components/categories/CategoryPicker';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import type { CategoryId } from '../../../domain/categories/categoryIds';

interface CategoryChipsProps extends CategoryChoiceProps {
  value: CategoryId;
  /** The first of these get a chip; the picker holds the rest. */
  rankedCategories: readonly CategoryId[];
}

const CHIP_COUNT = 5;

export function CategoryChips({
  rankedCategories,
  ...choiceProps
}: CategoryChipsProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { value, onChange } = choiceProps;
  const topCategories = rankedCategories.slice(0, CHIP_COUNT);
  const chipCategories = topCategories.includes(value)
    ? topCategories
    : [...topCategories.slice(0, -1), value];

  return (
    <View role="radiogroup" aria-label={t('categories.category')}>
      <ChipRow isWrapping>
        {chipCategories.map((category) => (
          <Chip
            key={category}
            role="radio"
            label={t(`categories.names.${category}`)}
            icon={CATEGORY_APPEARANCE[category].icon}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
        <Chip
          label={t('categories.more')}
          accessibilityLabel={t('categories.choose')}
          trailingIcon="chevron-down"
          onPress={() => setIsPickerOpen(true)}
        />
      </ChipRow>
      <CategoryPicker
        {...choiceProps}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}
