import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Column } from '@/components/layout/Column';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { BrandMark } from '@/components/media/BrandMark';
import { Icon } from '@/components/media/Icon';
import { Disclaimer } from '@/components/text/Disclaimer';
import { SectionHeading } from '@/components/text/SectionHeading';
import { Text } from '@/components/text/Text';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import type { StackScreenProps } from '@/navigation/routes';
import { type Credit, DATA_CREDITS, SOFTWARE_CREDITS } from './credits';

export function AboutScreen({ navigation }: StackScreenProps<'About'>): ReactNode {
  const version = Constants.expoConfig?.version;

  return (
    <Screen title="About" onBack={navigation.goBack}>
      <Column gap="xs" align="center">
        <BrandMark size={96} />
        <Text variant="headline" role="heading">
          Platesift
        </Text>
        {version ? <Text color="mutedText">Version {version}</Text> : null}
      </Column>
      <SectionHeading title="Data" />
      <CreditList credits={DATA_CREDITS} />
      <SectionHeading title="Models and artwork" />
      <CreditList credits={SOFTWARE_CREDITS} />
      <Disclaimer>
        The gluten rules, FODMAP groups and recipes were written for Platesift by an AI model, from
        general knowledge. They have had no clinical review.
      </Disclaimer>
    </Screen>
  );
}

function CreditList({ credits }: { credits: Credit[] }): ReactNode {
  const [openLink] = useAsyncAction(openURL);

  return (
    <ListGroup>
      {credits.map(({ icon, title, text, url }) => (
        <ListRow
          key={title}
          role="link"
          icon={icon}
          tone="neutral"
          title={title}
          subtitle={text}
          hasChevron={false}
          trailing={<Icon name="open-in-new" size={18} color="mutedText" />}
          onPress={() => openLink(url)}
        />
      ))}
    </ListGroup>
  );
}
