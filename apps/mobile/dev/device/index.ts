import Constants from 'expo-constants';
import { startNativeApp } from '@/services/native/startNativeApp';
import { DEV_API_PORT } from '../shared/apiPort';
import { FakePurchaseService } from '../shared/FakePurchaseService';

// The dev API runs on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);

startNativeApp({
  apiUrl: `http://${hostname}:${DEV_API_PORT}`,
  purchases: new FakePurchaseService(),
  reportError: (error) => console.error(error),
});
