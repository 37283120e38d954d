import { FREE_PATTERN_WINDOW_DAYS, FREE_SAVED_RECIPE_LIMIT } from '@platesift/domain/tiers';
import type { PaywallReason } from './PaywallProvider';

const QUOTA_TITLE = 'No free analyses left';
const FREE_FEATURES = 'Logging, barcodes, typed labels and export are always free.';

export const TEXT_BY_REASON: Record<PaywallReason, { title: string; description: string }> = {
  ai_calls: { title: QUOTA_TITLE, description: FREE_FEATURES },
  label_photo: {
    title: QUOTA_TITLE,
    description: 'A label photo uses one analysis. Barcodes and typed labels are always free.',
  },
  entry_analysis: {
    title: QUOTA_TITLE,
    description: 'Your entry is saved without analysis. Logging is always free.',
  },
  saved_recipes: {
    title: 'Your recipe book is full',
    description: `The free plan saves ${FREE_SAVED_RECIPE_LIMIT} recipes. Unsave or delete some to make room, or get Premium.`,
  },
  pattern_window: {
    title: 'Look further back',
    description: `The free plan finds patterns in the last ${FREE_PATTERN_WINDOW_DAYS} days.`,
  },
  pattern_summary: {
    title: 'Get an AI summary',
    description: 'A short write-up of your patterns is part of Premium.',
  },
  upgrade: { title: 'Lift the limits', description: FREE_FEATURES },
};
