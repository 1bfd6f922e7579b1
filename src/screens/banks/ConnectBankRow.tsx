import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/lists/ListRow';
import { useDeviceStore } from '../../state/deviceStore';
import { checkConnectionLimit } from './bankNavigation';

/** The "Connect bank" method of adding an account. `onOpen` runs only within the plan's limit. */
export function ConnectBankRow({ onOpen }: { onOpen: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useDeviceStore((state) => state.isOnline);

  return (
    <ListRow
      icon="link-outline"
      title={t('banks.method.title')}
      subtitle={t(isOnline ? 'banks.method.subtitle' : 'banks.offline')}
      subtitleLineCount={0}
      hasChevron
      isDisabled={!isOnline}
      onPress={() => checkConnectionLimit() && onOpen()}
    />
  );
}
