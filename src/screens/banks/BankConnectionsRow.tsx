import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { getConnectionState } from '../../domain/banks/connectionRules';
import { useOpenConnections } from '../../hooks/banks/useOpenConnections';
import { BankStateBadge } from './BankStateBadge';

/** Leads to the connections, and names the first state that needs attention. Absent without any. */
export function BankConnectionsRow(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connections = useOpenConnections();
  const problemState = connections.map(getConnectionState).find((state) => state !== 'active');

  if (connections.length === 0) return null;
  return (
    <ListGroup>
      <ListRow
        icon="link-outline"
        title={t('banks.connections.title')}
        subtitle={connections.map(({ institutionName }) => institutionName).join(', ')}
        hasChevron
        onPress={() => navigation.navigate('BankConnections')}
      >
        {problemState && <BankStateBadge state={problemState} />}
      </ListRow>
    </ListGroup>
  );
}
