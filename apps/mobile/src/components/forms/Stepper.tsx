import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/buttons/IconButton';
import { ChipFrame } from '@/components/chips/ChipFrame';
import { Text } from '@/components/text/Text';
import { playHaptic } from '@/hooks/haptics';
import { useFillColor } from '@/theme/fillColor';

interface StepperProps {
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  /** The displayed value, such as "2 servings". */
  valueLabel: string;
  /** The quantity named in the buttons' labels, such as "servings". */
  name: string;
}

export function Stepper({ value, min, max, onChange, valueLabel, name }: StepperProps): ReactNode {
  const backgroundColor = useFillColor();

  function changeValue(step: number): void {
    playHaptic('selection');
    onChange(value + step);
  }

  return (
    <ChipFrame backgroundColor={backgroundColor}>
      <IconButton
        icon="minus"
        variant="plain"
        tone="primary"
        accessibilityLabel={`Decrease ${name}`}
        isDisabled={value <= min}
        onPress={() => changeValue(-1)}
      />
      <Text variant="label" aria-live="polite" style={styles.value}>
        {valueLabel}
      </Text>
      <IconButton
        icon="plus"
        variant="plain"
        tone="primary"
        accessibilityLabel={`Increase ${name}`}
        isDisabled={value >= max}
        onPress={() => changeValue(1)}
      />
    </ChipFrame>
  );
}

const styles = StyleSheet.create({
  value: { fontVariant: ['tabular-nums'] },
});
