import { MAX_PHOTO_SIDE_PIXELS } from '@platesift/domain/contracts/media';
import type { PhotoPicker } from '@/services/photoPicker';
import { parameters } from '../currentParameters';
import { drawLabelPhoto } from './camera/packetPhotos';
import { createJpegUri } from './jpeg';

/** The camera returns a drawn sample, and the library is the browser's file chooser. */
export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === 'library') {
      const file = await chooseImageFile();
      return file ? convertToJpeg(URL.createObjectURL(file)) : null;
    }
    if (parameters.photo === 'label') return drawLabelPhoto(parameters.label);
    return convertToJpeg(`/samples/${parameters.photo}.svg`);
  },
};

function chooseImageFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

async function convertToJpeg(imageUrl: string): Promise<string> {
  const image = Object.assign(new Image(), { src: imageUrl });
  await image.decode();
  const scale = Math.min(MAX_PHOTO_SIDE_PIXELS / Math.max(image.width, image.height), 1);
  const width = Math.round(image.width * scale);
  const height = Math.round(image.height * scale);
  return createJpegUri(width, height, (context) => context.drawImage(image, 0, 0, width, height));
}
