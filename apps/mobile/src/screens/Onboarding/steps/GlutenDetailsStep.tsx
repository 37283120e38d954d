import type { ReactNode } from 'react';
import { Illustration, type IllustrationName } from '@/components/illustrations/Illustration';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { RowContent } from '@/components/lists/RowContent';
import { Text } from '@/components/text/Text';
import { GUIDES } from '@/features/guides/guides';
import { OATS_QUESTION, OatsField } from '@/features/profile/fields/OatsField';
import { useAppNavigation } from '@/navigation/routes';
import { StepLayout } from './StepLayout';

const HIDDEN_SOURCES: { illustration: IllustrationName; label: string }[] = [
  { illustration: 'soySauce', label: 'Soy sauce' },
  { illustration: 'soup', label: 'Stock' },
  { illustration: 'toaster', label: 'Toasters' },
  { illustration: 'fries', label: 'Fryers' },
];

export function GlutenDetailsStep(): ReactNode {
  const navigation = useAppNavigation();

  return (
    <StepLayout
      title={OATS_QUESTION}
      description="Ordinary oats are often milled alongside wheat. Gluten-free ones are kept apart."
      banner={{ names: ['oats', 'porridge', 'packet'], tone: 'warning' }}
    >
      <OatsField />
      <Card onPress={() => navigation.navigate('Guide', { guideId: 'hidden_gluten' })}>
        <RowContent
          title={GUIDES.hidden_gluten.title}
          subtitle="Ingredients and cross-contamination"
          hasChevron
        />
        <Row gap="none" align="flex-start">
          {HIDDEN_SOURCES.map(({ illustration, label }) => (
            <Column key={label} gap="xs" align="center" isFlexible>
              <Illustration name={illustration} />
              <Text variant="caption" color="mutedText" align="center">
                {label}
              </Text>
            </Column>
          ))}
        </Row>
      </Card>
    </StepLayout>
  );
}
