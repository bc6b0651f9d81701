/** The system may clear `exports` at any time. The other directories are permanent. */
export type StorageDirectory = 'photos' | 'snapshots' | 'imports' | 'exports';

export interface ReadableFile {
  name: string;
  /** In bytes. */
  size: number;
  /** Reads up to `length` bytes from `offset`. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

/** Writes one file. The file appears under its name only after `close` resolves. */
export interface FileWriter {
  write(chunk: Uint8Array): Promise<void>;
  close(): Promise<void>;
  /** Discards everything written. */
  abort(): Promise<void>;
}

export interface FileService {
  listFileNames(directory: StorageDirectory): Promise<string[]>;
  /** Resolves to null if the file does not exist. */
  openFile(directory: StorageDirectory, fileName: string): Promise<ReadableFile | null>;
  createFile(directory: StorageDirectory, fileName: string): Promise<FileWriter>;
  /** Copies a local URI, as an image library returns it on this platform, into `directory`. */
  copyFromUri(sourceUri: string, directory: StorageDirectory, fileName: string): Promise<void>;
  deleteFile(directory: StorageDirectory, fileName: string): Promise<void>;
  /** Deletes exports older than `cutoff`, and copies of files picked in an earlier launch. */
  deleteTemporaryFiles(cutoff: Date): Promise<void>;
  /** Resolves to a URI that an image view can load, or null if the file does not exist. */
  getFileUri(directory: StorageDirectory, fileName: string): Promise<string | null>;
  /** Opens the system's document picker. Resolves to null if the keeper cancels. */
  pickFile(): Promise<ReadableFile | null>;
  /**
   * Offers files from `exports` in one share sheet, or as one download each in a browser.
   * Android also reports `cancelled` when the receiving app takes the files and sets no result.
   */
  shareFiles(fileNames: readonly string[], mimeType: string): Promise<'shared' | 'cancelled'>;
}
