import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showError } from '../../components/feedback/toast';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { CountryRow } from '../../components/pickers/CountryRow';
import { RouteSheet } from '../../components/sheets/RouteSheet';
import { canConnectBank } from '../../domain/banks/bankCountries';
import { assertCanAddAccount } from '../../state/accounts/accountActions';
import { useDataStore } from '../../state/dataStore';
import { ConnectBankRow } from '../banks/ConnectBankRow';
import type { ScreenProps } from '../routes';
import { AccountUsage } from './AccountUsage';

/** Asks for the country first, because the available methods depend on it. */
export function AddAccountScreen({ navigation }: ScreenProps<'AddAccount'>): ReactElement {
  const { t } = useTranslation();
  const homeCountry = useDataStore((state) => state.user?.homeCountry ?? 'US');
  const plan = useDataStore((state) => state.user?.plan ?? 'free');
  const [country, setCountry] = useState(homeCountry);

  function openEditor(): void {
    try {
      assertCanAddAccount();
      navigation.replace('AccountEditor', { country });
    } catch (error) {
      showError(error);
    }
  }

  return (
    <RouteSheet title={t('accounts.add')}>
      <ListGroup title={t('accounts.methods.country')}>
        <CountryRow label={t('common.country')} value={country} onChange={setCountry} />
      </ListGroup>
      <ListGroup title={t('accounts.methods.title')}>
        {canConnectBank(plan, country) && (
          <ConnectBankRow onOpen={() => navigation.replace('ConnectBank', { country })} />
        )}
        <ListRow
          icon="document-text-outline"
          title={t('statements.upload.title')}
          subtitle={t('statements.upload.methodHint')}
          hasChevron
          onPress={() => navigation.replace('StatementUpload', { country })}
        />
        <ListRow
          icon="create-outline"
          title={t('accounts.methods.manual')}
          subtitle={t('accounts.methods.manualHint')}
          hasChevron
          onPress={openEditor}
        />
      </ListGroup>
      <AccountUsage />
    </RouteSheet>
  );
}
