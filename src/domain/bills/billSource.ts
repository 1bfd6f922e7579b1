import type { Dismissal } from '../dismissals/dismissal';
import type { ProjectionSource } from '../projection/projectionSource';

/** The input of matching, detection and notices. Its ledger must hold every month. */
export interface BillSource extends ProjectionSource {
  dismissals: Readonly<Record<string, Dismissal>>;
}
