import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '~/services/FileStorage';

/** The cache directories of expo-camera, the pickers, the image manipulator and iOS uploads. */
const TEMPORARY_DIRECTORY_NAMES = [
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'uploads',
];

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const fileStorage: FileStorage = {
  async importFile(temporaryUri, path) {
    const destination = new File(Paths.document, path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(temporaryUri).move(destination, { overwrite: true });
    return destination.size;
  },

  hasFile: async (path) => new File(Paths.document, path).exists,

  getUri: (path) => new File(Paths.document, path).uri,

  async listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  deleteFile: async (path) => deleteIfExists(new File(Paths.document, path)),

  deleteDirectory: async (path) => deleteIfExists(new Directory(Paths.document, path)),

  async deleteTemporaryFiles() {
    TEMPORARY_DIRECTORY_NAMES.forEach((name) => deleteIfExists(new Directory(Paths.cache, name)));
  },
};
