import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Banner } from '../../components/feedback/Banner';
import { showError } from '../../components/feedback/toast';
import { Screen } from '../../components/layout/Screen';
import { ListGroup } from '../../components/lists/ListGroup';
import { CountryRow } from '../../components/pickers/CountryRow';
import { CurrencyRow } from '../../components/pickers/CurrencyRow';
import { LanguageRow } from '../../components/pickers/LanguageRow';
import { DISPLAY_CURRENCY_CODES } from '../../domain/money/currencies';
import { getRegionDefaults } from '../../domain/users/getRegionDefaults';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormat } from '../../hooks/useFormat';
import { translateError } from '../../i18n/translateError';
import { getServices } from '../../state/serviceRegistry';
import { completeOnboarding, signOut } from '../../state/sessionActions';
import { AuthIntro } from './AuthIntro';
import { FormatPreview } from './FormatPreview';

export function OnboardingScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const { language } = useFormat();
  const [homeCountry, setHomeCountry] = useState(
    () => getRegionDefaults(getServices().locale.getRegion()).homeCountry,
  );
  // The currency follows the country until the user chooses one.
  const [chosenCurrency, setChosenCurrency] = useState<string>();
  const displayCurrency = chosenCurrency ?? getRegionDefaults(homeCountry).displayCurrency;
  const { run, isRunning, error } = useAsyncAction();

  return (
    <Screen
      footer={
        <>
          {error && <Banner tone="negative" message={translateError(error)} />}
          <Button
            label={t('auth.onboarding.start')}
            isLoading={isRunning}
            onPress={() =>
              run(() => completeOnboarding({ language, homeCountry, displayCurrency }))
            }
          />
          <Button
            variant="text"
            size="small"
            label={t('auth.signOut.action')}
            onPress={() => signOut().catch(showError)}
          />
        </>
      }
    >
      <AuthIntro title={t('auth.onboarding.title')} message={t('auth.onboarding.message')} />
      <ListGroup footnote={t('auth.onboarding.currencyHint')}>
        <LanguageRow
          value={language}
          onChange={(selectedLanguage) => i18n.changeLanguage(selectedLanguage)}
        />
        <CountryRow
          label={t('auth.onboarding.homeCountry')}
          value={homeCountry}
          onChange={setHomeCountry}
        />
        <CurrencyRow
          label={t('auth.onboarding.displayCurrency')}
          codes={DISPLAY_CURRENCY_CODES}
          value={displayCurrency}
          onChange={setChosenCurrency}
        />
      </ListGroup>
      <FormatPreview language={language} country={homeCountry} currency={displayCurrency} />
    </Screen>
  );
}
