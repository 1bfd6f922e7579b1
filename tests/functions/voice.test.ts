import { randomUUID } from 'node:crypto';

import { getUserCollection } from '../../functions/src/core/userDocuments';
import { DRAFTS_PER_CAPTURE } from '../../functions/src/voice/createVoiceDraft';
import { createVoiceFunctions } from '../../functions/src/voice/createVoiceFunctions';
import { MAX_DAILY_TRANSCRIPTIONS_WITHOUT_DRAFT } from '../../functions/src/voice/transcriptionCap';
import { MAX_AUDIO_BASE64_LENGTH } from '../../src/domain/voice/voiceCallables';
import { buildErrorMatcher } from './support/buildErrorMatcher';
import {
  createTestServices,
  createTestUser,
  listUserDocuments,
  runCallable,
} from './support/testUsers';

const LUNCH = 'spent 12 euros on lunch';

async function setUp({
  recognize = jest.fn(async () => LUNCH),
  voiceUsed = 0,
  services: overrides,
} = {}) {
  const counter = { id: '2027-01', voiceUsed, statementsUsed: 0, questionsUsed: 0 };
  const user = await createTestUser({}, { usageCounters: [counter] });
  const services = { ...createTestServices(), speechRecognizer: { recognize }, ...overrides };
  const functions = createVoiceFunctions(services);
  const captureId = randomUUID();
  const capture = { captureId, language: 'en' };

  return {
    recognize,
    readDocument: (collection, id) =>
      getUserCollection(services.firestore, user.id, collection).doc(id).get(),
    captureId,
    nowMs: services.getNowMs(),
    transcribe: (base64 = 'YXVkaW8=') =>
      runCallable(functions.transcribe, user.id, {
        ...capture,
        audio: { base64, mimeType: 'audio/mp4' },
      }),
    parse: (transcript, fields) =>
      runCallable(functions.parseVoice, user.id, {
        ...capture,
        transcript,
        defaultCurrency: 'USD',
        now: '2027-01-11T10:00',
        ...fields,
      }),
    readUsedCount: async () => (await listUserDocuments(user.id, 'usageCounters'))[0].voiceUsed,
    leaveTranscriptions: (remainingCount, day = '2027-01-11') =>
      getUserCollection(services.firestore, user.id, 'serverState')
        .doc('transcriptions')
        .set({
          day,
          countsByCapture: { earlier: MAX_DAILY_TRANSCRIPTIONS_WITHOUT_DRAFT - remainingCount },
        }),
  };
}

describe('counting', () => {
  test('a spoken capture counts once', async () => {
    const { transcribe, parse, readUsedCount } = await setUp();

    const { transcript } = await transcribe();
    const draft = await parse(transcript);

    expect(draft).toMatchObject({ amountMinor: -1200, currency: 'EUR', category: 'food' });
    expect(await readUsedCount()).toBe(1);
  });

  test('the documents of a capture expire after 30 days', async () => {
    const { parse, readDocument, captureId, nowMs } = await setUp();
    const expectedMs = nowMs + 30 * 24 * 60 * 60_000;

    await parse(LUNCH);

    const capture = await readDocument('serverState', `voiceCapture-${captureId}`);
    const request = await readDocument('usageRequests', `voice-${captureId}-0`);
    expect(capture.get('expiresAt').toMillis()).toBe(expectedMs);
    expect(request.get('expiresAt').toMillis()).toBe(expectedMs);
  });

  test('a transcription alone counts nothing', async () => {
    const { transcribe, readUsedCount } = await setUp();

    await transcribe();

    expect(await readUsedCount()).toBe(0);
  });

  test('an unrecognized transcript counts nothing', async () => {
    const { parse, readUsedCount } = await setUp();

    await expect(parse('hello there')).resolves.toEqual({ type: 'unrecognized' });
    expect(await readUsedCount()).toBe(0);
  });

  test('the last capture of the month can still be corrected', async () => {
    const { parse, readUsedCount } = await setUp({ voiceUsed: 19 });
    await parse(LUNCH);

    await expect(parse('spent 21 euros on lunch')).resolves.toMatchObject({ amountMinor: -2100 });
    expect(await readUsedCount()).toBe(20);
  });

  test('one capture id does not give unlimited drafts', async () => {
    const { parse, readUsedCount } = await setUp();

    for (let index = 0; index <= DRAFTS_PER_CAPTURE; index += 1) await parse(LUNCH);

    expect(await readUsedCount()).toBe(2);
  });

  test('at the plan limit the audio does not reach the recognizer', async () => {
    const { transcribe, recognize } = await setUp({ voiceUsed: 20 });

    await expect(transcribe()).rejects.toMatchObject(buildErrorMatcher('common/plan-limit'));
    expect(recognize).not.toHaveBeenCalled();
  });

  test('at the plan limit a typed capture is refused', async () => {
    const { parse } = await setUp({ voiceUsed: 20 });

    await expect(parse(LUNCH)).rejects.toMatchObject(buildErrorMatcher('common/plan-limit'));
  });
});

describe('the daily cap on transcriptions without a draft', () => {
  test('refuses the transcription after the last one', async () => {
    const { transcribe, leaveTranscriptions } = await setUp();
    await leaveTranscriptions(1);
    await transcribe();

    await expect(transcribe()).rejects.toMatchObject(buildErrorMatcher('voice/daily-limit'));
  });

  test('leaves out a transcription that gave a draft', async () => {
    const { transcribe, parse, leaveTranscriptions } = await setUp();
    await leaveTranscriptions(1);
    await transcribe();
    await parse(LUNCH);

    await expect(transcribe()).resolves.toEqual({ transcript: LUNCH });
  });

  test('leaves out a failure of the recognizer', async () => {
    const recognize = jest.fn().mockRejectedValueOnce(new Error('down')).mockResolvedValue(LUNCH);
    const { transcribe, leaveTranscriptions } = await setUp({ recognize });
    await leaveTranscriptions(1);

    await expect(transcribe()).rejects.toMatchObject(
      buildErrorMatcher('voice/transcription-failed'),
    );
    await expect(transcribe()).resolves.toEqual({ transcript: LUNCH });
  });

  test('starts again the next day', async () => {
    const { transcribe, leaveTranscriptions } = await setUp();
    await leaveTranscriptions(0, '2027-01-10');

    await expect(transcribe()).resolves.toEqual({ transcript: LUNCH });
  });
});

describe('refusals', () => {
  test('an empty transcription is silence', async () => {
    const { transcribe } = await setUp({ recognize: async () => '' });

    await expect(transcribe()).rejects.toMatchObject(buildErrorMatcher('voice/silence'));
  });

  test('without a recognizer the reply says so', async () => {
    const { transcribe } = await setUp({ services: { speechRecognizer: undefined } });

    await expect(transcribe()).rejects.toMatchObject(buildErrorMatcher('voice/not-configured'));
  });

  test('a recording above 5 MB is refused', async () => {
    const { transcribe } = await setUp();

    await expect(transcribe('A'.repeat(MAX_AUDIO_BASE64_LENGTH + 4))).rejects.toMatchObject(
      buildErrorMatcher('voice/recording-too-large'),
    );
  });

  test('a transcript above 1,000 characters is refused', async () => {
    const { parse } = await setUp();

    await expect(parse('a'.repeat(1001))).rejects.toMatchObject(
      buildErrorMatcher('common/invalid-input'),
    );
  });

  test('a local time that does not exist is refused', async () => {
    const { parse } = await setUp();

    await expect(parse(LUNCH, { now: '2027-13-40T10:00' })).rejects.toMatchObject(
      buildErrorMatcher('common/invalid-input'),
    );
  });
});
