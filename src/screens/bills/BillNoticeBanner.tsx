import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { showError, showUndoToast } from '../../components/feedback/toast';
import type { BillNotice, PriceRise } from '../../domain/bills/billNotices';
import { useFormat } from '../../hooks/useFormat';
import { adoptNewPrice } from '../../state/bills/billActions';
import { dismissSuggestion } from '../../state/dismissalActions';
import { ShortfallBanner } from '../projection/ShortfallBanner';

export function BillNoticeBanner({ notice }: { notice: BillNotice }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  function dismissNotice(): void {
    const label = t('projection.noticeDismissed');
    dismissSuggestion(label, notice.dismissalId).then(
      ({ undo }) => showUndoToast(label, undo),
      showError,
    );
  }

  async function updatePrice(priceRise: PriceRise): Promise<void> {
    const { undo } = await adoptNewPrice(priceRise, notice.dismissalId);
    showUndoToast(t('projection.priceRise.updated', { title: priceRise.item.title }), undo);
  }

  if (notice.kind === 'shortfall')
    return <ShortfallBanner shortfall={notice.shortfall} onDismiss={dismissNotice} />;

  if (notice.kind === 'late-payday') {
    const { itemId, originalDay, content, day } = notice.occurrence;
    return (
      <Banner
        tone="caution"
        icon="time-outline"
        title={t('projection.latePayday.title', { title: content.title })}
        message={t('projection.latePayday.message', { day: format.formatDay(day) })}
        action={{
          label: t('calendar.payment.markReceived'),
          onPress: () => navigation.navigate('MarkPaid', { itemId, originalDay }),
        }}
        onDismiss={dismissNotice}
      />
    );
  }

  const { item, previousMinor, currentMinor, currency } = notice;
  const updateAction = {
    label: t('projection.priceRise.action'),
    onPress: () => updatePrice(notice).catch(showError),
  };
  return (
    <Banner
      tone="caution"
      icon="trending-up"
      title={t('projection.priceRise.title', { title: item.title })}
      message={t('projection.priceRise.message', {
        previous: format.formatMoney(previousMinor, currency),
        current: format.formatMoney(currentMinor, currency),
      })}
      action={item.amountMinor === currentMinor ? undefined : updateAction}
      onDismiss={dismissNotice}
    />
  );
}
