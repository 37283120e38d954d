import { type ReactNode, useState } from 'react';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { Column } from '@/components/layout/Column';
import { ZoomableImage } from '@/components/media/ZoomableImage';
import { usePhotoSource } from '@/features/session/usePhotoSource';

/** Wide enough to leave room for the text on the same screen. */
const PHOTO_ASPECT_RATIO = 16 / 9;
/** The scanner's frame is centered at about this ratio of the preview's height. */
const FRAME_CENTER_RATIO = 0.42;

export function LabelPhotos({ photoKeys }: { photoKeys: string[] }): ReactNode {
  const [selectedIndex, setSelectedIndex] = useState(0);
  const photoKey = photoKeys[selectedIndex];
  if (photoKey === undefined) return null;

  return (
    <Column gap="sm">
      <LabelPhoto key={photoKey} photoKey={photoKey} />
      {photoKeys.length > 1 && (
        <SegmentedControl
          accessibilityLabel="Photos of the label"
          options={photoKeys.map((_, index) => ({ value: index, label: `Photo ${index + 1}` }))}
          value={selectedIndex}
          onChange={setSelectedIndex}
        />
      )}
    </Column>
  );
}

function LabelPhoto({ photoKey }: { photoKey: string }): ReactNode {
  return (
    <ZoomableImage
      source={usePhotoSource(photoKey)}
      accessibilityLabel="Your photo of the label"
      aspectRatio={PHOTO_ASPECT_RATIO}
      focusRatio={FRAME_CENTER_RATIO}
    />
  );
}
