import { addPantryItems, getCommonPantryItems, getPantryItemKey } from '@platesift/domain/recipes';
import type { FoodReference } from '@platesift/domain/records';
import { range, upperFirst } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Chip } from '@/components/chips/Chip';
import { ChipGroup } from '@/components/chips/ChipGroup';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { SectionHeading } from '@/components/text/SectionHeading';
import { useErrorSnackbar } from '@/features/errors/useErrorSnackbar';
import { useSession } from '@/features/session/sessionContext';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import {
  addDraftItems,
  SUBMITTED_PANTRY_ITEMS,
  toggleDraftItem,
} from '@/stores/pantry/pantryDraft';
import { useTheme } from '@/theme/ThemeProvider';
import { GUTTER, spacing } from '@/theme/tokens';

/** Gives one row on the smallest phones and two on the others. */
const WINDOW_HEIGHT_PER_ROW = 330;

/** Toggles for the previous and the common items. They keep their positions between presses. */
export function QuickAddChips({ items }: { items: FoodReference[] }): ReactNode {
  const session = useSession();
  const { colors } = useTheme();
  const showError = useErrorSnackbar();
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const [previousItems] = useState(() => session.values.getValue(SUBMITTED_PANTRY_ITEMS));
  if (isKeyboardOpen) return null;

  const options = addPantryItems(previousItems, getCommonPantryItems());
  const selectedKeys = new Set(items.map(getPantryItemKey));
  const rowCount = Math.max(1, Math.floor(height / fontScale / WINDOW_HEIGHT_PER_ROW));
  const chips = options.map((option, index) => {
    const isSelected = selectedKeys.has(getPantryItemKey(option));
    const unselectedIcon = index < previousItems.length ? 'history' : 'plus';
    return (
      <Chip
        key={getPantryItemKey(option)}
        label={upperFirst(option.name)}
        icon={isSelected ? 'check' : unselectedIcon}
        isSelected={isSelected}
        onPress={() => toggleDraftItem(session, option).catch(showError)}
      />
    );
  });

  function addPreviousItems(): void {
    addDraftItems(session, previousItems).catch(showError);
  }

  return (
    <Column style={[styles.container, { borderColor: colors.border }]}>
      <SectionHeading
        title="Tap to add"
        action={
          previousItems.length > 0
            ? { label: 'All from last time', icon: 'history', onPress: addPreviousItems }
            : undefined
        }
      />
      <ChipGroup isScrollable>
        <Column gap="none">
          {range(rowCount).map((rowIndex) => (
            <Row key={rowIndex} gap="sm">
              {chips.filter((_, index) => index % rowCount === rowIndex)}
            </Row>
          ))}
        </Column>
      </ChipGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The negative margins cancel the footer's padding, so that the border lies on its top edge.
  container: {
    marginTop: -spacing.md,
    marginHorizontal: -GUTTER,
    paddingHorizontal: GUTTER,
    paddingBottom: spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
