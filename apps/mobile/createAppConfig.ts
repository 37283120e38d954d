import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { withoutPushEntitlement } from './plugins/withoutPushEntitlement';
import { withStorageLimit } from './plugins/withStorageLimit';
import { darkTheme, lightTheme } from './src/theme/colors';

// Several plugins write each text. Passing `false` to one would remove the permission for all.
const cameraPermission =
  'Platesift uses the camera to scan barcodes and to photograph labels, meals and ingredients.';
const microphonePermission = 'Platesift uses the microphone while you dictate a diary entry.';

const PERMISSION_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  ['expo-camera', { cameraPermission, microphonePermission }],
  [
    'expo-image-picker',
    {
      cameraPermission,
      microphonePermission,
      photosPermission:
        'Platesift opens only the photos of labels, meals and ingredients that you choose.',
    },
  ],
  [
    'expo-speech-recognition',
    {
      microphonePermission,
      speechRecognitionPermission: 'Platesift turns what you say into the text of a diary entry.',
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'Platesift uses your location to find places nearby with gluten-free options.',
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      motionUsagePermission: false,
    },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
];

interface AppVariant {
  name: string;
  /** Appended to the bundle id, so that variants install side by side. */
  appIdSuffix?: string;
  /** Relative to the variant's project directory. */
  assetDirectory: string;
}

/** The configuration that the production app and the development build share. */
export function createAppConfig({
  name,
  appIdSuffix = '',
  assetDirectory,
}: AppVariant): ExpoConfig {
  const appId = (process.env.APP_ID || 'com.platesift.app') + appIdSuffix;
  const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

  const config: ExpoConfig = {
    name,
    slug: 'platesift',
    scheme: appId,
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: lightTheme.colors.primary,
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: appId,
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
    },
    android: {
      package: appId,
      // The diary is health data, and the server already holds its backup.
      allowBackup: false,
      // Without it, Android 12 and later can delay a cooking timer's notification by minutes.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon-monochrome.png`,
        backgroundColor: lightTheme.colors.primary,
      },
    },
    plugins: [
      ...PERMISSION_PLUGINS,
      // Android would otherwise mirror the English screens when the system language is right-to-left.
      ['expo-localization', { supportsRTL: false }],
      ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 160,
          backgroundColor: lightTheme.colors.background,
          dark: {
            image: `${assetDirectory}/splash-icon-dark.png`,
            backgroundColor: darkTheme.colors.background,
          },
        },
      ],
      [
        'expo-notifications',
        {
          icon: `${assetDirectory}/adaptive-icon-monochrome.png`,
          color: lightTheme.colors.primary,
        },
      ],
    ],
    experiments: { reactCompiler: true },
    extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
  };
  return withoutPushEntitlement(withStorageLimit(config));
}
