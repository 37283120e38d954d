import { moveSymptom } from '@platesift/domain/profile';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/buttons/IconButton';
import { Row } from '@/components/layout/Row';
import { ListGroup } from '@/components/lists/ListGroup';
import { Text } from '@/components/text/Text';
import { spacing } from '@/theme/tokens';

interface SymptomOrderListProps {
  symptoms: string[];
  onChange: (symptoms: string[]) => void;
}

export function SymptomOrderList({ symptoms, onChange }: SymptomOrderListProps): ReactNode {
  return (
    <ListGroup>
      {symptoms.map((symptom, index) => (
        <Row key={symptom} gap="none" style={styles.row}>
          <Text style={styles.name}>{symptom}</Text>
          <IconButton
            icon="arrow-up"
            variant="plain"
            accessibilityLabel={`Move ${symptom} up`}
            isDisabled={index === 0}
            onPress={() => onChange(moveSymptom(symptoms, symptom, index - 1))}
          />
          <IconButton
            icon="arrow-down"
            variant="plain"
            accessibilityLabel={`Move ${symptom} down`}
            isDisabled={index === symptoms.length - 1}
            onPress={() => onChange(moveSymptom(symptoms, symptom, index + 1))}
          />
        </Row>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.xs, paddingLeft: spacing.lg },
  name: { flex: 1 },
});
