import { formatIngredient } from '@platesift/domain/diary';
import { assessMealIngredients } from '@platesift/domain/meals';
import type { FoodReference } from '@platesift/domain/records';
import { findExcludedIngredients } from '@platesift/domain/sensitivities';
import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Chip } from '@/components/chips/Chip';
import { GLUTEN_RISKS } from '@/features/entries/entryPresentation';
import { useProfile } from '@/features/session/useRecords';

interface IngredientChipProps {
  ingredient: FoodReference;
  onRemove: () => void;
}

/** A gluten risk takes precedence over a match with `excludedIngredients`. */
export function IngredientChip({ ingredient, onRemove }: IngredientChipProps): ReactNode {
  const profile = useProfile();
  const { glutenRisk } = assessMealIngredients([ingredient], profile);
  const label = upperFirst(formatIngredient(ingredient));

  if (glutenRisk !== 'low') {
    return <Chip {...GLUTEN_RISKS[glutenRisk]} label={label} onRemove={onRemove} />;
  }
  if (findExcludedIngredients([ingredient], profile).length > 0) {
    return <Chip tone="accent" icon="cancel" label={label} onRemove={onRemove} />;
  }
  return <Chip label={label} onRemove={onRemove} />;
}
