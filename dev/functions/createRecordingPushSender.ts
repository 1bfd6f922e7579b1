import type { PushOptions, PushSender } from '../../functions/src/alerts/pushSender';

export interface RecordedPush extends PushOptions {
  userId: string;
  title: string;
  body: string;
  atMs: number;
}

export interface RecordingPushSender extends PushSender {
  calls: RecordedPush[];
}

/** Records every call, and forwards it to `delegate` so that the dev app still shows the alert. */
export function createRecordingPushSender(delegate?: PushSender): RecordingPushSender {
  const calls: RecordedPush[] = [];
  return {
    calls,
    async send(userId, title, body, atMs, options) {
      calls.push({ userId, title, body, atMs, ...options });
      await delegate?.send(userId, title, body, atMs, options);
    },
  };
}
