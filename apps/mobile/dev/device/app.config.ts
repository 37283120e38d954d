import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { createAppConfig } from '../../createAppConfig';

export default function createDevelopmentConfig(): ExpoConfig {
  return createAppConfig({
    name: 'Platesift Dev',
    appIdSuffix: '.dev',
    assetDirectory: '../../assets',
  });
}
