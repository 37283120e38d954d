import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/theme/ThemeProvider';
import { radii } from '@/theme/tokens';

/** The index is the severity minus 1. */
export const SEVERITY_LABELS = ['Very mild', 'Mild', 'Moderate', 'Severe', 'Very severe'];

export function SeverityMeter({ severity }: { severity: number }): ReactNode {
  const { accent } = useTheme().colors;

  return (
    <Row gap="sm">
      <Row gap="xs">
        {SEVERITY_LABELS.map((label, index) => (
          <View
            key={label}
            style={[
              styles.dot,
              { borderColor: accent },
              index < severity && { backgroundColor: accent },
            ]}
          />
        ))}
      </Row>
      <Text variant="detail" color="mutedText">
        {SEVERITY_LABELS[severity - 1]}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderWidth: 1.5, borderRadius: radii.full },
});
