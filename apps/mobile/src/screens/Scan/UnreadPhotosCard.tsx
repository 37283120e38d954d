import { MAX_LABEL_PHOTO_COUNT } from '@platesift/domain/records';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { Touchable } from '@/components/buttons/Touchable';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { Icon } from '@/components/media/Icon';
import { Text } from '@/components/text/Text';
import { StoredPhoto } from '@/features/photos/StoredPhoto';
import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import type { LabelCapture } from './useLabelCapture';

/** The photos of one label before they are read, with a numbered slot for each further photo. */
export function UnreadPhotosCard({ capture }: { capture: LabelCapture }): ReactNode {
  const { colors } = useTheme();
  const { photoKeys } = capture;

  return (
    <Card padding="sm">
      <Row gap="sm" justify="space-between" isWrapping>
        <Row gap="sm">
          {photoKeys.map((photoKey, index) => (
            <Touchable
              key={photoKey}
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => capture.removePhoto(photoKey)}
            >
              <StoredPhoto photoKey={photoKey} size={MIN_TOUCH_SIZE} />
              <View style={[styles.removeMark, { backgroundColor: colors.text }]}>
                <Icon name="close" size={14} color="onTone" />
              </View>
            </Touchable>
          ))}
          {range(photoKeys.length, MAX_LABEL_PHOTO_COUNT).map((index) => (
            <View key={index} aria-hidden style={[styles.slot, { borderColor: colors.mutedText }]}>
              <Text variant="label" color="mutedText" maxFontSizeMultiplier={1.4}>
                {index + 1}
              </Text>
            </View>
          ))}
        </Row>
        <Button
          label="Read label"
          isCompact
          isDisabled={photoKeys.length === 0}
          onPress={capture.readPhotos}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  removeMark: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    padding: 2,
    borderRadius: radii.full,
  },
  slot: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.control,
  },
});
