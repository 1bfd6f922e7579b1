import type { CustomerSettings } from '../../../dev/banks/localCustomer';
import { submitConsent } from '../../../dev/banks/submitConsent';
import { createRecordingPushSender } from '../../../dev/functions/createRecordingPushSender';
import { createBankFunctions } from '../../../functions/src/banks/createBankFunctions';
import { getUserReference } from '../../../functions/src/core/userDocuments';
import type { BankCountry } from '../../../src/domain/banks/bankCountries';
import {
  createTestServices,
  createTestUser,
  listUserDocuments,
  runCallable,
} from '../support/testUsers';
import {
  createCustomer,
  getLocalBankGateway,
  TODAY,
  VALID_CPF,
  type Customer,
} from './localBankFixtures';

const INSTITUTION_IDS = { US: 'harbor', BR: 'ipe' };

/** A Pro user, with the bank callables running in this process against the local banks. */
export async function createBankUser(fields = {}, documents = {}) {
  const { id } = await createTestUser({ plan: 'pro', ...fields }, documents);
  let nowMs = Date.parse(`${TODAY}T15:00:00Z`);
  const services = {
    ...createTestServices(),
    getNowMs: () => nowMs,
    banks: getLocalBankGateway(),
    pushSender: createRecordingPushSender(),
  };
  const reference = getUserReference(services.firestore, id);
  const call = (name: string, input: object) =>
    runCallable(createBankFunctions(services)[name], id, input);
  const list = (collectionName: string) => listUserDocuments(id, collectionName);
  const start = (country: BankCountry, input = {}) =>
    call('bankConnect', {
      step: 'start',
      institutionId: INSTITUTION_IDS[country],
      cpf: VALID_CPF,
      ...input,
    });
  const complete = (response: string) => call('bankConnect', { step: 'complete', response });

  /** Returns the bank's response to the customer's consent. */
  async function authorize({ country, username }: Customer, input = {}) {
    return submitConsent((await start(country, input)).url, username);
  }

  async function connect(customer: Customer, input = {}): Promise<string> {
    nowMs += 1;
    return (await complete(await authorize(customer, input))).connectionId;
  }

  return {
    id,
    services,
    reference,
    call,
    list,
    start,
    complete,
    authorize,
    connect,
    advanceClock: (durationMs: number) => (nowMs += durationMs),
  };
}

/** A user with one connection, all of whose accounts are linked and not yet synced. */
export async function createConnectedUser(
  country: BankCountry,
  settings: CustomerSettings = {},
  { user: userFields = {}, documents = {}, accountId = undefined } = {},
) {
  const user = await createBankUser(userFields, documents);
  const customer = await createCustomer(country, settings);
  const connectionId = await user.connect(customer);
  const getConnection = async () => (await user.list('bankConnections'))[0];
  const links = (await getConnection()).bankAccounts.map(({ id }) => ({
    bankAccountId: id,
    accountId,
  }));
  await user.call('bankLinkAccounts', { connectionId, links });
  return {
    ...user,
    customer,
    connectionId,
    links,
    getConnection,
    sync: () => user.call('bankSync', { connectionId }),
  };
}
