import { type ReactNode, useState } from 'react';
import { Button } from '@/components/buttons/Button';
import { Sheet } from '@/components/overlays/Sheet';
import type { DateTimeFieldProps } from './dateTimeField';

interface DateTimeSheetFieldProps extends Omit<DateTimeFieldProps, 'mode' | 'maximumMs'> {
  renderPicker: (draftMs: number, setDraftMs: (timeMs: number) => void) => ReactNode;
}

/** The frame of a date-time field whose picker is an inline view and not a dialog. */
export function DateTimeSheetField({
  label,
  valueMs,
  onChange,
  renderTrigger,
  renderPicker,
}: DateTimeSheetFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [draftMs, setDraftMs] = useState(valueMs);

  function openPicker(): void {
    setDraftMs(valueMs);
    setIsOpen(true);
  }

  function confirmDraft(): void {
    setIsOpen(false);
    onChange(draftMs);
  }

  return (
    <>
      {renderTrigger(openPicker)}
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {renderPicker(draftMs, setDraftMs)}
        <Button label="Done" onPress={confirmDraft} />
      </Sheet>
    </>
  );
}
