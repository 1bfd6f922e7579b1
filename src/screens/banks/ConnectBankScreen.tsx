import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { SkeletonList } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { BANK_COUNTRIES, isBankCountry, type BankCountry } from '../../domain/banks/bankCountries';
import { useInstitutions } from '../../hooks/banks/useInstitutions';
import { useFormat } from '../../hooks/useFormat';
import { useDataStore } from '../../state/dataStore';
import type { ScreenProps } from '../routes';
import { InstitutionList } from './InstitutionList';

export function ConnectBankScreen({ route, navigation }: ScreenProps<'ConnectBank'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const homeCountry = useDataStore((state) => state.user?.homeCountry ?? '');
  const initialCountry = route.params?.country ?? homeCountry;
  const [country, setCountry] = useState<BankCountry>(
    isBankCountry(initialCountry) ? initialCountry : 'US',
  );
  const { institutions, error, retry } = useInstitutions();
  const countryInstitutions = institutions?.filter(
    (institution) => institution.country === country,
  );
  const otherMethod = {
    label: t('banks.institutions.otherMethod'),
    onPress() {
      navigation.goBack();
      navigation.navigate('AddAccount');
    },
  };

  function renderContent(): ReactElement {
    if (error) return <ErrorState error={error} onRetry={retry} secondaryAction={otherMethod} />;
    if (!countryInstitutions) return <SkeletonList rowCount={3} />;
    if (countryInstitutions.length === 0) {
      return (
        <EmptyState
          icon="business-outline"
          title={t('banks.institutions.unavailableTitle')}
          message={t('banks.institutions.missingMessage')}
          action={otherMethod}
        />
      );
    }
    return (
      <InstitutionList
        key={country}
        institutions={countryInstitutions}
        onSelect={(institution) => navigation.navigate('BankConsent', { institution })}
        onOtherMethod={otherMethod.onPress}
      />
    );
  }

  return (
    <Screen header={<StackHeader title={t('banks.institutions.title')} />}>
      <SegmentedControl
        label={t('common.country')}
        options={BANK_COUNTRIES.map((code) => ({
          value: code,
          label: format.getCountryName(code),
        }))}
        value={country}
        onChange={setCountry}
      />
      {renderContent()}
    </Screen>
  );
}
