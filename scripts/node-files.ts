import { randomUUID } from 'node:crypto';
import {
  closeSync,
  copyFileSync,
  existsSync,
  mkdirSync,
  openSync,
  readdirSync,
  readSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileService, ReadableFile, StorageDirectory } from '@/services/files';

export function openNodeFile(filePath: string): ReadableFile {
  const { size } = statSync(filePath);
  return {
    name: basename(filePath),
    size,
    async readBytes(offset, length) {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
      const descriptor = openSync(filePath, 'r');
      readSync(descriptor, bytes, 0, bytes.length, offset);
      closeSync(descriptor);
      return bytes;
    },
  };
}

/** A `FileService` on a real directory, for tests and benchmarks. It has no picker or share sheet. */
export function createNodeFileService(rootDirectory: string): FileService {
  function getPath(directory: StorageDirectory, fileName = ''): string {
    mkdirSync(join(rootDirectory, directory), { recursive: true });
    return join(rootDirectory, directory, fileName);
  }

  return {
    listFileNames: async (directory) => readdirSync(getPath(directory)),
    copyFromUri: async (sourceUri, directory, fileName) =>
      copyFileSync(fileURLToPath(sourceUri), getPath(directory, fileName)),
    deleteFile: async (directory, fileName) =>
      rmSync(getPath(directory, fileName), { force: true }),
    pickFile: async () => null,
    shareFiles: async () => 'shared',

    async deleteTemporaryFiles(cutoff) {
      for (const fileName of readdirSync(getPath('exports'))) {
        const filePath = getPath('exports', fileName);
        if (statSync(filePath).mtimeMs < cutoff.getTime()) rmSync(filePath);
      }
    },

    async openFile(directory, fileName) {
      const filePath = getPath(directory, fileName);
      return existsSync(filePath) ? openNodeFile(filePath) : null;
    },

    async getFileUri(directory, fileName) {
      const filePath = getPath(directory, fileName);
      return existsSync(filePath) ? pathToFileURL(filePath).href : null;
    },

    async createFile(directory, fileName) {
      const partialPath = join(rootDirectory, randomUUID());
      const descriptor = openSync(partialPath, 'w');
      return {
        write: async (chunk) => writeFileSync(descriptor, chunk),
        async close() {
          closeSync(descriptor);
          renameSync(partialPath, getPath(directory, fileName));
        },
        async abort() {
          closeSync(descriptor);
          rmSync(partialPath);
        },
      };
    },
  };
}
