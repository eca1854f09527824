import { type FileSystem, TEMPORARY_DIRECTORY } from '@saidso/core/ports/file-system';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { createFileSource, deleteIfExists } from './file-source';

/** The cache subdirectories in which Expo's pickers and printer write plaintext. */
const NATIVE_CACHE_DIRECTORIES = ['DocumentPicker', 'ImagePicker', 'Print'];

/** Temporary plaintext goes in the cache, which system backups exclude. */
function getRootDirectory(path: string): Directory {
  return path.startsWith(TEMPORARY_DIRECTORY) ? Paths.cache : Paths.document;
}

function getFile(path: string): File {
  return new File(getRootDirectory(path), path);
}

function getDirectory(path: string): Directory {
  return new Directory(getRootDirectory(path), path);
}

export const fileSystem: FileSystem = {
  openFile: async (path) => createFileSource(getFile(path)),

  async appendBytes(path, bytes) {
    const file = getFile(path);
    if (!file.exists) file.create({ intermediates: true });
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  },

  async listFiles(path) {
    const directory = getDirectory(path);
    const files = directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
    return files.map((file) => ({ path: `${path}/${file.name}`, sizeBytes: file.size }));
  },

  deleteFile: async (path) => deleteIfExists(getFile(path)),

  deleteDirectory: async (path) => deleteIfExists(getDirectory(path)),

  async deleteTemporaryFiles() {
    for (const name of [TEMPORARY_DIRECTORY, ...NATIVE_CACHE_DIRECTORIES]) {
      deleteIfExists(new Directory(Paths.cache, name));
    }
  },

  getFileUri: async (path) => getFile(path).uri,

  getFreeBytes: async () => Paths.availableDiskSpace,
};
