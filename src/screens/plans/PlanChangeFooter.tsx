import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Banner } from '../../components/feedback/Banner';
import { Text } from '../../components/Text';
import type { PlanSelection } from '../../domain/plans/billingCallables';
import { getPlanAction } from '../../domain/plans/getPlanAction';
import { getPriceMinor, type PriceList } from '../../domain/plans/priceList';
import type { User } from '../../domain/users/user';
import type { PlanChange } from '../../hooks/plans/usePlanChange';
import { useFormat } from '../../hooks/useFormat';
import { translateError } from '../../i18n/translateError';

interface PlanChangeFooterProps {
  user: User;
  selection: PlanSelection;
  /** Undefined while loading. */
  priceList?: PriceList;
  planChange: PlanChange;
}

export function PlanChangeFooter({
  user,
  selection,
  priceList,
  planChange,
}: PlanChangeFooterProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, error, start } = planChange;
  const action = getPlanAction(user, selection.plan);
  const isPurchase = action === 'upgrade' || action === 'downgrade';
  const priceMinor = priceList && getPriceMinor(priceList, selection.plan, selection.interval);

  return (
    <>
      {error && <Banner tone="negative" message={translateError(error)} />}
      {(status === 'confirming' || status === 'delayed') && (
        <Banner icon="time-outline" message={t(`plans.change.${status}`)} />
      )}
      {isPurchase && !!priceMinor && (
        <Text variant="secondary" align="center">
          {t(`plans.priceTerms.${selection.interval}`, {
            price: format.formatMoney(priceMinor, priceList.currency, { isAlwaysVisible: true }),
          })}
        </Text>
      )}
      <Button
        label={t(`plans.actions.${action}`, { plan: t(`common.plans.${selection.plan}`) })}
        variant={action === 'upgrade' ? 'primary' : 'secondary'}
        isLoading={status === 'opening' || status === 'confirming'}
        isDisabled={!priceList || action === 'none'}
        onPress={() => start(selection)}
      />
    </>
  );
}
