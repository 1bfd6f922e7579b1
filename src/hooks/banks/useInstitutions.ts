import type { Institution } from '../../domain/banks/bankCallables';
import { AppError } from '../../domain/errors/AppError';
import { fetchInstitutions } from '../../state/banks/bankActions';
import { useDeviceStore } from '../../state/deviceStore';
import { useServerQuery } from '../useServerQuery';

interface InstitutionsQuery {
  /** Undefined while loading and after a failure. */
  institutions?: Institution[];
  error?: AppError;
  retry: () => void;
}

export function useInstitutions(): InstitutionsQuery {
  const isOnline = useDeviceStore((state) => state.isOnline);
  const { data: institutions, error, retry } = useServerQuery(fetchInstitutions);

  return isOnline
    ? { institutions, error, retry }
    : { error: new AppError('common/offline'), retry };
}
