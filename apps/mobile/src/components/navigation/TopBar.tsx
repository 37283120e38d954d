import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/buttons/IconButton';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/text/Text';
import { GUTTER, MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

export interface TopBarProps {
  title?: string;
  /** Shows the back button in place of `leftAction`. */
  onBack?: () => void;
  leftAction?: ReactNode;
  rightAction?: ReactNode;
  /** Replaces `title` and fills the width between the buttons. */
  headerContent?: ReactNode;
}

export function TopBar({
  title,
  onBack,
  leftAction,
  rightAction,
  headerContent,
}: TopBarProps): ReactNode {
  const paddingTop = Math.max(useSafeAreaInsets().top, spacing.sm) + spacing.sm;
  const [rightSlotWidth, setRightSlotWidth] = useState(MIN_TOUCH_SIZE);

  const leftButton = onBack ? (
    <IconButton icon="chevron-left" accessibilityLabel="Back" onPress={onBack} />
  ) : (
    leftAction
  );

  if (!title && !headerContent && !leftButton && !rightAction) {
    return <View style={{ paddingTop }} />;
  }

  if (headerContent) {
    return (
      <Row style={[styles.bar, { paddingTop }]}>
        {leftButton}
        <View style={styles.customContent}>{headerContent}</View>
        {rightAction}
      </Row>
    );
  }

  return (
    <Row gap="sm" style={[styles.bar, { paddingTop }]}>
      <View style={styles.slot}>{leftButton}</View>
      <Row gap="none" isFlexible>
        {/* Offsets a second right button, so that the title stays centered for as long as it fits. */}
        <View style={[styles.spacer, { width: rightSlotWidth - MIN_TOUCH_SIZE }]} />
        {title ? (
          <Text
            variant="title"
            role="heading"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {title}
          </Text>
        ) : null}
      </Row>
      <Row
        gap="sm"
        style={styles.slot}
        onLayout={(event) => setRightSlotWidth(event.nativeEvent.layout.width)}
      >
        {rightAction}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: GUTTER, paddingBottom: spacing.sm },
  slot: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  spacer: { flexShrink: 1 },
  title: { flexGrow: 1, flexShrink: 0, maxWidth: '100%' },
  customContent: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
