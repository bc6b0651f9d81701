import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import Share from 'react-native-share';

import type { FileService, ReadableFile, StorageDirectory } from '@/services/files';

const PARTIAL_FILE_SUFFIX = '.partial';

/** The cache directory into which expo-document-picker copies a picked file. */
const PICKER_DIRECTORY = 'DocumentPicker';

let hasOpenedPicker = false;

function getDirectory(name: StorageDirectory): Directory {
  // On Android, react-native-share can share only files in the internal cache.
  const directory = new Directory(name === 'exports' ? Paths.cache : Paths.document, name);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

function getFile(directory: StorageDirectory, fileName: string): File {
  return new File(getDirectory(directory), fileName);
}

function toReadableFile(file: File, name: string): ReadableFile {
  return {
    name,
    size: file.size,
    async readBytes(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}

export const fileService: FileService = {
  async listFileNames(directory) {
    const fileNames = getDirectory(directory)
      .list()
      .map((entry) => entry.name);
    return fileNames.filter((fileName) => !fileName.endsWith(PARTIAL_FILE_SUFFIX));
  },

  async openFile(directory, fileName) {
    const file = getFile(directory, fileName);
    return file.exists ? toReadableFile(file, fileName) : null;
  },

  async createFile(directory, fileName) {
    // `deleteTemporaryFiles` removes a partial file that a terminated process leaves behind.
    const partialFile = getFile('exports', randomUUID() + PARTIAL_FILE_SUFFIX);
    partialFile.create();
    const handle = partialFile.open(FileMode.WriteOnly);
    return {
      write: async (chunk) => handle.writeBytes(chunk),
      async close() {
        handle.close();
        await partialFile.move(getFile(directory, fileName), { overwrite: true });
      },
      async abort() {
        handle.close();
        partialFile.delete();
      },
    };
  },

  copyFromUri: (sourceUri, directory, fileName) =>
    new File(sourceUri).copy(getFile(directory, fileName), { overwrite: true }),

  async deleteFile(directory, fileName) {
    const file = getFile(directory, fileName);
    if (file.exists) file.delete();
  },

  async deleteTemporaryFiles(cutoff) {
    for (const entry of getDirectory('exports').list()) {
      if (entry instanceof File && (entry.lastModified ?? 0) < cutoff.getTime()) entry.delete();
    }
    // On iOS a copy keeps the original's modification time, so its age does not show it is unused.
    const pickerDirectory = new Directory(Paths.cache, PICKER_DIRECTORY);
    if (!hasOpenedPicker && pickerDirectory.exists) pickerDirectory.delete();
  },

  async getFileUri(directory, fileName) {
    const file = getFile(directory, fileName);
    return file.exists ? file.uri : null;
  },

  async pickFile() {
    hasOpenedPicker = true;
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? toReadableFile(new File(asset.uri), asset.name) : null;
  },

  async shareFiles(fileNames, mimeType) {
    const urls = fileNames.map((fileName) => getFile('exports', fileName).uri);
    // On Android, `urls` lists only the apps that accept several files, even for one file.
    const content = urls.length === 1 ? { url: urls[0] } : { urls };
    const { success } = await Share.open({ ...content, type: mimeType, failOnCancel: false });
    return success ? 'shared' : 'cancelled';
  },
};
