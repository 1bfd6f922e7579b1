import type { BankConnection } from '../../../../src/domain/banks/bankConnection';
import type { Language } from '../../../../src/domain/users/user';
import { getSha256Hex } from '../../core/getSha256Hex';
import { getUserReference, readActiveUser } from '../../core/userDocuments';
import type { BankServices } from '../bankServices';

const TEXTS: Record<Language, (bankName: string) => [title: string, body: string]> = {
  en: (bank) => [`Reconnect ${bank}`, 'Access has expired. Syncing is paused until you reconnect.'],
  pt: (bank) => [
    `Reconecte ${bank}`,
    'O acesso expirou. A sincronização fica pausada até você reconectar.',
  ],
  es: (bank) => [
    `Vuelve a conectar ${bank}`,
    'El acceso ha caducado. La sincronización está en pausa hasta entonces.',
  ],
  fr: (bank) => [
    `Reconnectez ${bank}`,
    'L’accès a expiré. La synchronisation est en pause jusqu’à la reconnexion.',
  ],
  de: (bank) => [
    `${bank} neu verbinden`,
    'Der Zugriff ist abgelaufen. Der Abgleich pausiert, bis du neu verbindest.',
  ],
  it: (bank) => [
    `Ricollega ${bank}`,
    'L’accesso è scaduto. La sincronizzazione è in pausa finché non ricolleghi.',
  ],
  ja: (bank) => [
    `${bank}を再連携してください`,
    'アクセス期限が切れました。再連携するまで同期は停止します。',
  ],
  zh: (bank) => [`请重新连接${bank}`, '授权已过期。重新连接前同步将暂停。'],
};

/** Sends one alert per expired authorization, in the user's language. */
export async function sendReauthAlert(
  services: BankServices,
  userId: string,
  connection: BankConnection,
): Promise<void> {
  const { language } = readActiveUser(await getUserReference(services.firestore, userId).get());
  const [title, body] = TEXTS[language](connection.institutionName);
  const authorizationHash = getSha256Hex(connection.providerItemId);
  await services.pushSender.send(userId, title, body, services.getNowMs(), {
    id: `bank-reauth-${authorizationHash.slice(0, 32)}`,
    topic: 'bank-connection',
  });
}
