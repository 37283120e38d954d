import { parseRecipeText, type RecipeContent } from '@platesift/domain/recipes';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/buttons/Button';
import { TextField } from '@/components/forms/TextField';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/text/Text';
import { useAppNavigation } from '@/navigation/routes';
import { useDiscardConfirmation } from '@/navigation/useDiscardConfirmation';
import { RecipeForm } from './RecipeForm';

const EXAMPLE_TEXT = `Tomato omelette
Serves 1

2 eggs
1 tomato, chopped

1. Beat the eggs.
2. Fry with the tomato for 3 minutes.`;

export function RecipePasteScreen(): ReactNode {
  const [content, setContent] = useState<RecipeContent>();
  return content ? <RecipeForm initialContent={content} /> : <PasteForm onParsed={setContent} />;
}

function PasteForm({ onParsed }: { onParsed: (content: RecipeContent) => void }): ReactNode {
  const navigation = useAppNavigation();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const hasText = text.trim() !== '';
  useDiscardConfirmation(hasText);

  function changeText(newText: string): void {
    setText(newText);
    setErrorMessage(undefined);
  }

  function parseText(): void {
    const result = parseRecipeText(text);
    if (result.success) onParsed(result.recipe);
    else setErrorMessage(result.message);
  }

  return (
    <Screen
      title="Paste a recipe"
      onBack={navigation.goBack}
      footer={<Button label="Check recipe" isDisabled={!hasText} onPress={parseText} />}
    >
      <Text color="mutedText">
        We’ll sort it into ingredients and steps and check it for gluten. You can change anything
        before saving.
      </Text>
      <TextField
        label="Recipe text"
        isLabelHidden
        placeholder={EXAMPLE_TEXT}
        multiline
        numberOfLines={14}
        autoCorrect={false}
        value={text}
        error={errorMessage}
        onChangeText={changeText}
      />
    </Screen>
  );
}
