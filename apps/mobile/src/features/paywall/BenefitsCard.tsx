import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { BrandMark } from '@/components/media/BrandMark';
import { IconText } from '@/components/text/IconText';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

const BENEFITS = [
  { icon: 'infinity', title: 'Unlimited analyses' },
  { icon: 'heart-outline', title: 'Unlimited saved recipes' },
  { icon: 'chart-bar', title: 'Patterns over 90 days' },
  { icon: 'creation', title: 'AI pattern summaries' },
] as const;

export function BenefitsCard(): ReactNode {
  const { colors } = useTheme();

  return (
    <Card padding="none" gap="none" style={styles.card}>
      <Row justify="space-between" style={[styles.header, { backgroundColor: colors.primary }]}>
        <Text variant="title" color="onTone">
          Platesift Premium
        </Text>
        <BrandMark size={48} icon="crown" />
      </Row>
      <Column gap="sm" style={styles.benefits}>
        {BENEFITS.map((benefit) => (
          <IconText key={benefit.icon} color="primary" {...benefit} />
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.xs },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  benefits: { padding: spacing.lg },
});
