import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Action } from '@/components/buttons/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useUserLocation } from '@/features/venues/useUserLocation';
import { usePermission } from '@/services/usePermission';
import { TAB_BUTTON_OVERLAP } from '@/theme/tokens';

interface LocationPromptProps {
  onSearchCity: () => void;
}

/** Replaces the results while there is neither a position nor a selected city. */
export function LocationPrompt(props: LocationPromptProps): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <PromptContent {...props} />
    </ScrollView>
  );
}

function PromptContent({ onSearchCity }: LocationPromptProps): ReactNode {
  const { status, requestPermission, openSettings } = usePermission('location');
  const { isLocating, refreshPosition } = useUserLocation();
  const [promptForPermission] = useAsyncAction(requestPermission);
  const searchAction: Action = {
    label: 'Search for a city',
    icon: 'magnify',
    onPress: onSearchCity,
  };

  if (isLocating) {
    return (
      <EmptyState
        icon="crosshairs-gps"
        title="Finding where you are…"
        secondaryAction={searchAction}
      />
    );
  }
  if (status === 'undetermined') {
    return (
      <EmptyState
        icon="map-marker-radius-outline"
        title="Find somewhere to eat"
        message="Platesift uses your location only to look up nearby places with gluten-free options."
        action={{ label: 'Use my location', icon: 'crosshairs-gps', onPress: promptForPermission }}
        secondaryAction={searchAction}
      />
    );
  }

  const isDenied = status === 'denied';
  return (
    <EmptyState
      icon="city-variant-outline"
      title="Where are you eating?"
      message={
        isDenied
          ? 'Location is off for Platesift. Search for a city to see its places.'
          : 'We couldn’t find you. Check that location is on, or search for a city.'
      }
      action={searchAction}
      secondaryAction={
        isDenied
          ? { label: 'Open settings', onPress: openSettings }
          : { label: 'Try again', onPress: refreshPosition }
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: TAB_BUTTON_OVERLAP },
});
