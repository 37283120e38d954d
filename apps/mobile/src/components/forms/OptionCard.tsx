import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { RowContent, type RowFields } from '@/components/lists/RowContent';
import { useFillColor } from '@/theme/fillColor';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, spacing } from '@/theme/tokens';
import { SelectionMark, type SelectionRole } from './SelectionMark';

const BORDER_WIDTH = 2;
const CHECKBOX_ICONS = {
  selectedIcon: 'checkbox-marked',
  unselectedIcon: 'checkbox-blank-outline',
} as const;

interface OptionCardProps extends Pick<
  RowFields,
  'title' | 'subtitle' | 'icon' | 'tone' | 'leading'
> {
  isSelected: boolean;
  onPress: () => void;
  role?: SelectionRole;
}

export function OptionCard({
  isSelected,
  onPress,
  role = 'radio',
  ...fields
}: OptionCardProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = useFillColor();
  const borderColor = isSelected ? colors.primary : backgroundColor;

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, { backgroundColor, borderColor }]}
    >
      <RowContent
        {...fields}
        trailing={
          <SelectionMark isSelected={isSelected} {...(role === 'checkbox' && CHECKBOX_ICONS)} />
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.card,
    borderCurve: 'continuous',
  },
});
