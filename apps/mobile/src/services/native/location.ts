import { withTimeout } from 'es-toolkit';
import * as Location from 'expo-location';
import type { LocationService } from '../location';

/** `getCurrentPositionAsync` has no timeout of its own. */
const POSITION_TIMEOUT_MS = 15_000;
const RECENT_POSITION_OPTIONS = { maxAge: 60_000, requiredAccuracy: 200 };

export const location: LocationService = {
  async getCurrentPosition() {
    const position = await withTimeout(readPosition, POSITION_TIMEOUT_MS).catch(() => null);
    return position && { lat: position.coords.latitude, lon: position.coords.longitude };
  },
};

async function readPosition(): Promise<Location.LocationObject> {
  const recentPosition = await Location.getLastKnownPositionAsync(RECENT_POSITION_OPTIONS);
  return (
    recentPosition ?? Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
  );
}
