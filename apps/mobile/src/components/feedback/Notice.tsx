import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from '@/components/buttons/Button';
import { InlineButton } from '@/components/buttons/InlineButton';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Icon, type IconName } from '@/components/media/Icon';
import { Text } from '@/components/text/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  accent: 'lightbulb-on-outline',
  neutral: 'information-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  /** Announces `message` to screen readers when it appears. */
  isAlert?: boolean;
}

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
  isAlert = false,
}: NoticeProps): ReactNode {
  useAnnouncement(isAlert ? message : undefined);

  return (
    <Card tone={tone} padding="none">
      <Row align="flex-start" style={[styles.notice, action && styles.withAction]}>
        <Icon name={icon ?? DEFAULT_ICONS[tone]} color={tone} />
        <Column gap="none" isFlexible>
          <View accessible role={isAlert ? 'alert' : undefined}>
            {title ? (
              <Text variant="bodyStrong" color={tone}>
                {title}
              </Text>
            ) : null}
            <Text variant="detail" color={tone} style={styles.message}>
              {message}
            </Text>
          </View>
          {action && <InlineButton {...action} tone={tone} />}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  withAction: { paddingBottom: spacing.xs },
  // Centers the first 20-point line on the 24-point icon.
  message: { paddingVertical: 2 },
});
