import type { Coordinates } from '@platesift/domain/venues';

export interface LocationService {
  /**
   * Requires the location permission. Resolves to null when location services are off or no
   * position arrives before the timeout.
   */
  getCurrentPosition(): Promise<Coordinates | null>;
}
