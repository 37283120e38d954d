import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/buttons/IconButton';
import { Text } from '@/components/text/Text';
import { useRecords } from '@/features/session/useRecords';
import { useAppNavigation } from '@/navigation/routes';
import { selectShoppingLists } from '@/stores/recipes/selectors';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, spacing } from '@/theme/tokens';

export function ShoppingListIconButton(): ReactNode {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const uncheckedCount = selectShoppingLists(useRecords('shoppingItems')).uncheckedItems.length;

  return (
    <View>
      <IconButton
        icon="cart-outline"
        accessibilityLabel={
          uncheckedCount > 0 ? `Shopping list, ${uncheckedCount} to buy` : 'Shopping list'
        }
        onPress={() => navigation.navigate('ShoppingList')}
      />
      {uncheckedCount > 0 && (
        <View aria-hidden style={[styles.count, { backgroundColor: colors.primary }]}>
          <Text variant="captionStrong" color="onTone" align="center" maxFontSizeMultiplier={1.3}>
            {uncheckedCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.full,
    pointerEvents: 'none',
  },
});
