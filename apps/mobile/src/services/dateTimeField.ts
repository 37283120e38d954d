import type { ReactNode } from 'react';

/** Edits a time with the system's picker, in the device's current time zone. */
export interface DateTimeFieldProps {
  /** The picker's title. */
  label: string;
  /** `date` keeps the time of day of `valueMs`, and `time` keeps its date. */
  mode: 'date' | 'time' | 'datetime';
  valueMs: number;
  /** Android limits only the date, so the caller must still validate the time. */
  maximumMs?: number;
  /** Called once, when the user confirms. */
  onChange: (timeMs: number) => void;
  /** Renders the control that opens the picker. */
  renderTrigger: (openPicker: () => void) => ReactNode;
}
