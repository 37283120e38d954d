import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { lightTheme } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { ListRow } from './ListRow';
import type { RowFields } from './RowContent';

interface SwitchRowProps extends Pick<RowFields, 'title' | 'subtitle' | 'icon' | 'tone'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control. The native switch only displays its state. */
export function SwitchRow({ isOn, onChange, ...fields }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();

  return (
    <ListRow
      {...fields}
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            trackColor={{ true: colors.primary, false: colors.mutedText }}
            ios_backgroundColor={colors.mutedText}
            thumbColor={lightTheme.colors.background}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
