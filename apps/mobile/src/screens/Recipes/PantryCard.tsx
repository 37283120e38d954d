import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Icon } from '@/components/media/Icon';
import { Text } from '@/components/text/Text';
import { useAppNavigation } from '@/navigation/routes';
import { spacing } from '@/theme/tokens';

const TITLE = 'Cook with what you have';

export function PantryCard(): ReactNode {
  const navigation = useAppNavigation();

  return (
    <Card
      tone="primary"
      isSolid
      style={styles.card}
      accessibilityLabel={TITLE}
      onPress={() => navigation.navigate('Pantry')}
    >
      <Row gap="sm">
        <Icon name="fridge-outline" size={32} color="onTone" />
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

const styles = StyleSheet.create({
  // Fits the title on one line in a window 320 points wide.
  card: { paddingLeft: spacing.md, paddingRight: spacing.sm },
});
