import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { FieldMessage } from '../../../components/fields/FieldMessage';
import { TextField } from '../../../components/fields/TextField';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ValueRow } from '../../../components/lists/ValueRow';
import { CurrencyRow } from '../../../components/pickers/CurrencyRow';
import { FRACTION_DIGIT_COUNT, MAX_LINE_COUNT } from '../../../domain/business/invoice';
import {
  BLANK_LINE,
  type LineFormValues,
  parseLine,
  parseTaxPercent,
} from '../../../domain/business/invoiceForm';
import { getInvoiceTotals } from '../../../domain/business/invoiceTotals';
import { useFormat } from '../../../hooks/useFormat';
import { SPACING } from '../../../theme/metrics';
import { AmountLine } from '../AmountLine';
import type { InvoiceFormProps } from './invoiceFormProps';
import { LineRow } from './LineRow';
import { LineSheet } from './LineSheet';

/** The currency, the lines, the tax and the resulting totals. */
export function LineFields({ values, errors, setField }: InvoiceFormProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { lines, currency } = values;
  // `index` equals the line count for a new line. `openCount` gives each opening a fresh form.
  const [sheet, setSheet] = useState({ isOpen: false, index: 0, openCount: 0 });
  const openSheet = useCallback(
    (index: number) =>
      setSheet(({ openCount }) => ({ isOpen: true, index, openCount: openCount + 1 })),
    [],
  );
  const closeSheet = (): void => setSheet((current) => ({ ...current, isOpen: false }));

  const validLines = lines.flatMap((line) => parseLine(line, currency, format.locale).data ?? []);
  const taxPercent = parseTaxPercent(values.taxText, format.locale) ?? 0;
  const totals = getInvoiceTotals({ lines: validLines, taxPercent });
  const formatMoney = (amountMinor: number): string =>
    format.formatMoney(amountMinor, currency, { isAlwaysVisible: true });
  const isFull = lines.length >= MAX_LINE_COUNT;

  function replaceLine(...newLines: LineFormValues[]): void {
    setField('lines', [
      ...lines.slice(0, sheet.index),
      ...newLines,
      ...lines.slice(sheet.index + 1),
    ]);
    closeSheet();
  }

  return (
    <>
      <ListGroup
        title={t('business.editor.lines')}
        footnote={isFull ? t('business.editor.lineLimit', { limit: MAX_LINE_COUNT }) : undefined}
      >
        <CurrencyRow
          label={t('common.currency')}
          value={currency}
          onChange={(code) => setField('currency', code)}
        />
        {lines.map((line, index) => (
          <LineRow key={index} {...line} index={index} currency={currency} onPress={openSheet} />
        ))}
        <ValueRow
          icon="add"
          label={t('business.editor.addLine')}
          isDisabled={isFull}
          onPress={() => openSheet(lines.length)}
        />
      </ListGroup>
      {errors.lines && validLines.length === lines.length && (
        <FieldMessage error={t('business.editor.totalError')} />
      )}
      <TextField
        label={t('business.editor.tax')}
        value={values.taxText}
        onChangeText={(text) => setField('taxText', text)}
        placeholder="0"
        keyboardType="decimal-pad"
        maxLength={8}
        error={errors.taxText && t('business.editor.taxError')}
      />
      <Card testID="editor-totals" style={styles.totals}>
        {taxPercent > 0 && (
          <>
            <AmountLine
              variant="secondary"
              label={t('business.document.subtotal')}
              text={formatMoney(totals.subtotalMinor)}
            />
            <AmountLine
              variant="secondary"
              label={t('business.document.tax', {
                percent: format.formatPercent(taxPercent / 100, FRACTION_DIGIT_COUNT),
              })}
              text={formatMoney(totals.taxMinor)}
            />
          </>
        )}
        <AmountLine
          variant="heading"
          label={t('business.document.total')}
          text={formatMoney(totals.totalMinor)}
        />
      </Card>
      <LineSheet
        key={sheet.openCount}
        isOpen={sheet.isOpen}
        onClose={closeSheet}
        initialLine={lines[sheet.index] ?? BLANK_LINE}
        isNew={sheet.index >= lines.length}
        currency={currency}
        onSave={replaceLine}
        onRemove={() => replaceLine()}
      />
    </>
  );
}

const styles = StyleSheet.create({ totals: { gap: SPACING.xs } });
