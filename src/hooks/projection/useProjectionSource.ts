import { useSyncExternalStore } from 'react';

import type { ProjectionSource } from '../../domain/projection/projectionSource';
import {
  getProjectionSource,
  subscribeToProjectionSource,
} from '../../state/projection/getProjectionSource';

export function useProjectionSource(): ProjectionSource {
  return useSyncExternalStore(subscribeToProjectionSource, getProjectionSource);
}
