import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Icon, type IconName } from '@/components/media/Icon';
import { IconTile } from '@/components/media/IconTile';
import { Text } from '@/components/text/Text';
import type { ColorName, Tone } from '@/theme/colors';
import type { TextVariant } from '@/theme/tokens';

export interface RowFields {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Muted text at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  /** Truncates `title` after this many lines. */
  titleLineCount?: number;
  hasChevron?: boolean;
  /** Shown below `title` and `subtitle`. */
  children?: ReactNode;
}

interface RowContentProps extends RowFields {
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  tileSize?: number;
}

/** The layout shared by list rows, item cards and option cards. */
export function RowContent({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  titleLineCount,
  hasChevron,
  children,
  titleVariant = 'bodyStrong',
  titleColor,
  tileSize,
}: RowContentProps): ReactNode {
  return (
    <Row>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} size={tileSize} />)}
      <Column gap={children ? 'xs' : 'none'} isFlexible>
        <Text variant={titleVariant} color={titleColor} numberOfLines={titleLineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="mutedText">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Column>
      {value ? (
        <Text variant="detail" color="mutedText" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={20} color="mutedText" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '40%' },
});
