import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { KIND_APPEARANCE } from '../../components/calendar/kindAppearance';
import { ChipGroup } from '../../components/ChipGroup';
import { AmountField } from '../../components/fields/AmountField';
import { TextField } from '../../components/fields/TextField';
import { IconCircle } from '../../components/IconCircle';
import { isMoneyKind, ITEM_KINDS } from '../../domain/calendar/calendarItem';
import type { ItemForm } from '../../hooks/calendar/useItemForm';
import { useFormat } from '../../hooks/useFormat';
import { MoneyRows } from '../calendar/editor/MoneyRows';
import { ScheduleRows } from '../calendar/editor/ScheduleRows';
import { DraftSummary } from './DraftSummary';

export function EventDraftFields({ form }: { form: ItemForm }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { values, update, getError } = form;
  const { kind, title, amountText, currency } = values;
  const isMoney = isMoneyKind(kind);

  return (
    <>
      <DraftSummary
        icon={<IconCircle {...KIND_APPEARANCE[kind]} />}
        title={title}
        subtitle={t(`calendar.kinds.${kind}`)}
        amountMinor={isMoney ? format.parseAmount(amountText, currency) : null}
        currency={currency}
        needsInput={Boolean(getError('title') ?? getError('amountText'))}
      >
        <TextField
          label={t('calendar.editor.title')}
          isLabelHidden
          value={title}
          error={getError('title')}
          onChangeText={(text) => update({ title: text })}
        />
        <ChipGroup
          label={t('calendar.editor.kind')}
          isWrapping
          options={ITEM_KINDS.map((value) => ({ value, label: t(`calendar.kinds.${value}`) }))}
          value={kind}
          onChange={(value) => update({ kind: value })}
        />
        {isMoney && (
          <AmountField
            label={t('common.amount.label')}
            value={amountText}
            currency={currency}
            error={getError('amountText')}
            onChangeText={(text) => update({ amountText: text })}
            onCurrencyChange={(code) => update({ currency: code })}
          />
        )}
      </DraftSummary>
      <ScheduleRows form={form} />
      {isMoney && <MoneyRows form={form} />}
    </>
  );
}
