import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';
import { createAppConfig } from './createAppConfig';

const httpsUrlSchema = z.url({ protocol: /^https$/ });

export default function createProductionConfig(): ExpoConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!httpsUrlSchema.safeParse(apiUrl).success) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https URL such as https://api.example.com, received "${apiUrl}"`,
    );
  }

  const config = createAppConfig({ name: 'Platesift', assetDirectory: './assets' });
  config.extra = {
    ...config.extra,
    apiUrl: apiUrl.trim(),
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  };
  // The plugin uploads source maps, and fails the native build when it has no token.
  if (process.env.SENTRY_AUTH_TOKEN) config.plugins?.push('@sentry/react-native/expo');
  return config;
}
