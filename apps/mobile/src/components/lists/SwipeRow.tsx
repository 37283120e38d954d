import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Action } from '@/components/buttons/Button';
import { Touchable } from '@/components/buttons/Touchable';
import { CardActionsContext } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { Icon } from '@/components/media/Icon';
import { Text } from '@/components/text/Text';
import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, spacing } from '@/theme/tokens';

/** Longer than any drag, so that a closed row leaves rightward swipes to the pager or navigator. */
const UNREACHABLE_DRAG_OFFSET = 10_000;

const EDIT_ACTION = {
  name: 'edit',
  label: 'Edit',
  icon: 'pencil-outline',
  tone: 'warning',
} as const;
const DELETE_ACTION = {
  name: 'delete',
  label: 'Delete',
  icon: 'trash-can-outline',
  tone: 'danger',
} as const;

interface SwipeRowProps {
  /** Closes the row when a list recycles it for another item. */
  itemId: string;
  onEdit?: () => void;
  onDelete: () => void;
  /** A pressable card, which offers the same actions to screen readers. */
  children: ReactNode;
}

export function SwipeRow({ itemId, onEdit, onDelete, children }: SwipeRowProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const isOpen = openItemId === itemId;

  useEffect(() => {
    swipeableRef.current?.reset();
  }, [itemId]);

  const actions = [
    ...(onEdit ? [{ ...EDIT_ACTION, onPress: onEdit }] : []),
    { ...DELETE_ACTION, onPress: onDelete },
  ];
  const cardActions = {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.onPress(),
  };

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      dragOffsetFromLeftEdge={isOpen ? undefined : UNREACHABLE_DRAG_OFFSET}
      onSwipeableWillOpen={() => setOpenItemId(itemId)}
      onSwipeableWillClose={() => setOpenItemId(null)}
      containerStyle={styles.container}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Row gap="sm" align="stretch" aria-hidden={!isOpen} style={styles.actions}>
          {actions.map((action) => (
            <SwipeButton
              key={action.name}
              {...action}
              onPress={() => {
                swipeable.close();
                action.onPress();
              }}
            />
          ))}
        </Row>
      )}
    >
      <CardActionsContext value={cardActions}>{children}</CardActionsContext>
    </Swipeable>
  );
}

function SwipeButton({ label, icon, tone, onPress }: Required<Action> & { tone: Tone }): ReactNode {
  const { tints } = useTheme();

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: tints[tone] }]}
    >
      <Icon name={icon} color={tone} />
      <Text variant="captionStrong" color={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.card },
  actions: { paddingLeft: spacing.sm },
  button: {
    minWidth: 72,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
  },
});
