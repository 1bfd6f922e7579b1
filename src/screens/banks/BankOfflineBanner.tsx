import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { useDeviceStore } from '../../state/deviceStore';

export function BankOfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useDeviceStore((state) => state.isOnline);

  return isOnline ? null : <Banner icon="cloud-offline-outline" message={t('banks.offline')} />;
}
