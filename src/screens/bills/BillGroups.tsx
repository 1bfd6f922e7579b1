import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { KIND_APPEARANCE } from '../../components/calendar/kindAppearance';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Section } from '../../components/lists/Section';
import { type BillSeries, getBillCosts } from '../../domain/bills/billSeries';
import { useProjectionSource } from '../../hooks/projection/useProjectionSource';
import { useFormat } from '../../hooks/useFormat';
import { OccurrenceRow } from '../calendar/OccurrenceRow';

const MONEY_KINDS = ['bill', 'subscription', 'payday'] as const;

/** The running series by kind, each at its next occurrence, and then the ended ones. */
export function BillGroups({ series }: { series: readonly BillSeries[] }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      {MONEY_KINDS.map((kind) => (
        <BillGroup
          key={kind}
          title={t(`projection.bills.groups.${kind}`)}
          series={series.filter(({ item, next }) => next && item.kind === kind)}
        />
      ))}
      <BillGroup
        title={t('projection.bills.endedGroup')}
        series={series.filter(({ item, next }) => !next && item.rrule !== undefined)}
      />
    </>
  );
}

function BillGroup({
  title,
  series,
}: {
  title: string;
  series: BillSeries[];
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const source = useProjectionSource();
  if (series.length === 0) return null;

  const { monthlyMinor } = getBillCosts(series, source);
  const amount = format.formatMoney(monthlyMinor, source.converter.currency);
  return (
    <Section
      title={title}
      detail={monthlyMinor > 0 ? t('projection.bills.amountPerMonth', { amount }) : undefined}
    >
      <ListGroup>
        {series.map(({ id, item, next }) => {
          const openDetail = (): void => navigation.navigate('BillDetail', { seriesId: id });
          return next ? (
            <OccurrenceRow key={id} occurrence={next} showsDay onPress={openDetail} />
          ) : (
            <ListRow
              key={id}
              icon={KIND_APPEARANCE[item.kind].icon}
              title={item.title}
              hasChevron
              onPress={openDetail}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
