import { RECIPE_FILTER_LABELS, recipeFilterSchema } from '@platesift/domain/recipes';
import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Chip } from '@/components/chips/Chip';
import { ChipGroup } from '@/components/chips/ChipGroup';
import { RECIPE_FILTERS } from '@/stores/recipes/preferences';
import { usePreference } from '@/features/session/usePreference';

export function RecipeFilterChips(): ReactNode {
  const [filters, setFilters] = usePreference(RECIPE_FILTERS);

  return (
    <ChipGroup isScrollable>
      <Chip label="All" isSelected={filters.length === 0} onPress={() => setFilters([])} />
      {recipeFilterSchema.options.map((filter) => (
        <Chip
          key={filter}
          label={RECIPE_FILTER_LABELS[filter]}
          isSelected={filters.includes(filter)}
          onPress={() => setFilters(xor(filters, [filter]))}
        />
      ))}
    </ChipGroup>
  );
}
