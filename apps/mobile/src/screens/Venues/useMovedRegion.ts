import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import type { MapRegion } from '@/services/map';

/** Holds the region to which the user moved the map. A change of `searchRegion` resets it to null. */
export function useMovedRegion(
  searchRegion: MapRegion,
): [movedRegion: MapRegion | null, setMovedRegion: (region: MapRegion | null) => void] {
  const [movedRegion, setMovedRegion] = useState<MapRegion | null>(null);
  const [previousSearchRegion, setPreviousSearchRegion] = useState(searchRegion);

  if (!isEqual(searchRegion, previousSearchRegion)) {
    setPreviousSearchRegion(searchRegion);
    setMovedRegion(null);
  }
  return [movedRegion, setMovedRegion];
}
