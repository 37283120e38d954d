import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/buttons/IconButton';
import { Row } from '@/components/layout/Row';
import { Icon } from '@/components/media/Icon';
import { useFillColor } from '@/theme/fillColor';
import { radii, spacing } from '@/theme/tokens';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';

interface SearchFieldProps extends Omit<ThemedTextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
}

export function SearchField({
  value,
  onChangeText,
  placeholder,
  ...inputProps
}: SearchFieldProps): ReactNode {
  const backgroundColor = useFillColor();

  return (
    <Row gap="none" style={[styles.frame, { backgroundColor }]}>
      <Icon name="magnify" size={22} color="mutedText" />
      <ThemedTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          accessibilityLabel="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: spacing.lg, paddingRight: spacing.xs, borderRadius: radii.full },
  input: { minHeight: 48, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
