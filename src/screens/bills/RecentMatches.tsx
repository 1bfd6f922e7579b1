import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/lists/ListGroup';
import { Section } from '../../components/lists/Section';
import { useRecentMatches } from '../../hooks/bills/useRecentMatches';
import { useFormat } from '../../hooks/useFormat';
import { useTogglePaid } from '../calendar/useTogglePaid';
import { OccurrenceSummaryRow } from './OccurrenceSummaryRow';

const MAX_MATCH_COUNT = 20;

/** The bills that imported transactions marked paid in the last week, each with its Undo. */
export function RecentMatches(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const togglePaid = useTogglePaid();
  const matches = useRecentMatches();
  if (matches.length === 0) return null;

  return (
    <Section title={t('calendar.payment.matchedAutomatically')}>
      <ListGroup>
        {matches.slice(0, MAX_MATCH_COUNT).map(({ occurrence, transaction }) => (
          <OccurrenceSummaryRow
            key={occurrence.key}
            testID="match-row"
            occurrence={occurrence}
            icon="checkmark"
            iconColor="positive"
            subtitle={`${format.formatDay(transaction.date, 'short')} · ${transaction.description}`}
            subtitleLineCount={1}
            trailingControl={
              <IconButton
                icon="arrow-undo-outline"
                variant="plain"
                color="textSecondary"
                label={t('projection.matches.undo', { title: occurrence.content.title })}
                onPress={() => togglePaid(occurrence)}
              />
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
