import { randomBytes } from 'node:crypto';
import { phone, resetPhone } from '../../../jest/nativeModules';
import { phoneFileService as files } from './phoneFileService';

beforeEach(resetPhone);

/** Returns the URI under which the platform hands over a file. */
function provideFile(name, content) {
  const source = phone.isAndroid ? 'content://downloads/document/42' : `/documents/Inbox/${name}`;
  phone.files.set(source, Buffer.from(content));
  phone.contentMetadata = { name, size: content.length };
  return phone.isAndroid ? source : `file:///documents/Inbox/${encodeURIComponent(name)}`;
}

function waitForOpenedFile() {
  let stopWatching;
  return new Promise((resolve, reject) => {
    stopWatching = files.watchOpenedFiles(resolve, reject);
  }).finally(() => stopWatching());
}

describe('pickFiles', () => {
  it('returns no file when the user cancels', async () => {
    expect(await files.pickFiles()).toEqual([]);
  });

  it.each([0, 1, 98_304, 300_001])('reads a file of %i bytes', async (sizeBytes) => {
    const content = randomBytes(sizeBytes);
    phone.pickedUris = [provideFile('tour.gpx', content)];
    const [file] = await files.pickFiles();
    expect(file.sizeBytes).toBe(sizeBytes);
    expect(content.equals(await file.readBytes())).toBe(true);
  });

  async function pickFileWithNoSize() {
    phone.pickedUris = [provideFile('tour.gpx', '<gpx/>')];
    phone.contentMetadata.size = null;
    const [file] = await files.pickFiles();
    return file;
  }

  it('measures a copy when the provider gives no size', async () => {
    const file = await pickFileWithNoSize();
    expect(file.sizeBytes).toBe(6);
  });

  it('deletes the measured copy on release', async () => {
    const file = await pickFileWithNoSize();
    await file.releaseFile();
    expect([...phone.files.keys()].filter((path) => path.startsWith('/'))).toEqual([]);
  });
});

describe('watchOpenedFiles', () => {
  it('reports the file that launched the app', async () => {
    phone.initialUrl = provideFile('Höhenweg #2 100%.gpx', '<gpx/>');
    expect(await waitForOpenedFile()).toMatchObject({ name: 'Höhenweg #2 100%.gpx', sizeBytes: 6 });
  });

  it('reports a file that is opened while the app runs', async () => {
    const openedFile = waitForOpenedFile();
    phone.openUrl(provideFile('tour.gpx', '<gpx/>'));
    expect((await openedFile).name).toBe('tour.gpx');
  });

  it('reports a failure for a file that cannot be read', async () => {
    phone.initialUrl = 'file:///missing.gpx';
    await expect(waitForOpenedFile()).rejects.toThrow('No such file');
  });
});

describe('shareFiles', () => {
  const createFile = (name) => ({
    name,
    mimeType: 'application/gpx+xml',
    parts: ['<gpx>🏔', 'ü</gpx>'],
  });

  it('shares the parts as UTF-8 under a name with URL characters', async () => {
    await files.shareFiles([createFile('Tour #1 100% 🏔.gpx')]);
    const url = phone.shareOptions.url ?? phone.shareOptions.urls[0];
    const path = decodeURIComponent(new URL(url).pathname);
    expect(path).toBe('/cache/exports/Tour #1 100% 🏔.gpx');
    expect(phone.files.get(path).toString()).toBe('<gpx>🏔ü</gpx>');
  });

  it('deletes the previous export', async () => {
    await files.shareFiles([createFile('old.gpx')]);
    await files.shareFiles([createFile('first.gpx'), createFile('second.gpx')]);
    expect([...phone.files.keys()]).toEqual([
      '/cache/exports/first.gpx',
      '/cache/exports/second.gpx',
    ]);
  });
});

describe('archives', () => {
  const writeContent = async (append) => {
    for (const text of ['ab', 'cde']) await append(new Uint8Array(Buffer.from(text)));
  };

  it('reads a range of the picked file', async () => {
    phone.pickedUris = [provideFile('backup.zip', 'abcde')];
    const file = await files.pickArchive();
    expect([file.sizeBytes, Buffer.from(await file.readRange(1, 3)).toString()]).toEqual([
      5,
      'bcd',
    ]);
  });

  it('deletes the copy of the picked file on release', async () => {
    phone.pickedUris = [provideFile('backup.zip', 'abcde')];
    const file = await files.pickArchive();
    await file.readRange(1, 3);
    await file.releaseFile();
    expect([...phone.files.keys()].filter((path) => path.startsWith('/cache'))).toEqual([]);
  });

  it('deletes an unreleased copy when the next file is picked', async () => {
    for (const content of ['killed', 'next']) {
      phone.pickedUris = [provideFile('backup.zip', content)];
      await files.pickArchive();
    }
    const copies = [...phone.files].filter(([path]) => path.startsWith('/cache'));
    expect(copies.map(([, bytes]) => bytes.toString())).toEqual(['next']);
  });

  it('saves the chunks where the user chooses, and keeps no copy', async () => {
    phone.saveTarget = { uri: '/downloads/backup.zip' };
    expect(await files.saveArchive('backup.zip', writeContent)).toBe(true);
    expect([...phone.files]).toEqual([['/downloads/backup.zip', Buffer.from('abcde')]]);
  });

  it('reports that the user has cancelled saving', async () => {
    expect(await files.saveArchive('backup.zip', writeContent)).toBe(false);
  });

  it('rejects when the copy to the chosen location fails', async () => {
    phone.saveTarget = { uri: '/downloads/backup.zip', error: 'No data was copied' };
    await expect(files.saveArchive('backup.zip', writeContent)).rejects.toThrow('No data');
  });
});
