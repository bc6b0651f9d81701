import { getDocumentAsync } from 'expo-document-picker';

import type { FileService, FileWriter, ReadableFile, StorageDirectory } from '@/services/files';

/** Browsers throttle downloads that start in quick succession. */
const DOWNLOAD_INTERVAL_MS = 150;

/** Object URLs by `directory/fileName`. An entry is revoked when its file changes. */
const objectUrls = new Map<string, string>();

function revokeObjectUrl(directory: StorageDirectory, fileName: string): void {
  const path = `${directory}/${fileName}`;
  const url = objectUrls.get(path);
  if (url) URL.revokeObjectURL(url);
  objectUrls.delete(path);
}

/** Returns a directory of the origin private file system. */
async function getDirectory(name: StorageDirectory): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(name, { create: true });
}

async function findFile(directory: StorageDirectory, fileName: string): Promise<File | null> {
  try {
    const directoryHandle = await getDirectory(directory);
    const fileHandle = await directoryHandle.getFileHandle(fileName);
    const file = await fileHandle.getFile();
    // A new file is empty until its writer closes.
    return file.size > 0 ? file : null;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') return null;
    throw error;
  }
}

function toReadableFile(file: File): ReadableFile {
  return {
    name: file.name,
    size: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

async function createFile(directory: StorageDirectory, fileName: string): Promise<FileWriter> {
  const directoryHandle = await getDirectory(directory);
  const fileHandle = await directoryHandle.getFileHandle(fileName, { create: true });
  const stream = await fileHandle.createWritable();
  return {
    write: (chunk) => stream.write(chunk as Uint8Array<ArrayBuffer>),
    async close() {
      await stream.close();
      revokeObjectUrl(directory, fileName);
    },
    async abort() {
      await stream.abort();
      if (!(await findFile(directory, fileName))) await directoryHandle.removeEntry(fileName);
    },
  };
}

async function getFileUri(directory: StorageDirectory, fileName: string): Promise<string | null> {
  const file = await findFile(directory, fileName);
  if (!file) return null;
  const path = `${directory}/${fileName}`;
  const url = objectUrls.get(path) ?? URL.createObjectURL(file);
  objectUrls.set(path, url);
  return url;
}

async function downloadFile(fileName: string): Promise<void> {
  const url = await getFileUri('exports', fileName);
  if (!url) throw new Error(`File exports/${fileName} does not exist.`);
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
  await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
}

export const fileService: FileService = {
  createFile,
  getFileUri,

  async listFileNames(directory) {
    const directoryHandle = await getDirectory(directory);
    const fileNames: string[] = [];
    for await (const fileName of directoryHandle.keys()) {
      // Chromium lists the swap file of an open writer.
      if (!fileName.endsWith('.crswap') && (await findFile(directory, fileName)))
        fileNames.push(fileName);
    }
    return fileNames;
  },

  async openFile(directory, fileName) {
    const file = await findFile(directory, fileName);
    return file && toReadableFile(file);
  },

  async copyFromUri(sourceUri, directory, fileName) {
    const response = await fetch(sourceUri);
    const bytes = new Uint8Array(await response.arrayBuffer());
    const writer = await createFile(directory, fileName);
    await writer.write(bytes);
    await writer.close();
  },

  async deleteFile(directory, fileName) {
    const directoryHandle = await getDirectory(directory);
    if (await findFile(directory, fileName)) await directoryHandle.removeEntry(fileName);
    revokeObjectUrl(directory, fileName);
  },

  async deleteTemporaryFiles(cutoff) {
    for (const fileName of await fileService.listFileNames('exports')) {
      const file = await findFile('exports', fileName);
      if (file && file.lastModified < cutoff.getTime())
        await fileService.deleteFile('exports', fileName);
    }
  },

  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    return file ? toReadableFile(file) : null;
  },

  async shareFiles(fileNames) {
    for (const fileName of fileNames) await downloadFile(fileName);
    return 'shared';
  },
};
