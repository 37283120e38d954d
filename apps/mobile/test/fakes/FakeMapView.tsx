import { Pressable, View } from 'react-native';
import type { MapViewProps } from '@/services/map';

/** Renders each pin as a button. */
export function FakeMapView({ ref, ...props }: MapViewProps) {
  return (
    <View testID="map" {...props}>
      {props.pins.map(({ id, accessibilityLabel }) => (
        <Pressable
          key={id}
          testID="map-pin"
          role="button"
          aria-label={accessibilityLabel}
          aria-selected={id === props.selectedPinId}
          onPress={() => props.onSelectPin(id)}
        />
      ))}
    </View>
  );
}
