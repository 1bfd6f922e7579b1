import { create } from 'zustand';

import { NO_REVIEW_EDITS, type ReviewEdits } from '../../domain/statements/statementReview';

export interface ReviewDraft extends ReviewEdits {
  /** Absent until the user reverses the signs; the server then chooses. */
  isFlipped?: boolean;
}

/** The user's changes to each statement under review, kept while the app runs. */
export const useReviewStore = create<{ drafts: Record<string, ReviewDraft> }>(() => ({
  drafts: {},
}));

export function useReviewDraft(statementId: string): ReviewDraft {
  return useReviewStore(({ drafts }) => drafts[statementId] ?? NO_REVIEW_EDITS);
}

export function editReviewRow<Field extends keyof ReviewEdits>(
  statementId: string,
  field: Field,
  rowIndex: number,
  value: ReviewEdits[Field][number],
): void {
  useReviewStore.setState(({ drafts }) => {
    const draft = drafts[statementId] ?? NO_REVIEW_EDITS;
    return {
      drafts: {
        ...drafts,
        [statementId]: { ...draft, [field]: { ...draft[field], [rowIndex]: value } },
      },
    };
  });
}

/** Starts the review again, because reversed signs change every row's category and status. */
export function flipReviewSigns(statementId: string, isFlipped: boolean): void {
  useReviewStore.setState(({ drafts }) => ({
    drafts: { ...drafts, [statementId]: { ...NO_REVIEW_EDITS, isFlipped } },
  }));
}
