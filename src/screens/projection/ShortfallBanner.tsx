import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import type { Shortfall } from '../../domain/projection/projectBalances';
import { useFormat } from '../../hooks/useFormat';
import { describeShortfall } from '../../i18n/projectionText';

interface ShortfallBannerProps {
  shortfall: Shortfall;
  onDismiss?: () => void;
}

export function ShortfallBanner({ shortfall, onDismiss }: ShortfallBannerProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isOnBillsScreen = useRoute().name === 'Bills';

  const isUnconfirmed = shortfall.unconfirmedBills.length > 0;
  const reviewAction = {
    label: t('projection.review'),
    onPress: () => navigation.navigate('Bills'),
  };
  const projectionAction = {
    label: t('projection.shortfall.action'),
    onPress: () => navigation.navigate('Projection', { accountId: shortfall.account.id }),
  };

  return (
    <Banner
      tone={isUnconfirmed ? 'caution' : 'negative'}
      icon="trending-down"
      {...describeShortfall(shortfall, t, format)}
      action={isUnconfirmed && !isOnBillsScreen ? reviewAction : projectionAction}
      onDismiss={onDismiss}
    />
  );
}
