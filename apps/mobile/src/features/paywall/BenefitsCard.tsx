import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { BrandMark } from '@/components/media/BrandMark';
import { IconText } from '@/components/text/IconText';
import { Text } from '@/components/text/Text';
import { spacing } from '@/theme/tokens';

const BENEFITS = [
  { icon: 'infinity', title: 'Unlimited meal and photo analyses' },
  { icon: 'heart-outline', title: 'Unlimited saved recipes' },
  { icon: 'chart-bar', title: 'Patterns over 90 days' },
  { icon: 'creation', title: 'AI summaries of your patterns' },
] as const;

export function BenefitsCard(): ReactNode {
  return (
    <Card tone="primary" style={styles.card}>
      <Row>
        <BrandMark size={48} icon="crown" />
        <Text variant="title" color="primary">
          Platesift Premium
        </Text>
      </Row>
      <Column gap="sm">
        {BENEFITS.map((benefit) => (
          <IconText key={benefit.icon} color="primary" {...benefit} />
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: spacing.xs },
});
