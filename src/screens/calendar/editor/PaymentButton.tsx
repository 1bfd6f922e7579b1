import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import type { Occurrence } from '../../../domain/calendar/occurrences';
import { useTogglePaid } from '../useTogglePaid';

export function PaymentButton({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const { t } = useTranslation();
  const togglePaid = useTogglePaid();
  const { isPaid, item } = occurrence;
  const [markKey, unmarkKey] =
    item.kind === 'payday'
      ? (['markReceived', 'markNotReceived'] as const)
      : (['markPaid', 'markUnpaid'] as const);

  return (
    <Button
      variant="secondary"
      icon={isPaid ? 'arrow-undo-outline' : 'checkmark-circle-outline'}
      label={t(`calendar.payment.${isPaid ? unmarkKey : markKey}`)}
      onPress={() => togglePaid(occurrence)}
    />
  );
}
