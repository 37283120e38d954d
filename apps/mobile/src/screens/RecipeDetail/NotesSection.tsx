import type { ReactNode } from 'react';
import { Card } from '@/components/layout/Card';
import { SectionHeading } from '@/components/text/SectionHeading';
import { Text } from '@/components/text/Text';
import type { StoredRecipe } from '@/features/recipes/useRecipe';
import { useAppNavigation } from '@/navigation/routes';

export function NotesSection({ recipe }: { recipe: StoredRecipe }): ReactNode {
  const navigation = useAppNavigation();
  const hasNotes = recipe.notes !== '';

  return (
    <>
      <SectionHeading
        title="Your notes"
        action={{
          label: hasNotes ? 'Edit notes or photo' : 'Add a note or photo',
          icon: 'pencil-outline',
          onPress: () =>
            navigation.navigate('RecipeEditor', { recipeId: recipe.id, isNotesOnly: true }),
        }}
      />
      {hasNotes && (
        <Card>
          <Text selectable>{recipe.notes}</Text>
        </Card>
      )}
    </>
  );
}
