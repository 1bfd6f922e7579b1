import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/lists/ListRow';
import { FRACTION_DIGIT_COUNT } from '../../../domain/business/invoice';
import { type LineFormValues, parseLine } from '../../../domain/business/invoiceForm';
import { getLineTotalMinor } from '../../../domain/business/invoiceTotals';
import { useFormat } from '../../../hooks/useFormat';

interface LineRowProps extends LineFormValues {
  index: number;
  currency: string;
  onPress: (index: number) => void;
}

/** Memoized, because every keystroke in the editor renders up to 200 of these. */
export const LineRow = memo(function LineRow({
  index,
  currency,
  onPress,
  ...values
}: LineRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const line = parseLine(values, currency, format.locale).data;
  const formatMoney = (amountMinor: number): string =>
    format.formatMoney(amountMinor, currency, { isAlwaysVisible: true });

  return (
    <ListRow
      testID="line-row"
      title={values.description}
      subtitle={
        line
          ? `${format.formatNumber(line.quantity, FRACTION_DIGIT_COUNT)} × ${formatMoney(line.unitPriceMinor)}`
          : t('business.editor.priceError', { price: values.unitPriceText, currency })
      }
      subtitleColor={line ? undefined : 'negative'}
      value={line && formatMoney(getLineTotalMinor(line))}
      hasChevron
      onPress={() => onPress(index)}
    />
  );
});
