import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

const TERMS_URL = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

/** Only the App Store sells Premium, so Android links to Apple's cancellation instructions. */
const MANAGEMENT_URL = Platform.select({
  android: 'https://support.apple.com/118428',
  default: 'https://apps.apple.com/account/subscriptions',
});

export async function openSubscriptionTerms(): Promise<void> {
  await openURL(TERMS_URL);
}

export async function openSubscriptionManagement(): Promise<void> {
  await openURL(MANAGEMENT_URL);
}
