import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ValueRow } from '../lists/ValueRow';
import type { SelectRowAppearance } from '../pickers/SelectRow';
import { CATEGORY_APPEARANCE } from './categoryAppearance';
import { CategoryPicker, type CategoryChoiceProps } from './CategoryPicker';

/** A form row that shows the selected category and opens a `CategoryPicker`. */
export function CategoryRow({
  value,
  onChange,
  categories,
  ...rowProps
}: CategoryChoiceProps & Partial<SelectRowAppearance>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ValueRow
        label={t('categories.category')}
        icon={value ? CATEGORY_APPEARANCE[value].icon : 'pricetag-outline'}
        placeholder={t('categories.choose')}
        {...rowProps}
        value={value && t(`categories.names.${value}`)}
        onPress={() => setIsOpen(true)}
      />
      <CategoryPicker
        value={value}
        onChange={onChange}
        categories={categories}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
