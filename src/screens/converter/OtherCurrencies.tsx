import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Section } from '../../components/lists/Section';
import { getCurrencyFlag } from '../../domain/money/countries';
import { type CurrencyPair, listSuggestedCurrencies } from '../../domain/rates/currencyPair';
import { useCurrencyConverter } from '../../hooks/rates/useCurrencyConverter';
import { useFormat } from '../../hooks/useFormat';
import { useDataStore } from '../../state/dataStore';
import { selectAccountCurrencies } from '../../state/rates/currencySelectors';

interface OtherCurrenciesProps {
  pair: CurrencyPair;
  amountMinor: number | null;
  onSelect: (currency: string) => void;
}

const MAX_ROW_COUNT = 4;

/** The same amount in the user's own currencies and the most traded ones. */
export function OtherCurrencies({
  pair,
  amountMinor,
  onSelect,
}: OtherCurrenciesProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const converter = useCurrencyConverter();
  const accountCurrencies = useDataStore(useShallow(selectAccountCurrencies));
  const currencies = listSuggestedCurrencies(
    [converter.currency, ...accountCurrencies],
    Object.values(pair),
  );

  return (
    <Section title={t('money.converter.otherCurrencies')}>
      <ListGroup footnote={t('money.converter.footnote')}>
        {currencies.slice(0, MAX_ROW_COUNT).map((targetCurrency) => {
          const convertedMinor =
            amountMinor === null
              ? null
              : converter.convert(amountMinor, pair.sourceCurrency, { targetCurrency });
          return (
            <ListRow
              key={targetCurrency}
              glyph={getCurrencyFlag(targetCurrency)}
              title={format.getCurrencyName(targetCurrency)}
              subtitle={targetCurrency}
              value={
                convertedMinor === null
                  ? '—'
                  : format.formatMoney(convertedMinor, targetCurrency, { isAlwaysVisible: true })
              }
              onPress={() => onSelect(targetCurrency)}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
