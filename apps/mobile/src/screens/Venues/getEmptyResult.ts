import type { Action } from '@/components/buttons/Button';
import type { IconName } from '@/components/media/Icon';
import { getErrorMessage } from '@/features/errors/getErrorMessage';
import { formatDistance } from '@/format/numbers';
import type { Tone } from '@/theme/colors';
import { getWiderRadius } from './searchRadius';
import { NO_FILTERS, type VenueSearch } from './useVenueSearch';

interface EmptyResult {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  action?: Action;
}

/** Returns why a finished `search` has no venues and what to do next, or null if it has some. */
export function getEmptyResult(search: VenueSearch): EmptyResult | null {
  const { filters, radiusMeters, error } = search;
  if (search.isLoading || search.venues.length > 0) return null;

  if (error) {
    return {
      icon: 'alert-circle-outline',
      tone: 'accent',
      title: 'Places didn’t load',
      message: getErrorMessage(error),
      action: { label: 'Try again', onPress: search.refetchVenues },
    };
  }

  const widerRadius = getWiderRadius(radiusMeters);
  const widenAction =
    widerRadius === undefined
      ? undefined
      : {
          label: `Widen to ${formatDistance(widerRadius)}`,
          onPress: () => search.setRadiusMeters(widerRadius),
        };

  if (filters.openNow || filters.categories.length > 0) {
    return {
      icon: 'filter-outline',
      tone: 'neutral',
      title: `No matches within ${formatDistance(radiusMeters)}`,
      message: filters.openNow
        ? '“Open now” also hides places whose hours we don’t know.'
        : 'Your filters may be hiding some places.',
      action: widenAction ?? {
        label: 'Clear filters',
        onPress: () => search.setFilters(NO_FILTERS),
      },
    };
  }
  return {
    icon: 'map-search-outline',
    tone: 'neutral',
    title: `No places within ${formatDistance(radiusMeters)}`,
    message: widenAction
      ? 'Look further out, or try a city.'
      : 'We may not cover this area yet. Try searching for a city.',
    action: widenAction,
  };
}
