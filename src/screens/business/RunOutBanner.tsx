import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import type { Forecast } from '../../domain/business/forecast';
import { useFormat } from '../../hooks/useFormat';

/** Names the month in which cash runs out on each forecast line. Renders nothing when it lasts. */
export function RunOutBanner({ forecast }: { forecast: Forecast }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { runOutMonth, adjustedRunOutMonth } = forecast;
  if (!adjustedRunOutMonth) return null;

  const adjustedText = t('business.forecast.runsOutAdjusted', {
    month: format.formatMonth(adjustedRunOutMonth),
  });
  if (!runOutMonth) return <Banner tone="caution" message={adjustedText} />;

  const text = t('business.forecast.runsOut', { month: format.formatMonth(runOutMonth) });
  return runOutMonth === adjustedRunOutMonth ? (
    <Banner tone="negative" message={text} />
  ) : (
    <Banner tone="negative" title={text} message={adjustedText} />
  );
}
