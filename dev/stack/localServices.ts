import { spawnLocalBanks } from '../banks/spawnLocalBanks';
import { renewSubscriptions } from '../billing/renewSubscriptions';
import { startLocalCheckout } from '../billing/startLocalCheckout';
import { PORTS } from './addresses';
import { expireLocalPlans } from './expireLocalPlans';
import { refreshFixedRates } from './refreshFixedRates';
import { syncLocalBanks } from './syncLocalBanks';

/** A stand-in for an outside service, which runs beside the emulators. */
export interface LocalServer {
  name: string;
  port: number;
  /** Resolves once the server listens on `listenHost`. It stops when the process exits. */
  start(options: { listenHost: string; bankStorePath?: string }): Promise<unknown>;
}

/** Stands in for a scheduled function, which the emulator never triggers. It also runs at startup. */
export interface PeriodicJob {
  name: string;
  intervalMs: number;
  run(): Promise<unknown>;
}

export const LOCAL_SERVERS: LocalServer[] = [
  {
    name: 'local banks',
    port: PORTS.banks,
    start: ({ bankStorePath }) => spawnLocalBanks(PORTS.banks, bankStorePath),
  },
  {
    name: 'local checkout',
    port: PORTS.checkout,
    start: ({ listenHost }) => startLocalCheckout(PORTS.checkout, listenHost),
  },
];

export const PERIODIC_JOBS: PeriodicJob[] = [
  { name: 'fxRefresh', intervalMs: 15 * 60_000, run: refreshFixedRates },
  // Hourly, so that these never change the connections or plans of a test run.
  { name: 'bankScheduledSync', intervalMs: 60 * 60_000, run: syncLocalBanks },
  { name: 'local renewals', intervalMs: 60 * 60_000, run: renewSubscriptions },
  { name: 'billingLapse', intervalMs: 60 * 60_000, run: expireLocalPlans },
];
