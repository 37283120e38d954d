import type { ReactNode } from 'react';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Icon, type IconName } from '@/components/media/Icon';
import type { ColorName } from '@/theme/colors';
import { Text } from './Text';

interface IconTextProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  description?: string;
}

export function IconText({
  icon,
  color = 'mutedText',
  title,
  description,
}: IconTextProps): ReactNode {
  return (
    <Row align="flex-start" accessible>
      <Icon name={icon} color={color} />
      <Column gap="none" isFlexible>
        <Text variant={description ? 'bodyStrong' : 'body'}>{title}</Text>
        {description ? (
          <Text variant="detail" color="mutedText">
            {description}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}
