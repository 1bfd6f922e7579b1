import { askChoice } from '../../../components/feedback/dialog';
import { showUndoToast } from '../../../components/feedback/toast';
import type { ItemContent } from '../../../domain/calendar/calendarItem';
import {
  canApplyToOneOccurrence,
  getContentChanges,
  hasChanges,
} from '../../../domain/calendar/contentChanges';
import type { EditScope } from '../../../domain/calendar/editWrites';
import type { Occurrence } from '../../../domain/calendar/occurrences';
import { i18n } from '../../../i18n/i18n';
import { deleteOccurrence, editOccurrence } from '../../../state/calendar/calendarActions';
import { getFormat } from '../../../state/getFormat';

export interface EditTarget {
  occurrence: Occurrence;
  initialContent: ItemContent;
}

/** Resolves with null on cancellation. An item that does not repeat needs no question. */
async function askScope(
  { item, content, day }: Occurrence,
  action: 'edit' | 'delete',
  scopes: EditScope[],
): Promise<EditScope | null> {
  if (item.rrule === undefined) return 'future';
  return askChoice({
    title: i18n.t(`calendar.scope.${action}Title`),
    message: `${content.title} · ${getFormat().formatDay(day)}`,
    choices: scopes.map((value) => ({
      value,
      label: i18n.t(`calendar.scope.${value}`),
      variant: action === 'delete' ? 'destructive' : 'primary',
    })),
  });
}

/** Resolves with false when the user cancels. */
export async function saveEdit(
  { occurrence, initialContent }: EditTarget,
  content: ItemContent,
): Promise<boolean> {
  const changes = getContentChanges(initialContent, content);
  if (!hasChanges(changes)) return true;

  const scopes: EditScope[] = canApplyToOneOccurrence(changes) ? ['single', 'future'] : ['future'];
  const scope = await askScope(occurrence, 'edit', scopes);
  if (scope === null) return false;
  await editOccurrence({ ref: occurrence, scope, initialContent, content });
  return true;
}

/** Resolves with false when the user cancels. */
export async function requestDeletion(occurrence: Occurrence): Promise<boolean> {
  const scope = await askScope(occurrence, 'delete', ['single', 'future']);
  if (scope === null) return false;
  const { undo } = await deleteOccurrence(occurrence, scope);
  showUndoToast(i18n.t('calendar.editor.deleted'), undo);
  return true;
}
