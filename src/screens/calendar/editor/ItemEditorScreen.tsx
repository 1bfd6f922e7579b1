import { type ReactElement, useState } from 'react';

import { getEditableContent } from '../../../domain/calendar/contentChanges';
import { getSeriesContext } from '../../../domain/calendar/seriesWrites';
import { useCalendarItems } from '../../../hooks/calendar/useCalendarItems';
import { useOccurrence } from '../../../hooks/calendar/useOccurrence';
import type { ScreenProps } from '../../routes';
import { MissingItemSheet } from '../MissingItemSheet';
import { ItemEditorSheet } from './ItemEditorSheet';

type ItemEditorScreenProps = ScreenProps<'ItemEditor'>;

export function ItemEditorScreen(props: ItemEditorScreenProps): ReactElement {
  // A notification can change the parameters of an open editor.
  const { itemId, originalDay } = props.route.params ?? {};
  return <ItemEditorContent key={`${itemId}:${originalDay}`} {...props} />;
}

function ItemEditorContent({ route }: ItemEditorScreenProps): ReactElement {
  const { draft = {}, ...ref } = route.params ?? {};
  const items = useCalendarItems();
  const occurrence = useOccurrence(ref);
  // Changes are measured against the opening content, so a pull during editing is not overwritten.
  const [opened] = useState(
    () =>
      occurrence && {
        occurrence,
        content: getEditableContent(getSeriesContext(items, occurrence), occurrence.originalDay),
      },
  );

  if (ref.itemId === undefined) return <ItemEditorSheet draft={draft} />;
  if (!opened) return <MissingItemSheet />;
  return (
    <ItemEditorSheet
      draft={opened.content}
      target={{ occurrence: occurrence ?? opened.occurrence, initialContent: opened.content }}
    />
  );
}
