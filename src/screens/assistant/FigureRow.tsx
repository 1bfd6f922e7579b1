import type { ReactElement } from 'react';

import { CATEGORY_APPEARANCE } from '../../components/categories/categoryAppearance';
import { Icon, type IconName } from '../../components/Icon';
import { ListRow } from '../../components/lists/ListRow';
import type { Figure } from '../../domain/assistant/chatMessage';
import { useFormat } from '../../hooks/useFormat';
import { openRoute } from '../../state/navigationRef';

const SOURCE_ICONS: Record<Figure['source'], IconName> = {
  spending: 'receipt-outline',
  income: 'arrow-down-outline',
  derived: 'stats-chart-outline',
  netWorth: 'wallet-outline',
  budgets: 'pie-chart-outline',
  goals: 'flag-outline',
  bills: 'calendar-outline',
  leftToSpend: 'cash-outline',
};

function openFigure({ source, range, categories }: Figure): void {
  switch (source) {
    case 'spending':
      return openRoute('Transactions', {
        range,
        categories,
        scope: 'personal',
        isSpendingOnly: true,
      });
    case 'income':
      return openRoute('Transactions', { range, categories: ['income'], scope: 'personal' });
    case 'derived':
      return range
        ? openRoute('Transactions', { range, categories, scope: 'personal' })
        : openRoute('Spending');
    case 'netWorth':
      return openRoute('NetWorth');
    case 'budgets':
      return openRoute('Budgets');
    case 'goals':
      return openRoute('Goals');
    case 'bills':
      return openRoute('Calendar', { day: range?.start });
    case 'leftToSpend':
      return openRoute('LeftToSpend');
  }
}

export function FigureRow({ figure }: { figure: Figure }): ReactElement {
  const format = useFormat();
  const [category, secondCategory] = figure.source === 'spending' ? (figure.categories ?? []) : [];
  const { icon, color } =
    category && !secondCategory
      ? CATEGORY_APPEARANCE[category]
      : { icon: SOURCE_ICONS[figure.source], color: 'textSecondary' as const };

  return (
    <ListRow
      title={figure.label}
      leading={<Icon name={icon} color={color} size={20} />}
      value={format.formatMoney(figure.amountMinor, figure.currency)}
      hasChevron
      onPress={() => openFigure(figure)}
    />
  );
}
