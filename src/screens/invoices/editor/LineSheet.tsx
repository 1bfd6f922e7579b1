import { dequal } from 'dequal/lite';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { AmountField } from '../../../components/fields/AmountField';
import { TextField } from '../../../components/fields/TextField';
import { Sheet, type SheetVisibilityProps } from '../../../components/sheets/Sheet';
import { type InvoiceLine, MAX_QUANTITY } from '../../../domain/business/invoice';
import { type LineFormValues, parseLine } from '../../../domain/business/invoiceForm';
import { MAX_TITLE_LENGTH } from '../../../domain/validation/fields';
import { useFormat } from '../../../hooks/useFormat';

interface LineSheetProps extends SheetVisibilityProps {
  initialLine: LineFormValues;
  isNew: boolean;
  currency: string;
  onSave: (line: LineFormValues) => void;
  onRemove: () => void;
}

export function LineSheet({
  currency,
  onSave,
  onRemove,
  isOpen,
  onClose,
  ...props
}: LineSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  // Saving changes these props while the sheet is still closing.
  const [{ initialLine, isNew }] = useState(props);
  const [line, setLine] = useState(initialLine);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { error } = parseLine(line, currency, format.locale);

  function getError(field: keyof InvoiceLine, message: string): string | undefined {
    return isSubmitted && error?.issues.some(({ path }) => path[0] === field) ? message : undefined;
  }

  function saveLine(): void {
    setIsSubmitted(true);
    if (!error && isOpen) onSave(line);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(isNew ? 'business.editor.addLine' : 'business.editor.editLine')}
      isDirty={!dequal(line, initialLine)}
      footer={<Button label={t('common.done')} onPress={saveLine} />}
    >
      <TextField
        label={t('business.document.description')}
        value={line.description}
        onChangeText={(description) => setLine((current) => ({ ...current, description }))}
        maxLength={MAX_TITLE_LENGTH}
        autoFocus={isNew}
        error={getError('description', t('business.editor.descriptionError'))}
      />
      <TextField
        label={t('business.editor.quantity')}
        value={line.quantityText}
        onChangeText={(quantityText) => setLine((current) => ({ ...current, quantityText }))}
        keyboardType="decimal-pad"
        selectTextOnFocus
        maxLength={16}
        error={getError(
          'quantity',
          t('business.editor.quantityError', { limit: format.formatNumber(MAX_QUANTITY) }),
        )}
      />
      <AmountField
        size="regular"
        label={t('business.document.unitPrice')}
        currency={currency}
        allowsNegative
        value={line.unitPriceText}
        onChangeText={(unitPriceText) => setLine((current) => ({ ...current, unitPriceText }))}
        hint={t('business.editor.discountHint')}
        error={getError(
          'unitPriceMinor',
          t('common.amount.invalid', { example: format.formatAmountInput(1250, currency) }),
        )}
      />
      {!isNew && (
        <Button
          variant="destructive"
          label={t('business.editor.removeLine')}
          isDisabled={!isOpen}
          onPress={onRemove}
        />
      )}
    </Sheet>
  );
}
