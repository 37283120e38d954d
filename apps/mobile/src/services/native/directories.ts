import { Directory, Paths } from 'expo-file-system';

export const EXPORT_DIRECTORY_NAME = 'exports';

/** The cache directories in which the exporter and Expo's modules leave copies of user data. */
const TEMPORARY_DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  'Camera',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

export function ensureDirectory(directory: Directory): Directory {
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

export function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

export function deleteTemporaryFiles(): void {
  for (const name of TEMPORARY_DIRECTORY_NAMES) deleteDirectory(new Directory(Paths.cache, name));
}
