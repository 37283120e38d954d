import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/tokens';
import { Button, type Action } from '../buttons/Button';
import { Column } from '../layout/Column';
import type { IconName } from '../media/Icon';
import { PlateIllustration } from '../media/PlateIllustration';
import { Text } from '../text/Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  return (
    <Column gap="xl" align="center" justify="center" style={styles.container}>
      <PlateIllustration icon={icon} tone={tone} />
      <Column gap="sm" style={styles.text}>
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="mutedText" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {(action || secondaryAction) && (
        <Column gap="xs" style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button {...secondaryAction} variant="text" />}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  text: { width: '100%', maxWidth: 340 },
  actions: { minWidth: 200, maxWidth: '100%' },
});
