import { z } from 'zod';
import type { StoredValueDefinition } from '@/stores/valueStore';

const dailyReminderSchema = z.object({
  isEnabled: z.boolean(),
  hour: z.int().min(0).max(23),
  minute: z.int().min(0).max(59),
});

export const DAILY_REMINDER: StoredValueDefinition<z.infer<typeof dailyReminderSchema>> = {
  key: 'dailyReminder',
  schema: dailyReminderSchema,
  defaultValue: { isEnabled: false, hour: 20, minute: 0 },
};
