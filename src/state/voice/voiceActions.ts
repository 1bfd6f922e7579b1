import type { Account } from '../../domain/accounts/account';
import { getLocalDateTime } from '../../domain/dates/timeZone';
import { AppError } from '../../domain/errors/AppError';
import { createDocument } from '../../domain/sync/writes';
import type { User } from '../../domain/users/user';
import { buildVoiceTransaction, type VoiceEntry } from '../../domain/voice/buildVoiceTransaction';
import { getCashAccountCountry } from '../../domain/voice/selectVoiceAccount';
import {
  parseVoiceCallable,
  transcribeCallable,
  type RecordedAudio,
} from '../../domain/voice/voiceCallables';
import type { VoiceDraft } from '../../domain/voice/voiceDraft';
import { i18n } from '../../i18n/i18n';
import { createAccount } from '../accounts/accountActions';
import { callServer, commitWrites } from '../dataActions';
import { useDataStore } from '../dataStore';
import { useDeviceStore } from '../deviceStore';
import { getCurrencyConverter } from '../rates/getCurrencyConverter';
import { getServices } from '../serviceRegistry';

function getUser(): User {
  const { user } = useDataStore.getState();
  if (!user) throw new AppError('common/unauthenticated');
  return user;
}

export async function transcribeRecording(
  captureId: string,
  audio: RecordedAudio,
): Promise<string> {
  const input = { captureId, audio, language: getUser().language };
  return (await callServer(transcribeCallable, input)).transcript;
}

/** Rejects with `voice/unrecognized` when the transcript holds no entry. */
export async function requestDraft(captureId: string, transcript: string): Promise<VoiceDraft> {
  const { language, displayCurrency } = getUser();
  const result = await callServer(parseVoiceCallable, {
    captureId,
    transcript,
    language,
    defaultCurrency: displayCurrency,
    now: getLocalDateTime(getServices().clock.getNowMs(), useDeviceStore.getState().timeZone),
  });
  if (result.type === 'unrecognized') throw new AppError('voice/unrecognized');
  return result;
}

async function createCashAccount(currency: string): Promise<Pick<Account, 'id' | 'currency'>> {
  const id = await createAccount({
    name: i18n.t('voice.draft.cashAccountName', { currency }),
    institution: '',
    country: getCashAccountCountry(currency, getUser().homeCountry),
    currency,
    type: 'cash',
    isBusiness: false,
  });
  return { id, currency };
}

/** Without `existingAccount`, it first creates a cash account in the entry's currency. */
export async function saveVoiceEntry(entry: VoiceEntry, existingAccount?: Account): Promise<void> {
  const { createId, clock } = getServices();
  const account = existingAccount ?? (await createCashAccount(entry.currency));
  const transaction = buildVoiceTransaction(entry, {
    id: createId(),
    createdAtMs: clock.getNowMs(),
    account,
    converter: getCurrencyConverter(),
  });
  const label = entry.description || i18n.t(`categories.names.${entry.category}`);
  await commitWrites(label, [createDocument('transactions', transaction)]);
}
