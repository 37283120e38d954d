import type { ReactNode } from 'react';
import { SelectionMark, type SelectionRole } from '@/components/forms/SelectionMark';
import type { IconName } from '@/components/media/Icon';
import { ListRow } from './ListRow';
import type { RowFields } from './RowContent';

interface CheckRowProps extends Pick<RowFields, 'title' | 'subtitle' | 'value' | 'children'> {
  isChecked: boolean;
  onPress: () => void;
  role?: SelectionRole;
  uncheckedIcon?: IconName;
}

export function CheckRow({
  isChecked,
  role = 'checkbox',
  uncheckedIcon,
  ...rowProps
}: CheckRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role={role}
      isChecked={isChecked}
      leading={<SelectionMark isSelected={isChecked} unselectedIcon={uncheckedIcon} />}
    />
  );
}
