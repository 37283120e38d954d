import { z } from 'zod';
import type { StoredValueDefinition } from '@/stores/valueStore';

const scanModeSchema = z.enum(['barcode', 'label']);
export type ScanMode = z.infer<typeof scanModeSchema>;

export const STORED_SCAN_MODE: StoredValueDefinition<ScanMode> = {
  key: 'scanMode',
  schema: scanModeSchema,
  defaultValue: 'barcode',
};
