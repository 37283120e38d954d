import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type Action } from '@/components/buttons/Button';
import { Column } from '@/components/layout/Column';
import type { IconName } from '@/components/media/Icon';
import { PlateIllustration } from '@/components/media/PlateIllustration';
import { Text } from '@/components/text/Text';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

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
