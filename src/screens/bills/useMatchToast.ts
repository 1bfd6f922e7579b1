import { useEffect } from 'react';

import { showUndoToast } from '../../components/feedback/toast';
import { i18n } from '../../i18n/i18n';
import { undoMatches } from '../../state/bills/billActions';
import { useBillStore } from '../../state/bills/billStore';

/** Announces the bills that matching has just marked paid, with Undo. */
export function useMatchToast(): void {
  const matches = useBillStore((state) => state.unannouncedMatches);

  useEffect(() => {
    if (matches.length === 0) return;
    useBillStore.setState({ unannouncedMatches: [] });
    showUndoToast(i18n.t('projection.matches.toast', { count: matches.length }), () =>
      undoMatches(matches),
    );
  }, [matches]);
}
