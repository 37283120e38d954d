import { SIGN_IN_CODE_LENGTH } from '@platesift/domain/contracts/account';
import { range } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '@/components/forms/FieldError';
import { ThemedTextInput } from '@/components/forms/ThemedTextInput';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/theme/ThemeProvider';
import { radii } from '@/theme/tokens';

interface CodeFieldProps {
  code: string;
  error: string | undefined;
  onChange: (code: string) => void;
}

/** One invisible input covers the digit boxes, so that autofill and paste work as usual. */
export function CodeField({ code, error, onChange }: CodeFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function getBorderColor(digitIndex: number): string {
    if (error) return colors.danger;
    return isFocused && digitIndex === code.length ? colors.primary : colors.surface;
  }

  function changeText(text: string): void {
    const newCode = extractCode(text, code);
    if (newCode !== code) onChange(newCode);
  }

  return (
    <Column gap="sm">
      <View>
        <Row gap="sm" aria-hidden>
          {range(SIGN_IN_CODE_LENGTH).map((digitIndex) => (
            <View
              key={digitIndex}
              style={[
                styles.box,
                { backgroundColor: colors.surface, borderColor: getBorderColor(digitIndex) },
              ]}
            >
              <Text variant="headline" maxFontSizeMultiplier={1.5}>
                {code[digitIndex]}
              </Text>
            </View>
          ))}
        </Row>
        <ThemedTextInput
          aria-label="Sign-in code"
          value={code}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </Column>
  );
}

/** A whole code that is pasted after `previousCode` replaces it. Other excess digits are dropped. */
function extractCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const addedDigits = digits.slice(previousCode.length);
  return (addedDigits.length >= SIGN_IN_CODE_LENGTH ? addedDigits : digits).slice(
    0,
    SIGN_IN_CODE_LENGTH,
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.control,
  },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
