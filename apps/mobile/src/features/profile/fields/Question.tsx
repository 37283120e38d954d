import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/layout/Column';
import { Text } from '@/components/text/Text';
import { spacing } from '@/theme/tokens';

interface QuestionProps {
  title: string;
  description?: string;
  children: ReactNode;
}

/** A follow-up question with its controls. */
export function Question({ title, description, children }: QuestionProps): ReactNode {
  return (
    <Column style={styles.question}>
      <Column gap="xs">
        <Text variant="bodyStrong" role="heading">
          {title}
        </Text>
        {description ? (
          <Text variant="detail" color="mutedText">
            {description}
          </Text>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  question: { paddingTop: spacing.sm },
});
