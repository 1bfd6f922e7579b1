import { useEffect, useState } from 'react';

import type { Institution } from '../../domain/banks/bankCallables';
import { AppError, toAppError } from '../../domain/errors/AppError';
import { fetchInstitutions } from '../../state/banks/bankActions';
import { useDeviceStore } from '../../state/deviceStore';

interface InstitutionsQuery {
  /** Undefined while loading and after a failure. */
  institutions?: Institution[];
  error?: AppError;
  retry: () => void;
}

/** Loads the operator's institutions, and again when the device comes back online. */
export function useInstitutions(): InstitutionsQuery {
  const isOnline = useDeviceStore((state) => state.isOnline);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<Omit<InstitutionsQuery, 'retry'>>({});

  useEffect(() => {
    if (!isOnline) return;
    let isCurrent = true;
    fetchInstitutions().then(
      (institutions) => isCurrent && setResult({ institutions }),
      (error: unknown) => isCurrent && setResult({ error: toAppError(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [isOnline, attemptCount]);

  function retry(): void {
    setResult({});
    setAttemptCount(attemptCount + 1);
  }

  return isOnline ? { ...result, retry } : { error: new AppError('common/offline'), retry };
}
