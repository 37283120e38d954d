import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/text/Text';
import { IsOnSurfaceContext, useFillColor } from '@/theme/fillColor';
import { useTheme } from '@/theme/ThemeProvider';
import { CONTROL_HEIGHT, radii, spacing, typography } from '@/theme/tokens';
import { FieldError } from './FieldError';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';

const BORDER_WIDTH = 2;

export interface TextFieldProps extends Omit<ThemedTextInputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  /** Shown below the field while there is no `error`. */
  hint?: string;
  isLarge?: boolean;
  /** Shown inside the frame, after the text. */
  trailing?: ReactNode;
  /** Shown inside the frame, below the text. */
  footer?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  isLarge = false,
  trailing,
  footer,
  multiline,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = useFillColor();
  const isOnSurface = use(IsOnSurfaceContext);
  const [isFocused, setIsFocused] = useState(false);

  const validBorderColor = isFocused ? colors.primary : backgroundColor;
  const borderColor = error ? colors.danger : validBorderColor;
  const { fontSize, lineHeight } = isLarge ? typography.lead : typography.body;

  return (
    <Column gap="sm">
      {!isLabelHidden && (
        <Text variant="labelStrong" color="mutedText">
          {label}
        </Text>
      )}
      <View style={[styles.frame, { backgroundColor, borderColor }]}>
        <IsOnSurfaceContext value={!isOnSurface}>
          <Row gap="none">
            <ThemedTextInput
              aria-label={label}
              accessibilityHint={error ?? hint}
              multiline={multiline}
              onFocus={(event) => {
                setIsFocused(true);
                onFocus?.(event);
              }}
              onBlur={(event) => {
                setIsFocused(false);
                onBlur?.(event);
              }}
              style={[styles.input, { fontSize }, multiline && [styles.multiline, { lineHeight }]]}
              {...inputProps}
            />
            {trailing}
          </Row>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </IsOnSurfaceContext>
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="mutedText">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: BORDER_WIDTH, borderRadius: radii.control, borderCurve: 'continuous' },
  input: {
    minHeight: CONTROL_HEIGHT - 2 * BORDER_WIDTH,
    paddingHorizontal: spacing.lg - BORDER_WIDTH,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg - BORDER_WIDTH,
    paddingBottom: spacing.md,
  },
});
