import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { explainNotificationPermission } from '../../components/calendar/explainNotificationPermission';
import { showError, showUndoToast } from '../../components/feedback/toast';
import { ListGroup } from '../../components/lists/ListGroup';
import { Section } from '../../components/lists/Section';
import { Text } from '../../components/Text';
import type { RecurringSuggestion } from '../../domain/bills/recurringSuggestion';
import { isInScope, type MoneyScope } from '../../domain/spending/moneyScope';
import { useRecurringSuggestions } from '../../hooks/bills/useBillSuggestions';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { acceptSuggestions } from '../../state/bills/billActions';
import { useDataStore } from '../../state/dataStore';
import { dismissSuggestion } from '../../state/dismissalActions';
import { getServices } from '../../state/serviceRegistry';
import { SuggestionRow } from './SuggestionRow';

const COLLAPSED_COUNT = 3;

/** `startsCollapsed` leaves room for the content below. */
export function RecurringSuggestions({
  scope = 'all',
  startsCollapsed = false,
}: {
  scope?: MoneyScope;
  startsCollapsed?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const accounts = useDataStore((state) => state.accounts);
  const suggestions = useRecurringSuggestions().filter(({ content }) =>
    isInScope(scope, accounts[content.accountId ?? ''], content),
  );
  const { run } = useAsyncAction();
  const [isCollapsed, setIsCollapsed] = useState(startsCollapsed);
  if (suggestions.length === 0) return null;

  const visibleSuggestions = isCollapsed ? suggestions.slice(0, COLLAPSED_COUNT) : suggestions;
  const hasMore = visibleSuggestions.length < suggestions.length;

  async function addToCalendar(accepted: RecurringSuggestion[]): Promise<void> {
    const { undo } = await acceptSuggestions(accepted);
    getServices().haptics.play('success');
    showUndoToast(t('projection.suggestions.added', { count: accepted.length }), undo);
    await explainNotificationPermission();
  }

  async function dismissOne({ content, dismissalId }: RecurringSuggestion): Promise<void> {
    const { undo } = await dismissSuggestion(content.title, dismissalId);
    showUndoToast(t('projection.matches.refused'), undo);
  }

  return (
    <Section
      title={t('projection.suggestions.title')}
      action={
        hasMore ? { label: t('common.seeAll'), onPress: () => setIsCollapsed(false) } : undefined
      }
    >
      <Text variant="secondary">{t('projection.suggestions.explanation')}</Text>
      <ListGroup>
        {visibleSuggestions.map((suggestion) => (
          <SuggestionRow
            key={suggestion.id}
            suggestion={suggestion}
            onAdd={() => run(() => addToCalendar([suggestion]).catch(showError))}
            onDismiss={() => run(() => dismissOne(suggestion).catch(showError))}
          />
        ))}
      </ListGroup>
      {!hasMore && suggestions.length > 1 && (
        <Button
          icon="calendar-outline"
          label={t('projection.suggestions.addAll', { total: suggestions.length })}
          onPress={() => run(() => addToCalendar(suggestions).catch(showError))}
        />
      )}
    </Section>
  );
}
