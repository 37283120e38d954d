import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radii } from '@/theme/tokens';
import { SEVERITY_LABELS } from '../SeverityMeter';

interface SeverityPickerProps {
  symptom: string;
  severity: number | null;
  onChange: (severity: number) => void;
}

export function SeverityPicker({ symptom, severity, onChange }: SeverityPickerProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Card gap="sm">
      <Row gap="xs" justify="space-between" isWrapping>
        <Text variant="bodyStrong">{symptom}</Text>
        {severity === null ? (
          <Text variant="caption" color="mutedText">
            1 very mild · 5 very severe
          </Text>
        ) : (
          <Text variant="labelStrong" color="accent">
            {SEVERITY_LABELS[severity - 1]}
          </Text>
        )}
      </Row>
      <Row gap="sm" role="radiogroup" aria-label={`Severity of ${symptom}`}>
        {SEVERITY_LABELS.map((label, index) => {
          const level = index + 1;
          const isSelected = level === severity;
          return (
            <Touchable
              key={level}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${symptom}: ${level}, ${label}`}
              onPress={() => onChange(level)}
              style={[
                styles.level,
                { backgroundColor: isSelected ? colors.accent : colors.background },
              ]}
            >
              <Text variant="bodyStrong" color={isSelected ? 'onTone' : 'text'}>
                {level}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  level: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
