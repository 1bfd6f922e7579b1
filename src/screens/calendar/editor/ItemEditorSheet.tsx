import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { explainNotificationPermission } from '../../../components/calendar/explainNotificationPermission';
import { KIND_APPEARANCE } from '../../../components/calendar/kindAppearance';
import { ChipGroup } from '../../../components/ChipGroup';
import { showError, showToast } from '../../../components/feedback/toast';
import { AmountField } from '../../../components/fields/AmountField';
import { TextField } from '../../../components/fields/TextField';
import { IconButton } from '../../../components/IconButton';
import { RouteSheet } from '../../../components/sheets/RouteSheet';
import {
  isMoneyKind,
  ITEM_KINDS,
  type ItemContent,
  type ItemKind,
} from '../../../domain/calendar/calendarItem';
import { changeNewItemKind } from '../../../domain/calendar/itemFormDefaults';
import { useItemForm } from '../../../hooks/calendar/useItemForm';
import { addCalendarItem } from '../../../state/calendar/calendarActions';
import { useDataStore } from '../../../state/dataStore';
import { getServices } from '../../../state/serviceRegistry';
import { type EditTarget, requestDeletion, saveEdit } from './editorCommands';
import { MoneyRows } from './MoneyRows';
import { PaymentButton } from './PaymentButton';
import { ScheduleRows } from './ScheduleRows';

interface ItemEditorSheetProps {
  draft: Partial<ItemContent>;
  /** Absent for a new item. */
  target?: EditTarget;
}

export function ItemEditorSheet({ draft, target }: ItemEditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const billReminderOffsets = useDataStore((state) => state.user?.billReminderOffsets);
  const form = useItemForm(draft);
  const { values, update, getError } = form;
  const isBlank = draft.title === undefined;
  const isMoney = isMoneyKind(values.kind);

  function selectKind(kind: ItemKind): void {
    update(isBlank ? changeNewItemKind(values, kind, billReminderOffsets) : { kind });
  }

  async function saveItem(content: ItemContent): Promise<void> {
    if (!target) await addCalendarItem(content);
    else if (!(await saveEdit(target, content))) return;

    getServices().haptics.play('success');
    showToast(t('calendar.editor.saved'));
    navigation.goBack();
    if (content.reminderOffsets.length > 0) explainNotificationPermission().catch(showError);
  }

  async function deleteItem({ occurrence }: EditTarget): Promise<void> {
    if (await requestDeletion(occurrence)) navigation.goBack();
  }

  return (
    <RouteSheet
      title={target?.initialContent.title ?? t('calendar.editor.newTitle')}
      // A prefilled draft, such as a voice capture, is lost on closing too.
      isDirty={form.isDirty || (!target && !isBlank)}
      headerAction={
        target && (
          <IconButton
            icon="trash-outline"
            label={t('calendar.editor.delete')}
            onPress={() => deleteItem(target).catch(showError)}
          />
        )
      }
      footer={
        <Button
          label={t('common.save')}
          isLoading={form.isSubmitting}
          onPress={() => form.submit(saveItem).catch(showError)}
        />
      }
    >
      {target && isMoney && isMoneyKind(target.occurrence.item.kind) && (
        <PaymentButton occurrence={target.occurrence} />
      )}
      <TextField
        label={t('calendar.editor.title')}
        isLabelHidden
        icon={KIND_APPEARANCE[values.kind].icon}
        autoCapitalize="sentences"
        returnKeyType="done"
        value={values.title}
        error={getError('title')}
        onChangeText={(title) => update({ title })}
      />
      <ChipGroup
        label={t('calendar.editor.kind')}
        isWrapping
        options={ITEM_KINDS.map((value) => ({ value, label: t(`calendar.kinds.${value}`) }))}
        value={values.kind}
        onChange={selectKind}
      />
      {isMoney && (
        <AmountField
          label={t('common.amount.label')}
          value={values.amountText}
          currency={values.currency}
          error={getError('amountText')}
          onChangeText={(amountText) => update({ amountText })}
          onCurrencyChange={(currency) => update({ currency })}
        />
      )}
      <ScheduleRows form={form} />
      {isMoney && <MoneyRows form={form} />}
      <TextField
        label={t('calendar.editor.note')}
        isLabelHidden
        multiline
        value={values.note}
        error={getError('note')}
        onChangeText={(note) => update({ note })}
      />
    </RouteSheet>
  );
}
