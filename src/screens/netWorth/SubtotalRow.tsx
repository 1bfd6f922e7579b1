import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/lists/ListRow';
import { getCurrencyFlag } from '../../domain/money/countries';
import type { CurrencySubtotal } from '../../domain/netWorth/getNetWorth';
import { useConvertedText } from '../../hooks/accounts/useConvertedText';
import { useFormat } from '../../hooks/useFormat';

export function SubtotalRow({
  currency,
  amountMinor,
  accountCount,
}: CurrencySubtotal): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const convertedText = useConvertedText(amountMinor, currency);

  return (
    <ListRow
      glyph={getCurrencyFlag(currency)}
      title={currency}
      subtitle={t('money.netWorth.accountCount', { count: accountCount })}
      value={format.formatMoney(amountMinor, currency)}
      secondaryValue={convertedText}
    />
  );
}
