import type { ServerAlert } from '../../../src/domain/alerts/alert';

export interface PushOptions {
  /** Makes the call idempotent: a second alert with the same id is not delivered. */
  id?: string;
  topic?: ServerAlert['topic'];
}

export interface PushSender {
  /** `atMs` is the time of the event that the alert reports. */
  send(
    userId: string,
    title: string,
    body: string,
    atMs: number,
    options?: PushOptions,
  ): Promise<void>;
}
