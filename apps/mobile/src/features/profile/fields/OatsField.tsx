import type { ReactNode } from 'react';
import { type CardOption, OptionCardsField } from './OptionCardsField';

export const OATS_QUESTION = 'Do you eat gluten-free oats?';

const OATS_OPTIONS: CardOption<boolean>[] = [
  {
    value: true,
    title: 'Yes, I eat them',
    subtitle: 'Flag only ordinary oats',
    icon: 'bowl-mix-outline',
    tone: 'primary',
  },
  {
    value: false,
    title: 'No, or I’m not sure',
    subtitle: 'Flag all oats',
    icon: 'flag-outline',
    tone: 'warning',
  },
];

export function OatsField(): ReactNode {
  return <OptionCardsField name="eatsGlutenFreeOats" options={OATS_OPTIONS} />;
}
