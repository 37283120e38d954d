import type { ReactNode } from 'react';
import { Illustration, type IllustrationName } from '@/components/illustrations/Illustration';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { RowContent } from '@/components/lists/RowContent';
import { SectionHeading } from '@/components/text/SectionHeading';
import { Text } from '@/components/text/Text';
import { type GuideId, GUIDES } from '@/features/guides/guides';
import { useAppNavigation } from '@/navigation/routes';

interface GuidePreviewCardProps {
  guideId: GuideId;
  subtitle: string;
  examples: readonly { illustration: IllustrationName; label: string }[];
}

export function GuidePreviewCard({
  guideId,
  subtitle,
  examples,
}: GuidePreviewCardProps): ReactNode {
  const navigation = useAppNavigation();

  return (
    <>
      <SectionHeading title="Good to know" />
      <Card onPress={() => navigation.navigate('Guide', { guideId })}>
        <RowContent title={GUIDES[guideId].title} subtitle={subtitle} hasChevron />
        <Row gap="none" align="flex-start">
          {examples.map(({ illustration, label }) => (
            <Column key={label} gap="xs" align="center" isFlexible>
              <Illustration name={illustration} />
              <Text variant="caption" color="mutedText" align="center">
                {label}
              </Text>
            </Column>
          ))}
        </Row>
      </Card>
    </>
  );
}
