import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import { typography } from '@/theme/tokens';

export interface ThemedTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** An input without a frame, which fills the row that contains it. */
export function ThemedTextInput({ style, ...inputProps }: ThemedTextInputProps): ReactNode {
  const { isDark, colors } = useTheme();

  return (
    <TextInput
      placeholderTextColor={colors.mutedText}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: iOS shifts the text of a single-line input that has one.
  input: { flex: 1, minWidth: 0, fontSize: typography.body.fontSize },
});
