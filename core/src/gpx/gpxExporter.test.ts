import { createGpxRoute, createGpxWaypoint } from '@forcella/test/builders/gpx';
import { createTrack } from '@forcella/test/builders/track';
import { trackArbitrary } from '@forcella/test/builders/trackArbitrary';
import fc from 'fast-check';
import { XMLValidator } from 'fast-xml-parser';
import { expect, it } from 'vitest';
import { ACTIVITIES } from '../model/activity';
import { POI_CATEGORIES } from '../model/poi';
import { runToCompletion } from '../tasks/slicedTask';
import { createGpxExporter } from './gpxExporter';
import { importGpx } from './importGpx';
import { readExactTrack } from './readExactTrack';

function exportFiles({ routes = [], waypoints = [] }, title = 'Tour') {
  const exporter = createGpxExporter(title);
  const files = runToCompletion(exporter.addContent({ routes, waypoints }));
  files.push(runToCompletion(exporter.writeLastFile()));
  return files.map(({ name, parts }) => ({ name, text: parts.join('') }));
}

const importFile = ({ name, text }) => runToCompletion(importGpx(Buffer.from(text), name));
const runRoundTrip = (content) => importFile(exportFiles(content)[0]);

function createLongRoute(pointCount) {
  const track = createTrack(
    [
      [0, 0],
      [0, pointCount - 1],
    ],
    1,
  );
  return createGpxRoute({ track });
}

it('keeps points, elevations, times and breaks in a round trip', () => {
  const property = fc.property(trackArbitrary, (track) => {
    const [{ text }] = exportFiles({ routes: [createGpxRoute({ track })] });
    expect(runToCompletion(readExactTrack(Buffer.from(text)))).toEqual(track);
  });
  fc.assert(property, { seed: 1 });
});

it.each(ACTIVITIES)('keeps the activity %s in a round trip', (activity) => {
  const { routes } = runRoundTrip({ routes: [createGpxRoute({ activity })] });
  expect(routes[0].activity).toBe(activity);
});

it.each(POI_CATEGORIES)('keeps the category %s in a round trip', (category) => {
  const waypoints = [createGpxWaypoint({ category })];
  expect(runRoundTrip({ waypoints }).waypoints).toEqual(waypoints);
});

it('keeps markup characters and emoji in names and notes as text', () => {
  const unit = fc.constantFrom('<', '>', '&', '/', '"', "'", '🏔', '&amp;', ']]>', '</name>', '0');
  const text = fc.string({ unit, minLength: 1, maxLength: 10 });
  const property = fc.property(text, text, (name, note) => {
    const waypoints = [createGpxWaypoint({ name, note })];
    expect(runRoundTrip({ waypoints }).waypoints).toEqual(waypoints);
  });
  fc.assert(property, { seed: 1 });
});

it('drops characters that XML cannot hold', () => {
  const [{ text }] = exportFiles({ waypoints: [createGpxWaypoint({ name: 'a\0\x1b\ud83cb' })] });
  expect(text).toContain('<name>ab</name>');
  expect(XMLValidator.validate(text)).toBe(true);
});

it('writes tiny numbers without an exponent, and the antimeridian as -180', () => {
  const [{ text }] = exportFiles({ waypoints: [createGpxWaypoint({ lat: 1e-7, lon: 180 })] });
  expect(text).toContain('<wpt lat="0.0000001" lon="-180">');
});

it.each([
  ['Rock & Ice 🏔', 'Rock & Ice 🏔.gpx'],
  ['../a/b <1>', '_a_b _1_.gpx'],
  ['100% #1?', '100_ _1_.gpx'],
  ['...', 'Forcella.gpx'],
  ['🏔'.repeat(80), `${'🏔'.repeat(48)}.gpx`],
])('derives a safe file name from %s', (title, expected) => {
  expect(exportFiles({ routes: [createGpxRoute()] }, title)[0].name).toBe(expected);
});

it('splits content above 100,000 points into files that import again', () => {
  const files = exportFiles({ routes: [createLongRoute(100_010), createLongRoute(20)] });
  const pointCounts = files.map((file) => importFile(file).routes.map(({ track }) => track.length));
  expect(files.map(({ name }) => name)).toEqual(['Tour 1.gpx', 'Tour 2.gpx']);
  expect(pointCounts).toEqual([[100_000], [11, 20]]);
});

it('keeps each file under 20 MB when notes are long', () => {
  const waypoints = Array(400).fill(createGpxWaypoint({ note: '"'.repeat(10_000) }));
  const sizesBytes = exportFiles({ waypoints }).map(({ text }) => text.length);
  expect(sizesBytes).toHaveLength(2);
  expect(Math.max(...sizesBytes)).toBeLessThanOrEqual(20 * 1024 * 1024);
});
