import type { ReactNode } from 'react';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Icon } from '@/components/media/Icon';
import { Text } from '@/components/text/Text';
import { useAppNavigation } from '@/navigation/routes';

const TITLE = 'Cook with what you have';

export function PantryCard(): ReactNode {
  const navigation = useAppNavigation();

  return (
    <Card
      tone="primary"
      isSolid
      accessibilityLabel={TITLE}
      onPress={() => navigation.navigate('Pantry')}
    >
      <Row>
        <Icon name="fridge-outline" size={36} color="onTone" />
        <Column gap="none" isFlexible>
          <Text variant="bodyStrong" color="onTone">
            {TITLE}
          </Text>
          <Text variant="detail" color="onTone">
            Photograph your fridge or pantry
          </Text>
        </Column>
        <Icon name="chevron-right" size={20} color="onTone" />
      </Row>
    </Card>
  );
}
