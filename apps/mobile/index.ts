import Constants from 'expo-constants';
import { z } from 'zod';
import { reportError, startCrashReporting } from '@/services/native/crashReporting';
import { createPurchaseService } from '@/services/native/purchases';
import { startNativeApp } from '@/services/native/startNativeApp';

/** app.config.ts validates the build's environment variables and embeds these values. */
const buildSettingsSchema = z.object({ apiUrl: z.string(), sentryDsn: z.string().optional() });

const { apiUrl, sentryDsn } = buildSettingsSchema.parse(Constants.expoConfig?.extra);

if (sentryDsn) startCrashReporting(sentryDsn);
startNativeApp({ apiUrl, purchases: createPurchaseService(), reportError });
