import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoPicker } from '../photoPicker';
import { preparePhoto } from './preparePhoto';

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launchPicker({
      mediaTypes: 'images',
      shouldDownloadFromNetwork: true,
    });
    return assets?.[0] ? preparePhoto(assets[0].uri) : null;
  },
};
