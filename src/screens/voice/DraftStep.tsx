import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type Ref, useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { explainNotificationPermission } from '../../components/calendar/explainNotificationPermission';
import { Banner } from '../../components/feedback/Banner';
import { showError, showToast } from '../../components/feedback/toast';
import { Icon } from '../../components/Icon';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ItemContent } from '../../domain/calendar/calendarItem';
import { getDayPart } from '../../domain/calendar/dayOrTime';
import type { VoiceEntry } from '../../domain/voice/buildVoiceTransaction';
import { createItemDraft, DRAFT_TYPES, type DraftType } from '../../domain/voice/draftForms';
import { findCheckingAccount } from '../../domain/voice/selectVoiceAccount';
import type { VoiceDraft } from '../../domain/voice/voiceDraft';
import { useItemForm } from '../../hooks/calendar/useItemForm';
import { useAccountChoices } from '../../hooks/voice/useAccountChoices';
import { useEntryForm } from '../../hooks/voice/useEntryForm';
import { addCalendarItem } from '../../state/calendar/calendarActions';
import { getServices } from '../../state/serviceRegistry';
import { saveVoiceEntry } from '../../state/voice/voiceActions';
import { SIZES, SPACING } from '../../theme/metrics';
import type { ScreenProps } from '../routes';
import { EntryDraftFields } from './EntryDraftFields';
import { EventDraftFields } from './EventDraftFields';
import { Waveform } from './Waveform';

/** The Save button is in the sheet's footer, outside this component. */
export interface DraftStepHandle {
  save(): Promise<void>;
}

interface DraftStepProps {
  ref: Ref<DraftStepHandle>;
  draft: VoiceDraft;
  transcript: string;
  type: DraftType;
  onTypeChange: (type: DraftType) => void;
  onEditTranscript: () => void;
}

const TYPE_LABEL_KEYS = {
  expense: 'transactions.kinds.expense',
  income: 'transactions.kinds.income',
  event: 'voice.draft.event',
} as const;

export function DraftStep({
  ref,
  draft,
  transcript,
  type,
  onTypeChange,
  onEditTranscript,
}: DraftStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'VoiceCapture'>['navigation']>();
  const accountChoices = useAccountChoices();
  const entryForm = useEntryForm(draft, type === 'income' ? 'income' : 'expense', accountChoices);
  const itemDraft = createItemDraft(draft);
  const itemForm = useItemForm({
    ...itemDraft,
    title: itemDraft.title || t(`calendar.kinds.${itemDraft.kind}`),
    accountId: draft.currency && findCheckingAccount(draft.currency, accountChoices)?.id,
  });

  async function saveEntry(entry: VoiceEntry): Promise<void> {
    await saveVoiceEntry(entry, entryForm.account);
    getServices().haptics.play('success');
    showToast(t('transactions.editor.saved'));
    navigation.replace('Transactions');
  }

  async function saveEvent(content: ItemContent): Promise<void> {
    await addCalendarItem(content);
    getServices().haptics.play('success');
    showToast(t('calendar.editor.saved'));
    navigation.navigate('Calendar', { day: getDayPart(content.start) });
    if (content.reminderOffsets.length > 0) explainNotificationPermission().catch(showError);
  }

  useImperativeHandle(ref, () => ({
    save: () => (type === 'event' ? itemForm.submit(saveEvent) : entryForm.submit(saveEntry)),
  }));

  return (
    <>
      <Touchable
        aria-label={t('voice.draft.editTranscript', { text: transcript })}
        onPress={onEditTranscript}
        style={styles.transcript}
      >
        <Waveform height={32} />
        <Text variant="heading" align="center" numberOfLines={4}>
          {t('voice.quote', { text: transcript.trim() })}{' '}
          <Icon name="pencil" size={14} color="textSecondary" />
        </Text>
      </Touchable>
      {draft.warning && (
        <Banner tone="caution" message={t(`voice.draft.warnings.${draft.warning}`)} />
      )}
      <SegmentedControl
        label={t('transactions.editor.kind')}
        options={DRAFT_TYPES.map((value) => ({ value, label: t(TYPE_LABEL_KEYS[value]) }))}
        value={type}
        onChange={onTypeChange}
      />
      {type === 'event' ? (
        <EventDraftFields form={itemForm} />
      ) : (
        <EntryDraftFields type={type} form={entryForm} accountChoices={accountChoices} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ transcript: { minHeight: SIZES.touchTarget, gap: SPACING.md } });
