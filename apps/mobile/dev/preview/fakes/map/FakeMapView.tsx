import type { Coordinates } from '@platesift/domain/venues';
import { clamp } from 'es-toolkit';
import {
  type PointerEvent,
  type ReactNode,
  useImperativeHandle,
  useRef,
  useState,
  type WheelEvent,
} from 'react';
import { type LayoutRectangle, Pressable, StyleSheet, View } from 'react-native';
import { getPinZIndex, PinIcon } from '@/components/media/PinIcon';
import type { MapViewProps } from '@/services/map';
import { addOffsetMeters, getOffsetMeters } from './projection';
import { StreetPattern } from './StreetPattern';

/** Draws the real pins at their coordinates, over fictional streets. Drag to pan; scroll to zoom. */
export function FakeMapView(props: MapViewProps): ReactNode {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const { lat, lon, radiusMeters } = props.region;

  return (
    <View
      style={styles.map}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setLayout(nativeEvent.layout)}
    >
      {layout && <MapContent key={`${lat} ${lon} ${radiusMeters}`} layout={layout} {...props} />}
    </View>
  );
}

function MapContent({
  ref,
  layout,
  region,
  pins,
  selectedPinId,
  userLocation,
  insets,
  onSelectPin,
  onUserMove,
}: MapViewProps & { layout: LayoutRectangle }): ReactNode {
  const [visibleRegion, setVisibleRegion] = useState(region);
  const isDraggingRef = useRef(false);
  useImperativeHandle(ref, () => ({ resetRegion: () => setVisibleRegion(region) }));

  const visibleHeight = layout.height - insets.top - insets.bottom;
  const pixelsPerMeter = Math.min(layout.width, layout.height) / (2 * visibleRegion.radiusMeters);

  function getPosition(point: Coordinates): { left: number; top: number } {
    const { x, y } = getOffsetMeters(visibleRegion, point);
    return {
      left: layout.width / 2 + x * pixelsPerMeter,
      top: insets.top + visibleHeight / 2 + y * pixelsPerMeter,
    };
  }

  function handlePointerMove({ buttons, movementX, movementY }: PointerEvent): void {
    if (buttons === 0) return;
    isDraggingRef.current = true;
    const offset = { x: -movementX / pixelsPerMeter, y: -movementY / pixelsPerMeter };
    setVisibleRegion((current) => ({ ...current, ...addOffsetMeters(current, offset) }));
  }

  function handlePointerUp(): void {
    if (isDraggingRef.current) onUserMove(visibleRegion);
    else onSelectPin(null);
    isDraggingRef.current = false;
  }

  function handleWheel({ deltaY }: WheelEvent): void {
    const radiusMeters = clamp(visibleRegion.radiusMeters * 1.002 ** deltaY, 200, 20_000);
    setVisibleRegion({ ...visibleRegion, radiusMeters });
    onUserMove({ ...visibleRegion, radiusMeters });
  }

  const origin = getPosition(region);

  return (
    <>
      <div
        style={{ position: 'absolute', inset: 0, touchAction: 'none' }}
        onPointerMove={handlePointerMove}
        onPointerUp={handlePointerUp}
        onWheel={handleWheel}
      >
        <StreetPattern
          transform={`translate(${origin.left} ${origin.top}) scale(${pixelsPerMeter})`}
        />
      </div>
      {userLocation && (
        <View style={[styles.marker, styles.userLocation, getPosition(userLocation)]} />
      )}
      {pins.map((pin) => (
        <Pressable
          key={pin.id}
          role="button"
          aria-label={pin.accessibilityLabel}
          onPress={() => onSelectPin(pin.id)}
          style={[
            styles.marker,
            getPosition(pin),
            { zIndex: getPinZIndex(pin, pin.id === selectedPinId) },
          ]}
        >
          <PinIcon {...pin} isSelected={pin.id === selectedPinId} />
        </Pressable>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  marker: { position: 'absolute', transform: 'translate(-50%, -50%)' },
  userLocation: {
    width: 18,
    height: 18,
    borderRadius: 9,
    borderWidth: 3,
    borderColor: '#FFFFFF',
    backgroundColor: '#2F7CF6',
    boxShadow: '0 0 0 10px #2F7CF633',
  },
});
