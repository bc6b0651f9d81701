import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

import { databaseService } from '@/adapters/database';
import { fileService } from '@/adapters/files';
import { createJob } from '@/domain/job';

import { REAL_SCHEDULERS } from '../support/clock';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

// The shared setup has already replaced expo-sqlite with an empty module.
jest.requireMock('expo-sqlite').openDatabaseAsync = jest.fn();

function writeFile(parent: Directory, path: string, content: string) {
  const file = new File(parent, path);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

function readArchive() {
  const [archive] = new Directory(Paths.document, 'damaged-databases').list();
  return Object.fromEntries(archive.list().map((file) => [file.name, file.textSync()]));
}

afterEach(() => {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

describe('fileService', () => {
  test('a file is not listed until its writer closes', async () => {
    const writer = await fileService.createFile('snapshots', 'snapshot.zip');
    await writer.write(new Uint8Array([1]));
    expect(await fileService.listFileNames('snapshots')).toEqual([]);
    await writer.close();
    expect(await fileService.listFileNames('snapshots')).toEqual(['snapshot.zip']);
  });

  test('reads a range that spans two written chunks', async () => {
    const writer = await fileService.createFile('photos', 'photo.jpg');
    await writer.write(new Uint8Array([1, 2]));
    await writer.write(new Uint8Array([3, 4]));
    await writer.close();
    const file = await fileService.openFile('photos', 'photo.jpg');
    expect([...(await file.readBytes(1, 2))]).toEqual([2, 3]);
  });

  test('an aborted writer leaves no partial file', async () => {
    const writer = await fileService.createFile('photos', 'photo.jpg');
    await writer.abort();
    expect(new Directory(Paths.cache, 'exports').list()).toEqual([]);
  });

  test('shares URLs in the cache, without failing on cancel', async () => {
    jest.mocked(Share.open).mockResolvedValue({ success: true });
    await fileService.shareFiles(['backup.zip'], 'application/zip');
    expect(Share.open).toHaveBeenCalledWith({
      url: `${Paths.cache.uri}exports/backup.zip`,
      type: 'application/zip',
      failOnCancel: false,
    });
  });

  test('deleting temporary files keeps a file picked in this launch', async () => {
    const copy = writeFile(Paths.cache, 'DocumentPicker/copy.zip', 'backup');
    jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri: copy.uri, name: 'a.zip' }] });
    await fileService.pickFile();
    await fileService.deleteTemporaryFiles(new Date());
    expect(copy.exists).toBe(true);
  });
});

describe('databaseService', () => {
  test('archiving moves the database with its -wal and -shm files', async () => {
    const contents = { 'flock.db': 'main', 'flock.db-wal': 'log', 'flock.db-shm': 'index' };
    for (const [name, content] of Object.entries(contents))
      writeFile(Paths.document, `SQLite/${name}`, content);
    await databaseService.archiveDatabase();
    expect(readArchive()).toEqual(contents);
    expect(new Directory(Paths.document, 'SQLite').list()).toEqual([]);
  });

  test('opening a zero-length database first archives its write-ahead log', async () => {
    writeFile(Paths.document, 'SQLite/flock.db', '');
    writeFile(Paths.document, 'SQLite/flock.db-wal', 'log');
    await databaseService.openConnection();
    expect(readArchive()).toMatchObject({ 'flock.db-wal': 'log' });
  });

  test('opening an intact database keeps its write-ahead log', async () => {
    writeFile(Paths.document, 'SQLite/flock.db', 'main');
    const log = writeFile(Paths.document, 'SQLite/flock.db-wal', 'log');
    await databaseService.openConnection();
    expect(log.exists).toBe(true);
  });
});

test('a job continues while timers are paused, as they are in the background', async () => {
  jest.useFakeTimers({ doNotFake: [...REAL_SCHEDULERS, 'requestIdleCallback'] });
  jest.spyOn(globalThis, 'requestIdleCallback').mockImplementationOnce(setImmediate);
  await expect(createJob().reportProgress(0)).resolves.toBeUndefined();
});
