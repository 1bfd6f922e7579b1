import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import type { ConnectionState } from '../../domain/banks/connectionRules';
import type { ColorName } from '../../theme/colors';

const STATE_COLORS: Record<ConnectionState, ColorName> = {
  active: 'positive',
  needs_reauth: 'caution',
  error: 'negative',
  paused: 'grey',
};

export function BankStateBadge({ state }: { state: ConnectionState }): ReactElement {
  const { t } = useTranslation();

  return <Badge label={t(`banks.status.${state}`)} color={STATE_COLORS[state]} />;
}
