import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/** Expo adds this entitlement when expo-notifications is installed. Local notifications need none. */
export const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (plistConfig) => {
    delete plistConfig.modResults['aps-environment'];
    return plistConfig;
  });
