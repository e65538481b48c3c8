import { createGpxRoute, createGpxText, createGpxWaypoint } from '@forcella/test/builders/gpx';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { GpxError } from './gpxError';
import { MAX_GPX_SIZE_BYTES } from './gpxModel';
import { importGpx } from './importGpx';

const POINT = '<trkpt lat="1" lon="2"/>';
const VALID_TEXT = createGpxText({ routes: [createGpxRoute()], waypoints: [createGpxWaypoint()] });

const wrapPoints = (xml) => `<gpx><trk><trkseg>${xml}</trkseg></trk></gpx>`;

function runImport(content) {
  const task = importGpx(Buffer.from(content), 'tour.gpx');
  let sliceCount = 0;
  try {
    while (!task.next().done) sliceCount++;
    return { sliceCount };
  } catch (error) {
    return { sliceCount, error };
  }
}

it.each([
  ['plain text', 'Shopping list', 'notGpx'],
  ['an empty file', '', 'empty'],
  ['KML', '<?xml version="1.0"?><kml/>', 'notGpx'],
  ['mismatched tags', '<gpx><trk></rte></gpx>', 'malformed'],
  ['an unescaped <', '<gpx><name>a < b</name></gpx>', 'malformed'],
  ['two documents in one file', VALID_TEXT + VALID_TEXT, 'malformed'],
  ['undeclared Latin-1', Buffer.from('<gpx><name>Grün</name></gpx>', 'latin1'), 'invalidEncoding'],
  ['a missing lon', wrapPoints('<trkpt lat="1"/>'), 'invalidCoordinate'],
  ['an empty lat', wrapPoints('<trkpt lat="" lon="2"/>'), 'invalidCoordinate'],
  [
    'ele 1,234',
    wrapPoints('<trkpt lat="1.5" lon="2"><ele>1,234</ele></trkpt>'),
    'ambiguousElevation',
  ],
  ['a single point', wrapPoints(POINT), 'empty'],
  ['100,001 points', wrapPoints(POINT.repeat(100_001)), 'tooManyPoints'],
])('refuses %s', (_, content, expectedCode) => {
  expect(runImport(content).error.code).toBe(expectedCode);
});

it('accepts exactly 100,000 points', () => {
  expect(runImport(wrapPoints(POINT.repeat(100_000))).error).toBeUndefined();
});

it('names the coordinate that is out of range', () => {
  const { error } = runImport(wrapPoints('<trkpt lat="91" lon="2"/>'));
  expect(error.message).toBe('lat and lon must be decimal degrees, received lat="91" lon="2"');
});

it.each([
  ['a file over 20 MB', Buffer.alloc(MAX_GPX_SIZE_BYTES + 1), 'tooLarge'],
  ['deep nesting', `<gpx>${'<a>'.repeat(1e6)}`, 'tooDeep'],
  ['entity expansion', '<!DOCTYPE gpx [<!ENTITY a "&b;&b;">]><gpx/>', 'entityDeclaration'],
  ['a large file of another format', `<html>${'<p/>'.repeat(1e6)}</html>`, 'notGpx'],
])('refuses %s in the first slice', (_, content, code) => {
  expect(runImport(content)).toMatchObject({ sliceCount: 0, error: { code } });
});

it('refuses a tag of megabytes without reading to its end', () => {
  const { error, sliceCount } = runImport(`<gpx><wpt lat="${'1'.repeat(5e6)}"/></gpx>`);
  expect(error.code).toBe('malformed');
  expect(sliceCount).toBeLessThan(10);
});

it('reports a file that is cut at any offset as truncated', () => {
  for (let length = VALID_TEXT.indexOf('<wpt'); length < VALID_TEXT.length - 1; length++) {
    expect(runImport(VALID_TEXT.slice(0, length)).error.code).toBe('truncated');
  }
});

it('throws nothing but a GpxError for a file with random insertions', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('<', '>', '/', '"', '&', '&#0;', '&#x110000;', ']]>', '<![CDATA[', '<!--'),
    fc.constantFrom(' lat="1"', ' __proto__="a"', '<name/>', '<constructor/>', ' a=">"', '\u00a0'),
  );
  const insertions = fc.array(fc.tuple(fc.nat(400), fragment), { minLength: 1, maxLength: 3 });
  const property = fc.property(insertions, (edits) => {
    const text = edits.reduce(
      (result, [offset, inserted]) => result.slice(0, offset) + inserted + result.slice(offset),
      VALID_TEXT,
    );
    expect(runImport(text).error ?? new GpxError('empty')).toBeInstanceOf(GpxError);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
