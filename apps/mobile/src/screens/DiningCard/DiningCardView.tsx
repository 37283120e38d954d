import type { DiningCard, DiningCardLanguage } from '@platesift/domain/venues';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Icon } from '@/components/media/Icon';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

interface DiningCardViewProps {
  card: DiningCard;
  language: DiningCardLanguage;
  /** Each is shown below the paragraph of `card` with the same index. */
  englishParagraphs?: string[];
}

export function DiningCardView({
  card,
  language,
  englishParagraphs,
}: DiningCardViewProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Card padding="none" gap="none">
      <Row style={[styles.section, { backgroundColor: colors.primary }]}>
        <Icon name="silverware-fork-knife" color="onTone" />
        <Text variant="bodyStrong" color="onTone" role="heading" accessibilityLanguage={language}>
          {card.title}
        </Text>
      </Row>
      <Column gap="lg" style={styles.section}>
        {card.paragraphs.map((paragraph, index) => (
          <Column key={paragraph} gap="xs">
            <Text variant={index === 0 ? 'title' : 'lead'} accessibilityLanguage={language}>
              {paragraph}
            </Text>
            {englishParagraphs && (
              <Text variant="detail" color="mutedText">
                {englishParagraphs[index]}
              </Text>
            )}
          </Column>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { padding: spacing.lg },
});
