import type { CategoryId } from '../../domain/categories/categoryIds';
import type { ColorName } from '../../theme/colors';
import type { IconName } from '../Icon';

export const CATEGORY_APPEARANCE: Record<CategoryId, { icon: IconName; color: ColorName }> = {
  food: { icon: 'restaurant-outline', color: 'orange' },
  groceries: { icon: 'basket-outline', color: 'positive' },
  transport: { icon: 'car-outline', color: 'violet' },
  housing: { icon: 'home-outline', color: 'blue' },
  utilities: { icon: 'flash-outline', color: 'caution' },
  shopping: { icon: 'bag-outline', color: 'rose' },
  health: { icon: 'medkit-outline', color: 'teal' },
  entertainment: { icon: 'ticket-outline', color: 'fuchsia' },
  subscriptions: { icon: 'repeat-outline', color: 'fuchsia' },
  travel: { icon: 'airplane-outline', color: 'teal' },
  education: { icon: 'school-outline', color: 'violet' },
  insurance: { icon: 'shield-checkmark-outline', color: 'blue' },
  taxes: { icon: 'document-text-outline', color: 'caution' },
  fees: { icon: 'receipt-outline', color: 'grey' },
  cash: { icon: 'cash-outline', color: 'positive' },
  gifts: { icon: 'gift-outline', color: 'rose' },
  income: { icon: 'arrow-down-outline', color: 'positive' },
  transfer: { icon: 'swap-horizontal-outline', color: 'grey' },
  other: { icon: 'ellipsis-horizontal-outline', color: 'grey' },
};
