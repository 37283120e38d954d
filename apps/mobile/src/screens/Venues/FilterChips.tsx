import { venueCategorySchema } from '@platesift/domain/records';
import { VENUE_CATEGORY_LABELS } from '@platesift/domain/venues';
import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/chips/Chip';
import { ChipGroup } from '@/components/chips/ChipGroup';
import { CATEGORY_ICONS } from '@/features/venues/venueDisplays';
import { GUTTER, spacing } from '@/theme/tokens';
import { RadiusChip } from './RadiusChip';
import type { VenueSearch } from './useVenueSearch';

export function FilterChips({ search }: { search: VenueSearch }): ReactNode {
  const { filters, setFilters } = search;

  return (
    <View style={styles.container}>
      <ChipGroup isScrollable>
        <RadiusChip radiusMeters={search.radiusMeters} onChange={search.setRadiusMeters} />
        <Chip
          icon="clock-outline"
          label="Open now"
          isSelected={filters.openNow}
          onPress={() => setFilters({ ...filters, openNow: !filters.openNow })}
        />
        {venueCategorySchema.options.map((category) => (
          <Chip
            key={category}
            icon={CATEGORY_ICONS[category]}
            label={VENUE_CATEGORY_LABELS[category]}
            isSelected={filters.categories.includes(category)}
            onPress={() =>
              setFilters({ ...filters, categories: xor(filters.categories, [category]) })
            }
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: GUTTER, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
