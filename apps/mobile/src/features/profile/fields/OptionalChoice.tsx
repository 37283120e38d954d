import type { ReactNode } from 'react';
import { Chip } from '@/components/chips/Chip';
import { ChipGroup } from '@/components/chips/ChipGroup';

interface OptionalChoiceProps<Value extends string> {
  options: Value[];
  labels: Record<Value, string>;
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** Radio chips. Pressing the selected chip clears the answer. */
export function OptionalChoice<Value extends string>({
  options,
  labels,
  value,
  onChange,
}: OptionalChoiceProps<Value>): ReactNode {
  return (
    <ChipGroup>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={labels[option]}
          isSelected={option === value}
          onPress={() => onChange(option === value ? null : option)}
        />
      ))}
    </ChipGroup>
  );
}
