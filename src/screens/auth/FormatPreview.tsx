import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { Language } from '../../domain/users/user';
import { createFormat } from '../../i18n/createFormat';
import { useDeviceStore } from '../../state/deviceStore';

interface FormatPreviewProps {
  language: Language;
  country: string;
  currency: string;
}

const EXAMPLE_AMOUNT_MINOR = 1_234_567;

export function FormatPreview({ language, country, currency }: FormatPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { today, timeZone } = useDeviceStore();
  const format = createFormat({ language, country, today, timeZone });

  return (
    <Card variant="inverted">
      <Text variant="secondary">{t('auth.onboarding.preview')}</Text>
      <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
        {format.formatMoney(EXAMPLE_AMOUNT_MINOR, currency)}
      </Text>
      <Text variant="secondary">{format.capitalize(format.formatDay(today, 'long'))}</Text>
    </Card>
  );
}
