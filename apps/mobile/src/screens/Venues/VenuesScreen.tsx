import { type City, MAX_SEARCH_TEXT_LENGTH } from '@platesift/domain/contracts/venues';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { hasErrorCode } from '@/api/ApiError';
import { IconButton } from '@/components/buttons/IconButton';
import { SearchField } from '@/components/forms/SearchField';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { useIsConnected } from '@/features/session/runtimeContext';
import { useUserLocation } from '@/features/venues/useUserLocation';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { TabScreenProps } from '@/navigation/routes';
import { LocationPrompt } from './LocationPrompt';
import { NearbyResults, type ViewMode } from './NearbyResults';
import { OfflineScreen } from './OfflineScreen';
import { TextSearchResults } from './TextSearchResults';
import { useVenueSearch } from './useVenueSearch';

const EMPTY_INPUT = { text: '', isSubmitted: false };

export function VenuesScreen({ navigation }: TabScreenProps<'Venues'>): ReactNode {
  const isConnected = useIsConnected();
  const search = useVenueSearch(useUserLocation().position);
  const inputRef = useRef<TextInput>(null);
  const [input, setInput] = useState(EMPTY_INPUT);
  const [viewMode, setViewMode] = useState<ViewMode>('map');

  const { center } = search;
  const searchText = input.text.trim();
  const debouncedText = useDebouncedValue(searchText);
  const hasSearchText = searchText !== '';
  useAndroidBack(() => setInput(EMPTY_INPUT), useIsFocused() && hasSearchText);

  function selectCity(city: City, matchingCities: City[]): void {
    Keyboard.dismiss();
    setInput(EMPTY_INPUT);
    search.selectCity(city, matchingCities);
  }

  if (!isConnected || hasErrorCode(search.error, 'offline')) {
    return (
      <OfflineScreen
        recentVenues={search.recentVenues}
        onRetry={isConnected ? search.refetchVenues : undefined}
      />
    );
  }

  return (
    <Screen
      layout="bleed"
      headerContent={
        <SearchField
          ref={inputRef}
          placeholder={center ? 'Place or city' : 'City or town'}
          maxLength={MAX_SEARCH_TEXT_LENGTH}
          value={input.text}
          onChangeText={(text) => setInput({ text, isSubmitted: false })}
          onSubmitEditing={() => setInput((current) => ({ ...current, isSubmitted: true }))}
        />
      }
      rightAction={
        !hasSearchText && (
          <Row gap="sm">
            <IconButton
              icon="card-account-details-outline"
              accessibilityLabel="Dining card"
              onPress={() => navigation.navigate('DiningCard')}
            />
            <IconButton
              icon="heart-outline"
              accessibilityLabel="Saved places"
              onPress={() => navigation.navigate('SavedVenues')}
            />
          </Row>
        )
      }
    >
      {hasSearchText && (
        <TextSearchResults
          text={input.isSubmitted ? searchText : debouncedText}
          isSubmitted={input.isSubmitted}
          center={center}
          onSelectCity={selectCity}
        />
      )}
      {!hasSearchText && center && (
        <NearbyResults
          search={search}
          center={center}
          viewMode={viewMode}
          onViewModeChange={setViewMode}
        />
      )}
      {!hasSearchText && !center && (
        <LocationPrompt onSearchCity={() => inputRef.current?.focus()} />
      )}
    </Screen>
  );
}
