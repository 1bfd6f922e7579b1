import type { ReactElement } from 'react';

import type { CategoryId } from '../../domain/categories/categoryIds';
import { IconCircle } from '../IconCircle';
import { CATEGORY_APPEARANCE } from './categoryAppearance';

interface CategoryIconProps {
  category: CategoryId;
  size?: number;
}

export function CategoryIcon({ category, size }: CategoryIconProps): ReactElement {
  return <IconCircle {...CATEGORY_APPEARANCE[category]} size={size} />;
}
