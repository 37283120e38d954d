import { createEntryFields, createEntryTime } from '@platesift/domain/diary';
import { millisecondsInHour } from 'date-fns/constants';
import { invariant } from 'es-toolkit';
import { createAppRuntime } from '../../src/runtime/createAppRuntime';
import { createAnalysisRequest, getAnalysisState } from '../../src/stores/analysisState';
import type { EditableFields } from '../../src/stores/recordEditor';
import { createEmail, fetchSignInCode, nodeHttpAdapter, testServerUrl } from '../server';
import { addCleanup } from '../setup/cleanup';
import { createFakeRuntimeServices } from './fakes/createFakeRuntimeServices';

/** Longer than any test, so that each retry is an explicit `runSync` call. */
const RETRY_DELAY_MS = millisecondsInHour;

/** The real runtime on fake device services, without a user interface. */
export class TestDevice {
  readonly services = createFakeRuntimeServices(testServerUrl, nodeHttpAdapter);
  readonly network = this.services.network;
  readonly storage = this.services.storage;
  runtime = this.createRuntime();

  constructor(readonly email: string) {}

  get authState() {
    return this.runtime.auth.state.getState();
  }

  get session() {
    invariant(this.authState.status === 'signed_in', `The status is ${this.authState.status}`);
    return this.authState.session;
  }

  get recordState() {
    return this.session.records.state.getState();
  }

  async signIn(email = this.email) {
    await this.runtime.auth.requestCode(email);
    await this.runtime.auth.signIn(email, await fetchSignInCode(email));
    await this.runtime.refreshSession();
  }

  async restartApp() {
    this.runtime.dispose();
    this.runtime = this.createRuntime();
    await this.runtime.loadStoredData();
  }

  runSync() {
    return this.session.sync.requestRun();
  }

  waitForSignOut() {
    return new Promise<void>((resolve) => {
      if (this.authState.status === 'signed_out') resolve();
      this.runtime.auth.state.subscribe(({ status }) => status === 'signed_out' && resolve());
    });
  }

  createEntry(text: string, fields: Partial<EditableFields<'entries'>> = {}) {
    const { clock, records } = this.session;
    const time = createEntryTime(clock.getNowMs(), clock);
    return records.createRecord('entries', {
      ...createEntryFields({ type: 'note', text, ...time }),
      ...fields,
    });
  }

  createMeal(text: string, fields: Partial<EditableFields<'entries'>> = {}) {
    return this.createEntry(text, {
      type: 'meal',
      ...createAnalysisRequest(this.session.createId()),
      ...fields,
    });
  }

  updateEntry(id: string, fields: Partial<EditableFields<'entries'>>) {
    return this.session.records.updateRecord('entries', id, () => fields);
  }

  deleteEntry(id: string) {
    return this.session.records.deleteRecords('entries', [id]);
  }

  getEntry(id: string) {
    return this.recordState.entries.records.get(id);
  }

  getAnalysis(id: string) {
    return this.recordState.analyses.records.get(id);
  }

  getAnalysisState(id: string) {
    return getAnalysisState(this.getEntry(id)!, this.getAnalysis(id));
  }

  listEntryTexts() {
    return [...this.recordState.entries.records.values()].map((entry) => entry.text).sort();
  }

  private createRuntime() {
    const runtime = createAppRuntime(this.services, { initialRetryDelayMs: RETRY_DELAY_MS });
    addCleanup(runtime.dispose);
    return runtime;
  }
}

export async function createSignedInDevice(email = createEmail()) {
  const device = new TestDevice(email);
  await device.runtime.loadStoredData();
  await device.signIn();
  return device;
}

/** Resolves to the entries that the server holds, as a new device receives them. */
export async function fetchServerEntryTexts(email: string) {
  const newDevice = await createSignedInDevice(email);
  return newDevice.listEntryTexts();
}
