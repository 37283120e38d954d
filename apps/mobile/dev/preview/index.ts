import { createAppRuntime } from '@/runtime/createAppRuntime';
import { startApp } from '@/startApp';
import { createAppServices } from './appServices';
import { parameters } from './currentParameters';
import { createRuntimeServices } from './runtimeServices';
import { storeSignIn } from './storeSignIn';

async function main(): Promise<void> {
  if (parameters.account) {
    await storeSignIn(createRuntimeServices({ isOffline: false }), parameters.account);
  }
  const runtime = createAppRuntime(createRuntimeServices({ isOffline: parameters.offline }));
  startApp(runtime, createAppServices());
}

void main();
