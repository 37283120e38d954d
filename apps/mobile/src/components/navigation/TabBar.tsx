import { TabBarLayoutCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { Icon, type IconName } from '@/components/media/Icon';
import { Text } from '@/components/text/Text';
import { ThemeProvider, useTheme } from '@/theme/ThemeProvider';
import { radii, spacing, TAB_BUTTON_OVERLAP } from '@/theme/tokens';

const ICON_SIZE = 24;
const RAISED_BUTTON_SIZE = 52;

interface TabBarProps extends BottomTabBarProps {
  /** Icons by route name. */
  icons: Record<string, IconName>;
  raisedRouteName: string;
  /** The bar uses the dark theme while this route is selected. */
  darkRouteName?: string;
}

export function TabBar(props: TabBarProps): ReactNode {
  const { state, darkRouteName } = props;
  const isDark = useTheme().isDark || state.routes[state.index]?.name === darkRouteName;

  return (
    <ThemeProvider appearance={isDark ? 'dark' : 'light'}>
      <TabList {...props} />
    </ThemeProvider>
  );
}

function TabList({
  state,
  descriptors,
  navigation,
  insets,
  icons,
  raisedRouteName,
}: TabBarProps): ReactNode {
  const { colors } = useTheme();
  const reportLayout = use(TabBarLayoutCallbackContext);

  function selectTab(route: Route<string>, isSelected: boolean): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      <View
        style={[styles.background, { backgroundColor: colors.surface }]}
        onLayout={(event) => reportLayout?.(event.nativeEvent.layout)}
      />
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          label={descriptors[route.key]?.options.title ?? route.name}
          icon={icons[route.name]}
          isRaised={route.name === raisedRouteName}
          isSelected={index === state.index}
          onPress={() => selectTab(route, index === state.index)}
        />
      ))}
    </View>
  );
}

interface TabProps {
  label: string;
  icon: IconName | undefined;
  isRaised: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ label, icon, isRaised, isSelected, onPress }: TabProps): ReactNode {
  const { colors } = useTheme();
  const color = isSelected ? 'primary' : 'mutedText';

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, !isRaised && styles.regularTab]}
    >
      <View
        style={isRaised ? [styles.raisedButton, { backgroundColor: colors.primary }] : styles.icon}
      >
        {icon && (
          <Icon name={icon} size={isRaised ? 30 : ICON_SIZE} color={isRaised ? 'onTone' : color} />
        )}
      </View>
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The bar's bounds include the raised button, because Android hit-tests within a parent's bounds.
  bar: { flexDirection: 'row', marginTop: -TAB_BUTTON_OVERLAP, pointerEvents: 'box-none' },
  background: { position: 'absolute', top: TAB_BUTTON_OVERLAP, right: 0, bottom: 0, left: 0 },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xs },
  regularTab: {
    marginTop: TAB_BUTTON_OVERLAP,
    paddingTop: RAISED_BUTTON_SIZE - TAB_BUTTON_OVERLAP - ICON_SIZE,
  },
  icon: { height: ICON_SIZE },
  raisedButton: {
    width: RAISED_BUTTON_SIZE,
    height: RAISED_BUTTON_SIZE,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
