import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing, typography, type TextVariant } from '@/theme/tokens';
import { Text } from './Text';
import { splitIntoSegments, type Highlight } from './textSegments';

/** A narrow no-break space. Nested text ignores padding on iOS and Android. */
const SPAN_PADDING = '\u202F';

interface HighlightedTextProps {
  text: string;
  highlights: readonly Highlight[];
  variant?: TextVariant;
}

export function HighlightedText({
  text,
  highlights,
  variant = 'body',
}: HighlightedTextProps): ReactNode {
  return (
    <Text variant={variant} style={{ lineHeight: typography[variant].lineHeight + spacing.xs }}>
      {splitIntoSegments(text, highlights).map((segment) =>
        segment.highlight ? (
          <HighlightedSpan key={segment.start} text={segment.text} highlight={segment.highlight} />
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

function HighlightedSpan({ text, highlight }: { text: string; highlight: Highlight }): ReactNode {
  const { colors, tints } = useTheme();
  const { tone, onPress } = highlight;

  return (
    <NativeText
      role={onPress ? 'link' : undefined}
      onPress={onPress}
      style={[styles.span, { color: colors[tone], backgroundColor: tints[tone] }]}
    >
      {SPAN_PADDING + text + SPAN_PADDING}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  span: { fontWeight: typography.bodyStrong.fontWeight, borderRadius: spacing.xs },
});
