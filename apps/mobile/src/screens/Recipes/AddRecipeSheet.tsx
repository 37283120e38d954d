import type { ReactNode } from 'react';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { useAppNavigation } from '@/navigation/routes';

interface AddRecipeSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function AddRecipeSheet({ isOpen, onClose }: AddRecipeSheetProps): ReactNode {
  const navigation = useAppNavigation();

  function openScreen(routeName: 'RecipePaste' | 'RecipeEditor'): void {
    onClose();
    navigation.navigate(routeName);
  }

  return (
    <Sheet title="Add a recipe" isOpen={isOpen} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="content-paste"
          title="Paste a recipe"
          subtitle="Text from a website, note or message"
          onPress={() => openScreen('RecipePaste')}
        />
        <ListRow
          icon="pencil-outline"
          title="Write a recipe"
          subtitle="Start from a blank page"
          onPress={() => openScreen('RecipeEditor')}
        />
      </ListGroup>
    </Sheet>
  );
}
