import { useState } from 'react';
import { TextInput } from 'react-native';
import type { DateTimeFieldProps } from '@/services/dateTimeField';

/** The open picker is a text input that takes an ISO 8601 time. It ignores `maximumMs`. */
export function FakeDateTimeField({ onChange, renderTrigger }: DateTimeFieldProps) {
  const [isOpen, setIsOpen] = useState(false);

  function confirmTime(isoTime: string) {
    setIsOpen(false);
    onChange(Date.parse(isoTime));
  }

  return (
    <>
      {renderTrigger(() => setIsOpen(true))}
      {isOpen && <TextInput testID="date-time-picker" onChangeText={confirmTime} />}
    </>
  );
}
