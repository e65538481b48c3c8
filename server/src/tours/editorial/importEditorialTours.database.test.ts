import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTemporaryStorage } from '@forcella/test/database/temporaryStorage';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { openDatabase } from '../../database/database';
import { migrateDatabase } from '../../database/migrateDatabase';
import { createDatabaseTourRepository } from '../catalog/databaseTourRepository';
import { deleteTours } from '../catalog/writeTours';
import { importEditorialTours } from './importEditorialTours';

const GPX = `<gpx><trk><trkseg>
  <trkpt lat="46.5" lon="11.5"><ele>1000</ele></trkpt>
  <trkpt lat="46.51" lon="11.5"><ele>1400</ele></trkpt>
</trkseg></trk></gpx>`;
const RECORD = {
  id: 'north',
  name: 'North face',
  description: { de: 'Steil.' },
  activity: 'skiTouring',
  difficulty: 'hard',
  gpx: 'tour.gpx',
};

const storage = await createTemporaryStorage();
const database = openDatabase(storage.databaseUrl);
const { findTour, searchTours } = createDatabaseTourRepository(database);
const writeDataFile = (name, content) => writeFile(join(storage.dataDirectory, name), content);
await migrateDatabase(database);
await writeDataFile('tour.gpx', GPX);
await writeDataFile('flat.gpx', GPX.replaceAll(/<ele>.*?<\/ele>/g, ''));
await writeDataFile('point.gpx', GPX.replace(/<trkpt.*/, ''));
await writeDataFile('text.gpx', 'plain text');

beforeEach(() => deleteTours(database, 'editorial'));
afterAll(() => database.end().then(storage.removeStorage));

/** A line is raw text, or the differences from `RECORD`. */
async function importLines(lines, shouldPrune = false, encoding = 'utf8') {
  const formatLine = (line) =>
    typeof line === 'string' ? line : JSON.stringify({ ...RECORD, ...line });
  await writeDataFile('tours.jsonl', Buffer.from(lines.map(formatLine).join('\n'), encoding));
  return importEditorialTours({
    ...storage,
    filePath: join(storage.dataDirectory, 'tours.jsonl'),
    shouldPrune,
  });
}

const listIds = async () =>
  (await searchTours({ filters: {}, language: 'en' })).tours.map(({ id }) => id);

describe('importEditorialTours', () => {
  it('imports a tour with its rating and statistics', async () => {
    await importLines([{ rating: { average: 4.5, count: 12 } }]);
    expect(await findTour('north', 'de')).toMatchObject({
      ratingAvg: 4.5,
      ratingCount: 12,
      distanceM: 1112,
      ascentM: 400,
    });
  });

  it('fills a missing language from another', async () => {
    await importLines([{}]);
    expect(await findTour('north', 'it')).toMatchObject({
      name: 'North face',
      description: 'Steil.',
    });
  });

  it('replaces a tour by id and keeps the others', async () => {
    await importLines([{}, { id: 'south' }]);
    await importLines([{ name: 'Renamed' }]);
    expect([await listIds(), (await findTour('north', 'en')).name]).toEqual([
      ['north', 'south'],
      'Renamed',
    ]);
  });

  it.each([
    [{ activity: 'flying' }, 'activity'],
    [{ rating: { average: 6, count: 1 } }, 'rating.average'],
    [{ name: 'a\u0000b' }, 'control character'],
    [{ description: {} }, 'description'],
    [{ ratings: 4 }, 'ratings'],
    [{ gpx: 'missing.gpx' }, 'missing.gpx'],
    [{ gpx: 'text.gpx' }, 'root element gpx'],
    [{ gpx: 'point.gpx' }, 'two or more points'],
    [{ gpx: 'flat.gpx' }, 'elevations'],
    ['{"id": "north", ', 'JSON'],
  ])('names the rejected record %j and imports the rest', async (line, reason) => {
    expect(await importLines([{ id: 'valid' }, line])).toEqual({
      importedCount: 1,
      rejections: [expect.stringMatching(`^line 2 \\(north\\): .*${reason}`)],
    });
  });

  it('reads null and empty optional fields as unset', async () => {
    await importLines([{ rating: null, startName: '', name: { de: 'Nordwand', it: '' } }]);
    expect(await findTour('north', 'it')).toMatchObject({ name: 'Nordwand', ratingCount: 0 });
  });

  it('reads a Windows path', async () => {
    expect((await importLines([{ gpx: '.\\tour.gpx' }])).importedCount).toBe(1);
  });

  it('rejects a Latin-1 record rather than misdecode its name', async () => {
    expect((await importLines([{ name: 'Hütte' }], false, 'latin1')).rejections).toEqual([
      'line 1 (north): text must be saved as UTF-8',
    ]);
  });

  it('refuses a UTF-16 file', async () => {
    await expect(importLines([{}], false, 'utf16le')).rejects.toThrow('saved as UTF-8');
  });

  it('refuses a JSON array', async () => {
    await expect(importLines(['[', {}, ']'])).rejects.toThrow('one JSON object per line');
  });

  it('rejects a repeated id', async () => {
    expect((await importLines([{}, {}])).rejections).toEqual([
      'line 2 (north): id is already used on line 1',
    ]);
  });

  it('prunes the tours that the file lacks', async () => {
    await importLines([{}, { id: 'south' }]);
    await importLines([{}], true);
    expect(await listIds()).toEqual(['north']);
  });

  it('prunes nothing when a record is rejected', async () => {
    await importLines([{}, { id: 'south' }]);
    await importLines([{}, 'corrupt'], true);
    expect(await listIds()).toEqual(['north', 'south']);
  });

  it('refuses an empty file', async () => {
    await expect(importLines([], true)).rejects.toThrow('holds no record');
  });
});
