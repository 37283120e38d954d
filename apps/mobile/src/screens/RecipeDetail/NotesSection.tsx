import type { ReactNode } from 'react';
import { Card } from '@/components/layout/Card';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { SectionHeading } from '@/components/text/SectionHeading';
import { Text } from '@/components/text/Text';
import type { StoredRecipe } from '@/features/recipes/useRecipe';
import { useAppNavigation } from '@/navigation/routes';

export function NotesSection({ recipe }: { recipe: StoredRecipe }): ReactNode {
  const navigation = useAppNavigation();

  function openEditor(): void {
    navigation.navigate('RecipeEditor', { recipeId: recipe.id, isNotesOnly: true });
  }

  if (recipe.notes === '') {
    return (
      <ListGroup>
        <ListRow icon="pencil-outline" title="Add a note or photo" onPress={openEditor} />
      </ListGroup>
    );
  }

  return (
    <>
      <SectionHeading
        title="Your notes"
        action={{ label: 'Edit notes or photo', icon: 'pencil-outline', onPress: openEditor }}
      />
      <Card>
        <Text selectable>{recipe.notes}</Text>
      </Card>
    </>
  );
}
