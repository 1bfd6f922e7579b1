import { useEffect, useState } from 'react';

import { toAppError, type AppError } from '../../domain/errors/AppError';
import type { StatementReview } from '../../domain/statements/statementReview';
import { fetchReview } from '../../state/statements/statementActions';

interface ReviewRequest {
  /** Both are absent while the request is running. */
  review?: StatementReview;
  error?: AppError;
  retry: () => void;
}

export function useStatementReview(
  statementId: string,
  isFlipped: boolean | undefined,
): ReviewRequest {
  const [attemptCount, setAttemptCount] = useState(0);
  const [response, setResponse] = useState<{
    requestKey: string;
    review?: StatementReview;
    error?: AppError;
  }>();
  const requestKey = `${statementId}/${isFlipped}/${attemptCount}`;

  useEffect(() => {
    let isCurrent = true;
    fetchReview(statementId, isFlipped).then(
      (review) => isCurrent && setResponse({ requestKey, review }),
      (error: unknown) => isCurrent && setResponse({ requestKey, error: toAppError(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [statementId, isFlipped, requestKey]);

  const { review, error } =
    response?.requestKey === requestKey ? response : { review: undefined, error: undefined };
  return { review, error, retry: () => setAttemptCount(attemptCount + 1) };
}
