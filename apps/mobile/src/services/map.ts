import type { Coordinates } from '@platesift/domain/venues';
import type { Ref } from 'react';
import type { PinAppearance } from '@/components/media/PinIcon';

export interface MapRegion extends Coordinates {
  /** Half of the shorter side of the visible area. */
  radiusMeters: number;
}

export interface MapPin extends Coordinates, PinAppearance {
  id: string;
  accessibilityLabel: string;
}

export interface MapHandle {
  /** Returns to `region` after the user has moved the map. */
  resetRegion(): void;
}

/** The map fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  /** The map moves here whenever one of the region's numbers changes. */
  region: MapRegion;
  pins: MapPin[];
  selectedPinId: string | null;
  userLocation: Coordinates | null;
  /** The heights that controls cover. The region and the provider's logo stay between them. */
  insets: { top: number; bottom: number };
  /** Receives null for a press outside all pins. */
  onSelectPin: (pinId: string | null) => void;
  /** Called after the user pans or zooms, and not after a change of `region`. */
  onUserMove: (visibleRegion: MapRegion) => void;
}
