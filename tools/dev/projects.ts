import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

function resolveAppPath(relativePath: string): string {
  return fileURLToPath(new URL(`../../apps/${relativePath}`, import.meta.url));
}

export const DEV_SERVER_ENTRY_PATH = resolveAppPath('server/dev/main.ts');
export const PREVIEW_DIRECTORY = resolveAppPath('mobile/dev/preview');
export const DEVICE_DIRECTORY = resolveAppPath('mobile/dev/device');
export const EXPO_CLI_PATH = createRequire(`${PREVIEW_DIRECTORY}/`).resolve('expo/bin/cli');

/** Keeps the Expo CLI from contacting Expo's servers. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
