import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { collectBytes, createMemoryFile } from '../../services/files/memoryFile';
import { createArchiveWriter, readArchiveEntries } from './zipArchive';

const TIMESTAMP_MS = Date.UTC(2027, 5, 1);
const TEXT_BYTES = Uint8Array.from(Buffer.from('Forcella '.repeat(10)));

/** Archives of `a.txt` with `TEXT_BYTES`, by the options of Info-ZIP's `zip`. */
const INFO_ZIP_BASE64 = {
  '-0': 'UEsDBAoAAAAAAE8xKF668XdbWgAAAFoAAAAFAAAAYS50eHRGb3JjZWxsYSBGb3JjZWxsYSBGb3JjZWxsYSBGb3JjZWxsYSBGb3JjZWxsYSBGb3JjZWxsYSBGb3JjZWxsYSBGb3JjZWxsYSBGb3JjZWxsYSBGb3JjZWxsYSBQSwECHgMKAAAAAABPMSheuvF3W1oAAABaAAAABQAAAAAAAAAAAAAApIEAAAAAYS50eHRQSwUGAAAAAAEAAQAzAAAAfQAAAAAA',
  '--force-zip64':
    'UEsDBC0AAAAIAE8xKF668Xdb//////////8FADAAYS50eHRVVAkAA9V9QGvVfUBrdXgLAAEEAAAAAAQAAAAAAQAQAFoAAAAAAAAADgAAAAAAAABzyy9KTs3JSVRwozYDAFBLAQIeAy0AAAAIAE8xKF668XdbDgAAAP////8FACQAAAAAAAEAAACkgQAAAABhLnR4dFVUBQAD1X1Aa3V4CwABBAAAAAAEAAAAAAEACABaAAAAAAAAAFBLBgYsAAAAAAAAAB4DLQAAAAAAAAAAAAEAAAAAAAAAAQAAAAAAAABXAAAAAAAAAGEAAAAAAAAAUEsGBwAAAAC4AAAAAAAAAAEAAABQSwUGAAAAAAEAAQBXAAAA/////wAA',
  '--force-descriptors':
    'UEsDBBQACAAIAE8xKF4AAAAAAAAAAFoAAAAFAAAAYS50eHRzyy9KTs3JSVRwozYDAFBLBwi68XdbDgAAAFoAAABQSwECHgMUAAgACABPMSheuvF3Ww4AAABaAAAABQAAAAAAAAABAAAApIEAAAAAYS50eHRQSwUGAAAAAAEAAQAzAAAAQQAAAAAA',
  '--archive-comment':
    'UEsDBBQAAAAIAE8xKF668XdbDgAAAFoAAAAFAAAAYS50eHRzyy9KTs3JSVRwozYDAFBLAQIeAxQAAAAIAE8xKF668XdbDgAAAFoAAAAFAAAAAAAAAAEAAACkgQAAAABhLnR4dFBLBQYAAAAAAQABADMAAAAxAAAACQBBIGNvbW1lbnQ=',
  '--password a':
    'UEsDBBQACQAIAE8xKF668XdbGgAAAFoAAAAFAAAAYS50eHTPsC+bGNN8GGOKetwKqC53G47peWXBSJNVMVBLBwi68XdbGgAAAFoAAABQSwECHgMUAAkACABPMSheuvF3WxoAAABaAAAABQAAAAAAAAABAAAApIEAAAAAYS50eHRQSwUGAAAAAAEAAQAzAAAATQAAAAAA',
  '--compression-method bzip2':
    'UEsDBC4AAAAMAE8xKF668XdbOAAAAFoAAAAFAAAAYS50eHRCWmg2MUFZJlNZHWonKgAACZWAQAABACoEkAAgACClQAQwIymE4nk4mU6nU8nxdyRThQkB1qJyoFBLAQIeAy4AAAAMAE8xKF668XdbOAAAAFoAAAAFAAAAAAAAAAAAAACkgQAAAABhLnR4dFBLBQYAAAAAAQABADMAAABbAAAAAAA=',
};

const decodeArchive = (options) => Uint8Array.from(Buffer.from(INFO_ZIP_BASE64[options], 'base64'));

/** `bitCount` of the 8 bits of each byte are pseudorandom. */
function createContent(length, bitCount) {
  let state = 1;
  return new Uint8Array(length).map(() => (state = (state * 48271) % 0x7fffffff) % 2 ** bitCount);
}

function writeArchive(contentByPath) {
  return collectBytes(async (append) => {
    const writer = createArchiveWriter(append, TIMESTAMP_MS);
    for (const [path, content] of Object.entries(contentByPath)) {
      await writer.addEntry(path, createMemoryFile(content));
    }
    await writer.closeArchive();
  });
}

async function openFirstEntry(bytes) {
  return (await readArchiveEntries(createMemoryFile(bytes)).next()).value;
}

const readFirstEntry = async (bytes) => collectBytes((await openFirstEntry(bytes)).extractBytes);

describe('writing', () => {
  it('gives an archive that fflate reads', async () => {
    const photo = createContent(150_000, 8);
    const bytes = await writeArchive({
      'photo.jpg': photo,
      empty: new Uint8Array(0),
      'Hütte.gpx': TEXT_BYTES,
    });
    const entries = unzipSync(bytes);
    expect(Buffer.compare(entries['photo.jpg'], photo)).toBe(0);
    expect(entries).toMatchObject({ empty: new Uint8Array(0), 'Hütte.gpx': TEXT_BYTES });
  });

  it('marks an entry as a readable Unix file, whose UTF-8 name unzip keeps', async () => {
    const bytes = Buffer.from(await writeArchive({ 'Hütte.gpx': TEXT_BYTES }));
    const header = bytes.subarray(bytes.indexOf('PK\x01\x02'));
    expect({ os: header[5], mode: header.readUInt16LE(40) }).toEqual({ os: 3, mode: 0o100644 });
  });
});

describe('listing', () => {
  it.each(['/a', 'C:\\a', '../a', 'a\\..\\..\\b'])('refuses the path %s', async (path) => {
    const bytes = zipSync({ [path]: TEXT_BYTES });
    await expect(readFirstEntry(bytes)).rejects.toMatchObject({ code: 'notBackup' });
  });

  it.each([0, 3])('refuses a file of %i bytes', async (length) => {
    await expect(readFirstEntry(new Uint8Array(length))).rejects.toMatchObject({ code: 'notZip' });
  });
});

describe('extracting', () => {
  it.each(['-0', '--force-zip64', '--force-descriptors', '--archive-comment'])(
    'reads an archive of zip %s',
    async (options) => {
      expect(await readFirstEntry(decodeArchive(options))).toEqual(TEXT_BYTES);
    },
  );

  it.each([
    ['--password a', 'encrypted'],
    ['--compression-method bzip2', 'unknownCompression'],
  ])('refuses an archive of zip %s as %s', async (options, code) => {
    await expect(readFirstEntry(decodeArchive(options))).rejects.toMatchObject({ code });
  });

  it('refuses Deflate64 as unknownCompression', async () => {
    const bytes = Buffer.from(zipSync({ a: TEXT_BYTES }));
    for (const methodOffset of [8, bytes.indexOf('PK\x01\x02') + 10]) bytes[methodOffset] = 9;
    await expect(readFirstEntry(Uint8Array.from(bytes))).rejects.toMatchObject({
      code: 'unknownCompression',
    });
  });

  it('inflates content of any length and entropy', async () => {
    const bitCount = fc.integer({ min: 0, max: 8 });
    const property = fc.asyncProperty(fc.nat(200_000), bitCount, async (...parameters) => {
      const content = createContent(...parameters);
      expect(Buffer.compare(await readFirstEntry(zipSync({ a: content })), content)).toBe(0);
    });
    await fc.assert(property, { seed: 1, numRuns: 25, examples: [[0, 0]] });
  });

  it('writes nothing past the stated size of a deflated entry', async () => {
    const bytes = Buffer.from(zipSync({ a: new Uint8Array(1e6) }));
    for (const sizeOffset of [22, bytes.indexOf('PK\x01\x02') + 24]) {
      bytes.writeUInt32LE(100, sizeOffset);
    }
    const append = jest.fn(async () => {});
    const extraction = (await openFirstEntry(Uint8Array.from(bytes))).extractBytes(append);
    await expect(extraction).rejects.toMatchObject({ code: 'corrupt' });
    expect(append).not.toHaveBeenCalled();
  });

  it.each(['-0', '--force-zip64'])(
    'gives the right content or a BackupError when any byte of zip %s is changed',
    async (options) => {
      const archive = decodeArchive(options);
      for (const changedIndex of archive.keys()) {
        const bytes = archive.map((byte, index) => (index === changedIndex ? ~byte : byte));
        const result = await readFirstEntry(bytes).catch((error) => error.name);
        expect([TEXT_BYTES, 'BackupError']).toContainEqual(result);
      }
    },
  );
});
