import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Section } from '../../components/lists/Section';
import { useActiveAccounts } from '../../hooks/accounts/useActiveAccounts';
import { selectBusinessProfile } from '../../state/business/businessSelectors';
import { useDataStore } from '../../state/dataStore';

export function BusinessSetup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useDataStore(selectBusinessProfile);
  const accountNames = useActiveAccounts()
    .filter(({ isBusiness }) => isBusiness)
    .map(({ name }) => name);

  return (
    <Section title={t('business.setup')}>
      <ListGroup>
        <ListRow
          icon="wallet-outline"
          title={t('business.accounts.title')}
          subtitle={accountNames.join(', ') || t('common.none')}
          hasChevron
          onPress={() => navigation.navigate('BusinessAccounts')}
        />
        <ListRow
          icon="business-outline"
          title={t('business.profile.title')}
          subtitle={profile?.name ?? t('business.profile.hint')}
          hasChevron
          onPress={() => navigation.navigate('BusinessProfile')}
        />
      </ListGroup>
    </Section>
  );
}
