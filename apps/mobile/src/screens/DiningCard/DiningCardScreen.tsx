import { formatList } from '@platesift/domain/text';
import { createDiningCard, DINING_CARD_LANGUAGES, getLanguageName } from '@platesift/domain/venues';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/buttons/IconButton';
import { Chip } from '@/components/chips/Chip';
import { ChipGroup } from '@/components/chips/ChipGroup';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { Disclaimer } from '@/components/text/Disclaimer';
import { usePreference } from '@/features/session/usePreference';
import { useProfile } from '@/features/session/useRecords';
import type { StackScreenProps } from '@/navigation/routes';
import { DINING_CARD_LANGUAGE } from '@/stores/venues/preferences';
import { DiningCardView } from './DiningCardView';

export function DiningCardScreen({ navigation }: StackScreenProps<'DiningCard'>): ReactNode {
  const profile = useProfile();
  const [language, setLanguage] = usePreference(DINING_CARD_LANGUAGE);
  const card = createDiningCard(profile, language);
  const isTranslated = language !== 'en';

  function openProfile(): void {
    navigation.navigate('Profile');
  }

  if (card.paragraphs.length === 0) {
    return (
      <Screen title="Dining card" onBack={navigation.goBack}>
        <EmptyState
          icon="card-account-details-outline"
          title="Nothing to tell staff yet"
          message="Add what you avoid to your profile, and this card will say it in six languages."
          action={{ label: 'Open profile', onPress: openProfile }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title="Dining card"
      onBack={navigation.goBack}
      rightAction={
        <IconButton
          icon="pencil-outline"
          accessibilityLabel="Change in profile"
          onPress={openProfile}
        />
      }
    >
      <ChipGroup>
        {DINING_CARD_LANGUAGES.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={getLanguageName(option)}
            isSelected={option === language}
            onPress={() => setLanguage(option)}
          />
        ))}
      </ChipGroup>
      {card.untranslatedNames.length > 0 && (
        <Notice
          tone="warning"
          icon="translate"
          message={`Not translated: ${formatList(card.untranslatedNames)}. Check that staff understand.`}
        />
      )}
      <DiningCardView
        card={card}
        language={language}
        englishParagraphs={isTranslated ? createDiningCard(profile, 'en').paragraphs : undefined}
      />
      {isTranslated && (
        <Disclaimer>
          This is a machine translation. Ask staff to confirm what they have understood.
        </Disclaimer>
      )}
    </Screen>
  );
}
