import type { ReactNode } from 'react';
import { SwitchIndicator } from '@/components/forms/SwitchIndicator';
import { ListRow } from './ListRow';
import type { RowFields } from './RowContent';

interface SwitchRowProps extends Pick<RowFields, 'title' | 'subtitle' | 'icon' | 'tone'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...fields }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...fields}
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
    />
  );
}
