import type { ReactNode } from 'react';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Icon } from '@/components/media/Icon';
import { Text } from '@/components/text/Text';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useAppNavigation } from '@/navigation/routes';

const TITLE = 'Cook with what you have';

export function PantryCard(): ReactNode {
  const navigation = useAppNavigation();
  const isShortWindow = useIsShortWindow();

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
            {isShortWindow ? 'Photograph your fridge' : 'Photograph your fridge or pantry'}
          </Text>
        </Column>
        {!isShortWindow && <Icon name="chevron-right" size={20} color="onTone" />}
      </Row>
    </Card>
  );
}
