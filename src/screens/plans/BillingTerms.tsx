import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { showError } from '../../components/feedback/toast';
import { Text } from '../../components/Text';
import type { BillingOffer } from '../../domain/plans/billingCallables';
import { getServices } from '../../state/serviceRegistry';

function openPage(url: string): void {
  getServices().browser.openUrl(url).catch(showError);
}

export function BillingTerms({ offer }: { offer: BillingOffer }): ReactElement {
  const { t } = useTranslation();

  return (
    <View>
      <Text variant="secondary" align="center">
        {t('plans.legal.renewal')}
      </Text>
      <View style={styles.links}>
        <Button
          size="small"
          variant="text"
          label={t('plans.legal.terms')}
          onPress={() => openPage(offer.termsUrl)}
        />
        <Button
          size="small"
          variant="text"
          label={t('plans.legal.privacy')}
          onPress={() => openPage(offer.privacyUrl)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
