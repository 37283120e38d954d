import type { ReactNode } from 'react';
import { Icon, type IconName } from '@/components/media/Icon';

export type SelectionRole = 'radio' | 'checkbox';

interface SelectionMarkProps {
  isSelected: boolean;
  selectedIcon?: IconName;
  unselectedIcon?: IconName;
}

export function SelectionMark({
  isSelected,
  selectedIcon = 'check-circle',
  unselectedIcon = 'circle-outline',
}: SelectionMarkProps): ReactNode {
  return isSelected ? (
    <Icon name={selectedIcon} color="primary" />
  ) : (
    <Icon name={unselectedIcon} color="mutedText" />
  );
}
