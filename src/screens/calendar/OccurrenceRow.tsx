import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { KIND_APPEARANCE } from '../../components/calendar/kindAppearance';
import { Checkbox } from '../../components/Checkbox';
import { ListRow } from '../../components/lists/ListRow';
import { isMoneyKind } from '../../domain/calendar/calendarItem';
import { getPaymentStatus } from '../../domain/calendar/dueBills';
import type { Occurrence } from '../../domain/calendar/occurrences';
import { readRrule } from '../../domain/calendar/repeat';
import { useConvertedText } from '../../hooks/accounts/useConvertedText';
import { useFormat } from '../../hooks/useFormat';
import { describeFrequency, describeTime } from '../../i18n/calendarText';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';
import { useTogglePaid } from './useTogglePaid';

interface OccurrenceRowProps {
  occurrence: Occurrence;
  /** For a list that is not under a day heading. */
  showsDay?: boolean;
  /** Replaces opening the editor. */
  onPress?: () => void;
}

/** Opens the editor. A money item also has the checkbox that marks it paid. */
export function OccurrenceRow({
  occurrence,
  showsDay = false,
  onPress,
}: OccurrenceRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const togglePaid = useTogglePaid();
  const { item, itemId, originalDay, content, isPaid } = occurrence;
  const { kind, title, amountMinor, currency = '', accountId = '' } = content;
  const status = useDeviceStore((state) => getPaymentStatus(occurrence, state.today));
  const accountName = useDataStore((state) => state.accounts[accountId]?.name);
  const convertedText = useConvertedText(amountMinor, currency);

  const isPayday = kind === 'payday';
  const paidText = t(isPayday ? 'calendar.status.received' : 'calendar.status.paid');
  const frequencyText = item.rrule && describeFrequency(readRrule(item.rrule, item.start), t);

  function listSubtitleParts(): (string | false | undefined)[] {
    const dayText = showsDay && format.capitalize(format.formatRelativeDay(occurrence.day));
    if (!isMoneyKind(kind)) return [dayText, describeTime(occurrence, t, format), frequencyText];
    if (status === 'overdue') return [t('calendar.status.overdue'), dayText || accountName];
    if (occurrence.payment?.isAutomatic) {
      return [paidText, dayText || t('calendar.payment.matchedAutomatically')];
    }
    if (isPaid) return [paidText, dayText || accountName];
    return showsDay ? [dayText] : [frequencyText ?? t(`calendar.kinds.${kind}`), accountName];
  }

  const amountText =
    amountMinor === undefined
      ? undefined
      : format.formatMoney(amountMinor, currency, { sign: isPayday ? 'always' : 'auto' });
  const subtitle = listSubtitleParts().filter(Boolean).join(' · ');
  return (
    <ListRow
      testID="occurrence-row"
      icon={KIND_APPEARANCE[kind].icon}
      iconColor={KIND_APPEARANCE[kind].color}
      title={title}
      subtitle={subtitle}
      subtitleLineCount={isMoneyKind(kind) && status !== 'overdue' ? 1 : 2}
      subtitleColor={status === 'overdue' ? 'negative' : undefined}
      value={amountText}
      valueColor={isPayday ? 'positive' : isPaid ? 'textSecondary' : 'text'}
      secondaryValue={convertedText}
      accessibilityLabel={[title, t(`calendar.kinds.${kind}`), subtitle, amountText]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress ?? (() => navigation.navigate('ItemEditor', { itemId, originalDay }))}
      trailingControl={
        isMoneyKind(kind) && (
          <Checkbox
            label={`${paidText}: ${title}`}
            color="positive"
            isChecked={isPaid}
            onChange={() => togglePaid(occurrence)}
          />
        )
      }
    />
  );
}
