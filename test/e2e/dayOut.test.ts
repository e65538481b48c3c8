import { importGpx } from '@forcella/core/gpx/importGpx';
import { getTrackStatistics } from '@forcella/core/statistics/trackStatistics';
import { runToCompletion } from '@forcella/core/tasks/slicedTask';
import { beforeAll, describe, expect, inject, it } from 'vitest';
import { MOMENT_NOTE, RECORDING_NAME, runDayOut } from './support/dayOut';
import { openSharedPhone } from './support/launchPhone';

const DAY_OUT_TIMEOUT_MS = 480_000;
const DETOUR_LENGTH_M = 200;
const TOUR = await (await fetch(`${inject('serverUrl')}/tours/t2`)).json();
const ALLOWED_PATHS = [
  /^\/(info|tours|tours\/t2)$/,
  /^\/(tiles\/[a-z]+|terrain)(\/\d+){3}$/,
  /^\/glyphs\/NotoSans-[A-Za-z]+\/\d+-\d+\.pbf$/,
  /^\/(sprites|styles)\/[a-z]+(@2x)?\.(json|png)$/,
];
const ALLOWED_PARAMETERS = [
  'q',
  'near',
  'radius',
  'cursor',
  'lang',
  'layer',
  'layers',
  'time',
  'serverUrl',
];
const BROWSER_HEADER_PATTERN = /^(accept|accept-language|referer|user-agent|sec-ch-ua.*)$/;

const requests = [];
let phone;
let outputs;

/** The preview's own files stand for the app bundle, and `blob:` URLs for files on the phone. */
function recordRequest(request) {
  const url = new URL(request.url());
  if (url.origin === new URL(inject('previewUrl')).origin) return;
  requests.push({ url, method: request.method(), headers: request.headers() });
}

const listDistinctValues = (getValues) => [...new Set(requests.flatMap(getValues))];

async function readExportedGpx() {
  const [{ name, text }] = await phone.getSharedFiles();
  return runToCompletion(importGpx(Buffer.from(text), name));
}

beforeAll(async () => {
  const position = { lat: TOUR.startLat, lon: TOUR.startLon };
  phone = await openSharedPhone({ isPro: true, position, onRequest: recordRequest });
  outputs = await runDayOut(phone, TOUR);
}, DAY_OUT_TIMEOUT_MS);

describe('a day out, offline and with the screen off', () => {
  it('names paths from the downloaded junctions', () => {
    expect(outputs.spokenTexts).toContainEqual(expect.stringContaining(' onto '));
  });

  it('vibrates once for the wrong turn', () => {
    expect(outputs.vibrations.filter((signal) => signal === 'offRoute')).toHaveLength(1);
  });

  it('announces each change of status once and in order', () => {
    const statusPattern = /Navigation \w+|left the route|back on the route|wrong way|have reached/g;
    expect(outputs.spokenTexts.join(' ').match(statusPattern)).toEqual([
      'Navigation started',
      'left the route',
      'back on the route',
      'Navigation resumed',
      'have reached',
    ]);
  });

  it('keeps the photo and its note through the kill', async () => {
    expect(await phone.getRoutes()).toMatchObject([{ photoFileNames: [expect.any(String)] }]);
    expect((await readExportedGpx()).routes[0].moments).toMatchObject([{ note: MOMENT_NOTE }]);
  });

  it('exports the whole walk with its detour', async () => {
    const [route] = (await readExportedGpx()).routes;
    const expectedDistanceM = TOUR.distanceM + DETOUR_LENGTH_M;
    expect(route.name).toBe(RECORDING_NAME);
    expect(getTrackStatistics(route.track).distanceM / expectedDistanceM).toBeCloseTo(1, 1);
  });

  it('stops the foreground service at the end', async () => {
    expect(await phone.getNotification()).toBeNull();
  });

  it('raises no uncaught error', () => {
    expect(phone.pageErrors).toEqual([]);
  });
});

// Each part of a request is limited to a fixed list, which leaves no field for an identifier, a
// recorded track, a photo or a rating.
describe('the requests of a day out', () => {
  it('go only to our server', () => {
    expect(listDistinctValues(({ url }) => url.origin)).toEqual([inject('serverUrl')]);
  });

  it('upload nothing', () => {
    expect(requests.filter(({ method }) => method !== 'GET' && method !== 'HEAD')).toEqual([]);
  });

  it('address only the map and the tour catalog', () => {
    const paths = listDistinctValues(({ url }) => url.pathname);
    expect(paths.filter((path) => !ALLOWED_PATHS.some((pattern) => pattern.test(path)))).toEqual(
      [],
    );
  });

  it('have no query parameter beyond the search and the map options', () => {
    const names = listDistinctValues(({ url }) => [...url.searchParams.keys()]);
    expect(names.filter((name) => !ALLOWED_PARAMETERS.includes(name))).toEqual([]);
  });

  it('contain no text that the user stored', () => {
    const urls = listDistinctValues(({ url }) => url.href);
    expect(urls.join()).not.toMatch(new RegExp(`${MOMENT_NOTE}|${RECORDING_NAME}`));
  });

  it("have no header beyond the browser's own", () => {
    const headerNames = listDistinctValues(({ headers }) => Object.keys(headers));
    expect(headerNames.filter((name) => !BROWSER_HEADER_PATTERN.test(name))).toEqual([]);
  });

  it('leave no cookie', async () => {
    expect(await phone.page.context().cookies()).toEqual([]);
  });
});
