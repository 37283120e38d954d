import { millisecondsInDay } from 'date-fns/constants';
import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { backUpAccount, createEmail, restoreAccount } from '../server';
import { dropResponse } from './fakes/FakeNetwork';
import { createSignedInDevice, type TestDevice } from './TestDevice';

interface EntryVersion {
  id: string;
  text: string;
  updatedAt: number;
  mutationId: string;
}

/** Records every edit, from which the expected final state follows without any sync code. */
class EditLog {
  private readonly versions: EntryVersion[] = [];
  /** Versions that a device edited or deleted. None may win, whatever its timestamp. */
  private readonly replacedTexts = new Set<string>();
  private readonly deletedIds = new Set<string>();
  private editCount = 0;

  async createEntry(device: TestDevice) {
    const id = await device.createEntry(this.createText());
    this.versions.push(device.getEntry(id)!);
  }

  async editEntry(device: TestDevice, index: number) {
    const entry = this.selectEntry(device, index);
    if (!entry) return;
    this.replacedTexts.add(entry.text);
    await device.updateEntry(entry.id, { text: this.createText() });
    this.versions.push(device.getEntry(entry.id)!);
  }

  async deleteEntry(device: TestDevice, index: number) {
    const entry = this.selectEntry(device, index);
    if (!entry) return;
    this.deletedIds.add(entry.id);
    await device.deleteEntry(entry.id);
  }

  getExpectedTexts() {
    const candidates = this.versions.filter(
      ({ id, text }) => !this.deletedIds.has(id) && !this.replacedTexts.has(text),
    );
    const orderedCandidates = sortBy(candidates, ['updatedAt', 'mutationId']);
    const lastTextById = new Map(orderedCandidates.map(({ id, text }) => [id, text]));
    return [...lastTextById.values()].sort();
  }

  private createText() {
    this.editCount += 1;
    return `edit ${this.editCount}`;
  }

  private selectEntry(device: TestDevice, index: number) {
    const version = this.versions[index % this.versions.length];
    return version && device.getEntry(version.id);
  }
}

type Operation = (device: TestDevice, log: EditLog, value: number) => Promise<void> | void;

/** Devices are connected only during a sync, so the seed alone determines the schedule. */
async function connectAndSync(device: TestDevice) {
  await device.runSync();
  device.network.setConnected(true);
  await device.runSync();
  device.network.setConnected(false);
  await device.runSync();
}

const operationByName: Record<string, Operation> = {
  createEntry: (device, log) => log.createEntry(device),
  editEntry: (device, log, index) => log.editEntry(device, index),
  editFirstEntry: (device, log) => log.editEntry(device, 0),
  deleteEntry: (device, log, index) => log.deleteEntry(device, index),
  runSync: connectAndSync,
  dropSyncResponse(device) {
    device.network.handleNextRequest('/sync', dropResponse);
    return connectAndSync(device);
  },
  editDuringSync(device, log, index) {
    device.network.handleNextRequest('/sync', (forwardRequest) =>
      forwardRequest().finally(() => log.editEntry(device, index)),
    );
    return connectAndSync(device);
  },
  deleteDuringSync(device, log, index) {
    device.network.handleNextRequest('/sync', (forwardRequest) =>
      forwardRequest().finally(() => log.deleteEntry(device, index)),
    );
    return connectAndSync(device);
  },
  backUpServer: (device) => backUpAccount(device.email),
  restoreServer: (device) => restoreAccount(device.email),
  skewClock(device, _log, value) {
    device.services.clock.skewMs = (value - 50) * millisecondsInDay;
  },
};

const stepArbitrary = fc.record({
  operationName: fc.constantFrom(...Object.keys(operationByName)),
  deviceIndex: fc.nat(2),
  value: fc.nat(100),
});

it('converges three devices on the latest edits, without loss, duplicates or resurrection', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 25, maxLength: 40 }),
    async (steps) => {
      const email = createEmail();
      const devices = [
        await createSignedInDevice(email),
        await createSignedInDevice(email),
        await createSignedInDevice(email),
      ];
      await backUpAccount(email);
      const log = new EditLog();
      for (const device of devices) {
        device.network.setConnected(false);
        await log.createEntry(device);
      }
      for (const device of [...devices, ...devices]) await connectAndSync(device);

      for (const { operationName, deviceIndex, value } of steps) {
        await operationByName[operationName]!(devices[deviceIndex]!, log, value);
      }
      for (const device of [...devices, ...devices]) await connectAndSync(device);

      for (const device of devices) {
        expect(device.listEntryTexts()).toEqual(log.getExpectedTexts());
        expect(device.session.countUnsyncedItems()).toBe(0);
      }
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 25, endOnFailure: true });
});
