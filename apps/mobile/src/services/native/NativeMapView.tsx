import {
  Fragment,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  type Details,
  type MapStyleElement,
  Marker,
  type Region,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { getPinZIndex, PinIcon } from '@/components/media/PinIcon';
import { useTheme } from '@/theme/ThemeProvider';
import type { MapPin, MapViewProps } from '../map';
import { fromNativeRegion, toNativeRegion } from './mapRegions';

const MOVE_DURATION_MS = 400;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Google's own restaurant icons would be mistaken for venues. */
const GOOGLE_MAP_STYLE: MapStyleElement[] = [
  { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
];

export function NativeMapView(props: MapViewProps): ReactNode {
  const colorScheme = useTheme().isDark ? 'dark' : 'light';
  // Android reads the color scheme only when it creates the map.
  return <ThemedMapView key={colorScheme} colorScheme={colorScheme} {...props} />;
}

function ThemedMapView({
  ref,
  colorScheme,
  region,
  pins,
  selectedPinId,
  userLocation,
  insets,
  onSelectPin,
  onUserMove,
}: MapViewProps & { colorScheme: 'light' | 'dark' }): ReactNode {
  const mapRef = useRef<MapView>(null);
  // Apple Maps does not report whether a gesture caused a move.
  const wasTouchedRef = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useReducedMotion();
  const selectedPin = pins.find(({ id }) => id === selectedPinId);

  function resetRegion(): void {
    wasTouchedRef.current = false;
    mapRef.current?.animateToRegion(toNativeRegion(region), isMotionReduced ? 0 : MOVE_DURATION_MS);
  }
  useImperativeHandle(ref, () => ({ resetRegion }));

  const handleRegionProp = useEffectEvent(resetRegion);
  useEffect(() => {
    if (isReady) handleRegionProp();
  }, [isReady, region.lat, region.lon, region.radiusMeters]);

  function handleMoveEnd(visibleRegion: Region, { isGesture }: Details): void {
    if (isGesture || wasTouchedRef.current) onUserMove(fromNativeRegion(visibleRegion));
  }

  function selectPin(pinId: string | null): void {
    wasTouchedRef.current = false;
    onSelectPin(pinId);
  }

  return (
    <View
      style={styles.fill}
      onTouchStart={() => {
        wasTouchedRef.current = true;
      }}
    >
      <MapView
        ref={mapRef}
        style={styles.fill}
        initialRegion={toNativeRegion(region)}
        // Android throws if the padding changes before the map is ready.
        mapPadding={isReady ? { ...insets, left: 0, right: 0 } : undefined}
        userInterfaceStyle={colorScheme}
        customMapStyle={GOOGLE_MAP_STYLE}
        showsPointsOfInterests={false}
        showsUserLocation={userLocation !== null}
        showsMyLocationButton={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        rotateEnabled={false}
        pitchEnabled={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={handleMoveEnd}
        onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && selectPin(null)}
      >
        {/* Android loses track of a marker when another is inserted before it. Markers are therefore
            only appended: a change replaces them all, and the selected pin is an extra marker. */}
        <Fragment key={JSON.stringify(pins)}>
          {pins.map((pin) => (
            <PinMarker key={pin.id} pin={pin} isSelected={false} onSelect={selectPin} />
          ))}
          {selectedPin && (
            <PinMarker key={selectedPin.id} pin={selectedPin} isSelected onSelect={selectPin} />
          )}
        </Fragment>
      </MapView>
    </View>
  );
}

interface PinMarkerProps {
  pin: MapPin;
  isSelected: boolean;
  onSelect: (pinId: string) => void;
}

/** Android draws the marker's bitmap reliably only on mount, so a changed `pin` needs a new key. */
function PinMarker({ pin, isSelected, onSelect }: PinMarkerProps): ReactNode {
  return (
    <Marker
      coordinate={{ latitude: pin.lat, longitude: pin.lon }}
      anchor={CENTER_ANCHOR}
      zIndex={getPinZIndex(pin, isSelected)}
      accessibilityLabel={pin.accessibilityLabel}
      stopPropagation
      onPress={() => onSelect(pin.id)}
    >
      <PinIcon {...pin} isSelected={isSelected} />
    </Marker>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
