import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { AppRuntime } from '@/runtime/createAppRuntime';
import type { AppServices } from '@/services/servicesContext';
import { App } from './App';

/** The last step of every entry point. */
export function startApp(runtime: AppRuntime, services: AppServices): void {
  SplashScreen.preventAutoHideAsync().catch(services.reportError);
  void runtime.loadStoredData();
  registerRootComponent(() => <App runtime={runtime} services={services} />);
}
