import { type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';
const STORAGE_LIMIT_MEGABYTES = 512;

/** Raises AsyncStorage's total size on Android from its default of 6 MB. */
export const withStorageLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter(
        (item) => item.type !== 'property' || item.key !== PROPERTY_KEY,
      ),
      { type: 'property', key: PROPERTY_KEY, value: String(STORAGE_LIMIT_MEGABYTES) },
    ];
    return gradleConfig;
  });
