import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { use, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SnackbarInsets } from '@/components/feedback/Snackbar';
import { useSnackbarInsets } from '@/components/feedback/SnackbarProvider';
import { TopBar, type TopBarProps } from '@/components/navigation/TopBar';
import { useTheme } from '@/theme/ThemeProvider';
import { GUTTER, spacing, TAB_BUTTON_OVERLAP } from '@/theme/tokens';

/** Space kept visible below the caret, enough for a field's padding and error line. */
const CARET_CLEARANCE = 56;

interface ScreenProps extends TopBarProps {
  /** `fixed` does not scroll. `bleed` also has no gutter, for lists, pagers and maps. */
  layout?: 'scroll' | 'fixed' | 'bleed';
  /** Actions pinned to the bottom edge, or to the keyboard while it is open. */
  footer?: ReactNode;
  /** Fills the screen behind the header and content, ignoring safe areas. */
  backdrop?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children?: ReactNode;
}

export function Screen({
  layout = 'scroll',
  footer,
  backdrop,
  refreshControl,
  scrollRef,
  children,
  ...topBarProps
}: ScreenProps): ReactNode {
  const backgroundColor = useTheme().colors.background;
  const insets = useSafeAreaInsets();
  const tabBarLayout = use(TabBarLayoutContext);
  const isInNavigator = use(NavigationContext) !== undefined;
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);

  const footerHeight = footer ? measuredFooterHeight : 0;
  const bottomPadding = tabBarLayout ? TAB_BUTTON_OVERLAP : Math.max(insets.bottom, spacing.xs);
  // The keyboard covers this much of the window before it reaches the footer or the content.
  const bottomInset = bottomPadding + (tabBarLayout?.height ?? 0);
  const contentStyle = [
    styles.content,
    { paddingBottom: spacing.md + (footer ? 0 : bottomPadding) },
  ];

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {isInNavigator && (
        <FocusedScreenEffects bottomInset={bottomInset} footerHeight={footerHeight} />
      )}
      {backdrop ? <View style={StyleSheet.absoluteFill}>{backdrop}</View> : null}
      <TopBar {...topBarProps} />
      {layout === 'scroll' ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + CARET_CLEARANCE}
          extraKeyboardSpace={-bottomInset}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={contentStyle}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={footerHeight}
          style={styles.fixedBody}
        >
          <View style={[styles.fixedBody, layout === 'fixed' && contentStyle]}>{children}</View>
        </KeyboardAvoidingView>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[{ paddingBottom: bottomPadding }, !backdrop && { backgroundColor }]}
        >
          <View
            style={styles.footer}
            onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** Navigators keep several screens mounted. Only the focused one sets the window-wide state. */
function FocusedScreenEffects(snackbarInsets: SnackbarInsets): ReactNode {
  const { isDark } = useTheme();
  const isFocused = useIsFocused();
  useSnackbarInsets(snackbarInsets, isFocused);

  return isFocused && <StatusBar style={isDark ? 'light' : 'dark'} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fixedBody: { flex: 1, pointerEvents: 'box-none' },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: GUTTER, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingVertical: spacing.md },
});
