import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { SectionHeading } from '@/components/text/SectionHeading';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, spacing } from '@/theme/tokens';
import { STOOL_TYPES, StoolDrawing } from '../StoolDrawing';
import type { EntryFieldProps } from './useEntryForm';

/** A second press on the selected type clears it. */
export function StoolTypeField({ control }: EntryFieldProps): ReactNode {
  const { colors, tints } = useTheme();
  const { value, onChange } = useController({ control, name: 'stoolType' }).field;
  const selectedStyle = { borderColor: colors.accent, backgroundColor: tints.accent };

  return (
    <>
      <SectionHeading title="Stool type (optional)" />
      <Card padding="md" gap="sm">
        <Text variant="detail" color="mutedText" align="center">
          {value === null
            ? 'The Bristol scale, from hard to watery'
            : STOOL_TYPES[value - 1]?.description}
        </Text>
        <Row gap="none" justify="center" isWrapping role="radiogroup" aria-label="Stool type">
          {STOOL_TYPES.map(({ description }, index) => {
            const stoolType = index + 1;
            const isSelected = stoolType === value;
            return (
              <Touchable
                key={stoolType}
                role="radio"
                aria-checked={isSelected}
                aria-label={`Type ${stoolType}: ${description}`}
                onPress={() => onChange(isSelected ? null : stoolType)}
                style={[styles.option, isSelected && selectedStyle]}
              >
                <StoolDrawing stoolType={stoolType} />
                <Text variant="captionStrong" color={isSelected ? 'accent' : 'mutedText'}>
                  Type {stoolType}
                </Text>
              </Touchable>
            );
          })}
        </Row>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    width: '25%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.control,
  },
});
