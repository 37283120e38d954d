import { PROFILE_ID, type ProfileFields } from '@platesift/domain/records';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { App } from '@/App';
import { type AppRuntime, createAppRuntime } from '@/runtime/createAppRuntime';
import type { Session } from '@/runtime/session';
import { createFakeAppServices } from './fakes/createFakeAppServices';
import { createProfileFields } from './profileFields';
import { createFakeRuntimeServices } from './runtime/fakes/createFakeRuntimeServices';
import {
  createEmail,
  fetchSignInCode,
  grantPremium,
  nodeHttpAdapter,
  setUsedCallCount,
  testServerUrl,
} from './server';
import { addCleanup } from './setup/cleanup';

export type TestDevice = ReturnType<typeof createTestDevice>;
export type TestApp = Awaited<ReturnType<typeof renderRuntime>>;

interface DeviceOptions {
  /** Runs before the app starts: set permissions, the clock or a service's results here. */
  configureDevice?: (device: TestDevice) => unknown;
}

interface AccountOptions {
  /** Overrides of the default profile. Null leaves the account before onboarding. */
  profile?: Partial<ProfileFields> | null;
  /** Creates records before the app is rendered. They are synced by then. */
  seed?: (session: Session) => Promise<unknown>;
  isPremium?: boolean;
  usedCallCount?: number;
}

/** Renders the whole app, signed out, against the test server. `email` is an unused address. */
export async function renderApp({ configureDevice }: DeviceOptions = {}) {
  const device = createTestDevice();
  await configureDevice?.(device);
  return renderRuntime(await startRuntime(device), device, createEmail());
}

/** Renders the whole app, signed in to a new account. */
export async function renderSignedInApp({
  configureDevice,
  profile,
  seed,
  isPremium,
  usedCallCount,
}: DeviceOptions & AccountOptions = {}) {
  const email = createEmail();
  const device = createTestDevice();
  await configureDevice?.(device);
  const runtime = await startRuntime(device);
  const session = await signInWithoutScreens(runtime, email);

  if (isPremium) await grantPremium(email);
  if (profile !== null) {
    await session.records.createRecord('profiles', createProfileFields(profile), PROFILE_ID);
  }
  await seed?.(session);
  await session.sync.requestRun();
  if (usedCallCount !== undefined) await setUsedCallCount(email, usedCallCount);
  await session.refreshAccount();

  return renderRuntime(runtime, device, email);
}

/** A test fails if the app reports an error, unless the test removes it from `reportedErrors`. */
function createTestDevice() {
  const device = {
    ...createFakeRuntimeServices(testServerUrl, nodeHttpAdapter),
    ...createFakeAppServices(),
  };
  addCleanup(() => {
    if (device.reportedErrors.length > 0) throw device.reportedErrors[0];
  });
  return device;
}

async function startRuntime(device: TestDevice) {
  const runtime = createAppRuntime(device, { initialRetryDelayMs: 20 });
  addCleanup(runtime.dispose);
  await runtime.loadStoredData();
  return runtime;
}

async function signInWithoutScreens(runtime: AppRuntime, email: string) {
  await runtime.auth.requestCode(email);
  await runtime.auth.signIn(email, await fetchSignInCode(email));
  return getSession(runtime);
}

function getSession(runtime: AppRuntime) {
  const authState = runtime.auth.state.getState();
  if (authState.status === 'signed_in') return authState.session;
  throw new Error(`Expected status "signed_in", received "${authState.status}"`);
}

async function renderRuntime(initialRuntime: AppRuntime, device: TestDevice, email: string) {
  let runtime = initialRuntime;
  await renderAsync(<App runtime={runtime} services={device} />);

  return {
    email,
    device,

    get session() {
      return getSession(runtime);
    },

    setConnected(isConnected: boolean) {
      act(() => device.network.setConnected(isConnected));
    },

    /** Closes the app and launches it again on the same storage. */
    async restartApp() {
      await screen.unmountAsync();
      runtime.dispose();
      runtime = await startRuntime(device);
      await renderAsync(<App runtime={runtime} services={device} />);
    },

    /** Resolves to the synced session of a second device, which renders nothing. */
    async signInSecondDevice() {
      const session = await signInWithoutScreens(await startRuntime(createTestDevice()), email);
      await session.sync.requestRun();
      return session;
    },
  };
}
