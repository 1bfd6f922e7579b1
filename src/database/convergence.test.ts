import fc from 'fast-check';

import { sumByAccount } from '../domain/transactions/sumByAccount';
import { deleteDocument, patchDocument } from '../domain/sync/writes';
import { killDevices, launchDevice } from './testing/launchDevice';
import { createTestServer, createTransactionWrite } from './testing/TestDevice';

afterEach(killDevices);

const DATES = ['2026-03-05', '2026-11-30', '2027-01-10'];
/** Each device edits its own field, so the last saved value of every field must survive. */
const FIELD_BY_DEVICE = ['description', 'note'];

const stepArbitrary = fc.record({
  deviceIndex: fc.constantFrom(0, 1),
  action: fc.constantFrom(
    'create',
    'create',
    'edit',
    'edit',
    'move',
    'delete',
    'sync',
    'sync',
    'toggleNetwork',
    'loseResponse',
    'restart',
    'dieSoon',
  ),
  value: fc.nat(50),
});

async function runStep(device, { deviceIndex, action, value }, stepIndex, saved) {
  if (!device.isAlive()) await device.launch();
  device.nowMs += 4_000;
  const rows = device.listTransactions();
  const target = rows[value % rows.length];
  const field = FIELD_BY_DEVICE[deviceIndex];
  const commit = (write, onSaved) =>
    device.commit(write).then(onSaved, (error) => expect(error.code).toBe('common/storage-failed'));

  if (action === 'create') {
    const id = `row-${stepIndex}`;
    await commit(createTransactionWrite(id, { date: DATES[value % 3], amountMinor: -value }), () =>
      saved.fieldsById.set(id, {}),
    );
  } else if (action === 'edit' && target) {
    const fields = { [field]: `edit-${stepIndex}` };
    await commit(patchDocument('transactions', target.id, fields), () =>
      Object.assign(saved.fieldsById.get(target.id), fields),
    );
  } else if (action === 'move' && target) {
    await commit(patchDocument('transactions', target.id, { date: DATES[value % 3] }));
  } else if (action === 'delete' && target) {
    await commit(
      deleteDocument('transactions', target.id),
      () => (saved.fieldsById.get(target.id).isDeleted = true),
    );
  } else if (action === 'sync') await device.sync();
  else if (action === 'toggleNetwork') device.isOnline = !device.isOnline;
  else if (action === 'loseResponse') device.lostResponseCount += 1;
  else if (action === 'restart') await device.launch();
  else if (action === 'dieSoon') device.remainingStorageWriteCount = value % 6;
}

async function runScenario(steps) {
  const server = createTestServer();
  const devices = [await launchDevice(server), await launchDevice(server)];
  const saved = { fieldsById: new Map() };
  for (const [stepIndex, step] of steps.entries())
    await runStep(devices[step.deviceIndex], step, stepIndex, saved);

  for (const device of [...devices, ...devices]) {
    Object.assign(device, { isOnline: true, lostResponseCount: 0 });
    await device.launch();
    await device.sync();
  }
  killDevices();
  return { server, devices, saved };
}

function checkScenarios(checkResult) {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 15, maxLength: 50 }),
    async (steps) => checkResult(await runScenario(steps)),
  );
  return fc.assert(property, { seed: 20270111, numRuns: 60 });
}

const sortById = (rows) => [...rows].sort((first, second) => first.id.localeCompare(second.id));

test('two devices converge on the data of the server', () =>
  checkScenarios(({ server, devices }) => {
    for (const device of devices) {
      expect(sortById(device.listTransactions())).toEqual(
        sortById(server.listDocuments('transactions')),
      );
      expect(device.snapshot).toMatchObject({ pendingCount: 0, failedOperations: [] });
    }
  }));

test('no saved edit is lost, and a deletion wins', () =>
  checkScenarios(({ server, saved }) => {
    const expected = [...saved.fieldsById]
      .filter(([, { isDeleted }]) => !isDeleted)
      .map(([id, fields]) => ({ id, ...fields }));
    expect(sortById(server.listDocuments('transactions'))).toMatchObject(sortById(expected));
  }));

test('no operation is applied twice', () =>
  checkScenarios(({ server }) => {
    expect(new Set(server.committedOperationIds).size).toBe(server.committedOperationIds.length);
  }));

test('the monthly totals equal the sums of their transactions', () =>
  checkScenarios(({ devices: [{ snapshot }] }) => {
    const expected = Object.entries(snapshot.transactionsByMonth).map(([month, rows]) => [
      month,
      sumByAccount(rows),
    ]);
    expect(snapshot.accountTotalsByMonth).toEqual(Object.fromEntries(expected));
  }));
