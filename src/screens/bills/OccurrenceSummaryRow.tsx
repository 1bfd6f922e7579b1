import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { KIND_APPEARANCE } from '../../components/calendar/kindAppearance';
import { ListRow, type ListRowProps } from '../../components/lists/ListRow';
import { getPaymentStatus, getSignedAmountMinor } from '../../domain/calendar/dueBills';
import type { Occurrence } from '../../domain/calendar/occurrences';
import { useFormat } from '../../hooks/useFormat';
import { useDeviceStore } from '../../state/deviceStore';

interface OccurrenceSummaryRowProps extends Partial<ListRowProps> {
  occurrence: Occurrence;
}

/** A money occurrence with its day and signed amount, without the checkbox of `OccurrenceRow`. */
export function OccurrenceSummaryRow({
  occurrence,
  ...rowProps
}: OccurrenceSummaryRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOverdue = useDeviceStore(
    (state) => getPaymentStatus(occurrence, state.today) === 'overdue',
  );
  const { kind, title, currency = '' } = occurrence.content;
  const amountMinor = getSignedAmountMinor(occurrence);
  const dayText = format.capitalize(format.formatRelativeDay(occurrence.day));

  return (
    <ListRow
      icon={KIND_APPEARANCE[kind].icon}
      iconColor={KIND_APPEARANCE[kind].color}
      title={title}
      subtitle={isOverdue ? `${t('calendar.status.overdue')} · ${dayText}` : dayText}
      subtitleColor={isOverdue ? 'negative' : undefined}
      value={
        amountMinor === undefined
          ? undefined
          : format.formatMoney(amountMinor, currency, { sign: 'always' })
      }
      valueColor={kind === 'payday' ? 'positive' : 'text'}
      {...rowProps}
    />
  );
}
