import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { getConnectionState } from '../../domain/banks/connectionRules';
import { useOpenConnections } from '../../hooks/banks/useOpenConnections';
import { openReconnect } from './bankNavigation';

/** One banner for each connection whose authorization has expired. */
export function ReconnectBanners(): ReactElement {
  const { t } = useTranslation();
  const expiredConnections = useOpenConnections().filter(
    (connection) => getConnectionState(connection) === 'needs_reauth',
  );

  return (
    <>
      {expiredConnections.map((connection) => (
        <Banner
          key={connection.id}
          tone="caution"
          title={t('banks.banner.title', { bank: connection.institutionName })}
          message={t('banks.statusMessage.needs_reauth')}
          action={{
            label: t('banks.connections.reconnect'),
            onPress: () => openReconnect(connection),
          }}
        />
      ))}
    </>
  );
}
