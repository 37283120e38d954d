import type { ImageSource } from 'expo-image';
import { useStore } from 'zustand';
import { useSession } from './sessionContext';

/** Returns the local file when the device has one, and otherwise the server's copy. */
export function usePhotoSource(photoKey: string): ImageSource {
  const { photos, api } = useSession();
  // An upload moves the file, so the URI is read again whenever the pending photos change.
  const localUri = useStore(photos.state, () => photos.getLocalUri(photoKey));
  if (localUri !== null) return { uri: localUri };
  return { uri: `${api.apiUrl}/media/${photoKey}`, headers: api.authorizationHeaders };
}
