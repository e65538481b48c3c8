import { apiErrorSchema } from '@forcella/core/api/apiError';
import {
  DIFFICULTIES,
  TOUR_CATEGORIES,
  tourPageSchema,
  tourSchema,
} from '@forcella/core/api/tours';
import { getDistanceM } from '@forcella/core/geometry/sphere';
import { ACTIVITIES } from '@forcella/core/model/activity';
import { getTourStart } from '@forcella/core/tours/searchTours';
import { getCategoryIndex, getTourRank } from '@forcella/core/tours/tourOrder';
import { localizeTour } from '@forcella/core/tours/tourRecord';
import { startHttpServer } from '@forcella/server/http/startHttpServer';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTestApp } from '../builders/serverApp';
import { createCatalogTour } from '../builders/tour';
import { createPoint, createTrack, ORIGIN } from '../builders/track';

/** Groups of seven share a start, and many share a rank, so ties span pages. */
function createNumberedTour(index) {
  const eastM = Math.floor(index / 7) * 900;
  return createCatalogTour({
    id: `Tour_${index}`,
    name: `Route ${index}`,
    category: TOUR_CATEGORIES[index % 17] ?? 'dayTour',
    activity: ACTIVITIES[index % ACTIVITIES.length],
    difficulty: DIFFICULTIES[index % DIFFICULTIES.length],
    ratingAvg: index % 4 && 1.5 + (index % 4),
    ratingCount: index % 4 && 10,
    track: createTrack([
      [eastM, 0, 500],
      [eastM, 1000 + index * 50, 500 + (index % 30) * 50],
    ]),
  });
}

const HUT_TOUR = createCatalogTour({
  id: 'hut',
  name: { de: 'Zur Pfälzerhütte', en: 'Palatinate hut', it: 'Al rifugio' },
  startName: 'Malbun',
  highlights: ['Augstenberg'],
  keywords: ['Fürstensteig'],
  attribution: 'Editors',
});

/** More than the catalog's first statement reads, so that every statement is used. */
export const CONTRACT_TOURS = [
  HUT_TOUR,
  ...Array.from({ length: 640 }, (_, index) => createNumberedTour(index)),
];

/** 100 m beside the lines of the tours 70 to 76. Those of 77 to 83 are 800 m away. */
const VIA = createPoint([9100, 2000]);
const isNumbered = ({ id }, min, max) => id.slice(5) >= min && id.slice(5) <= max;

const FILTER_CASES = [
  ['', () => true],
  [
    'activity=&difficulty=&distMin=&distMax=&ascMin=&ascMax=&durMax=&ratingMin=&near=&bbox=&q=',
    () => true,
  ],
  [
    'activity=mountainBiking&difficulty=hard',
    (tour) => tour.activity === 'mountainBiking' && tour.difficulty === 'hard',
  ],
  ['activity=climbing,running', (tour) => ['climbing', 'running'].includes(tour.activity)],
  ['difficulty=easy&difficulty=hard', (tour) => tour.difficulty !== 'medium'],
  ['distMin=5000&distMax=7000', (tour) => tour.distanceM >= 5000 && tour.distanceM <= 7000],
  ['ascMin=300&ascMax=350.5', (tour) => tour.ascentM >= 300 && tour.ascentM <= 350],
  ['ascMax=0', (tour) => tour.ascentM === 0],
  ['durMax=90', (tour) => tour.durationMin <= 90],
  ['ratingMin=4.5', (tour) => tour.ratingAvg >= 4.5],
  ['bbox=11.6,46.4,11.7,46.6', (tour) => tour.startLon >= 11.6 && tour.startLon <= 11.7],
  ['near=46.5,11.5', () => true],
  ['near=-46,-170&activity=hiking', (tour) => tour.activity === 'hiking'],
  ['near=46.5,11.5&radius=5000', (tour) => getDistanceM(ORIGIN, getTourStart(tour)) <= 5000],
  [`via=${VIA.lat},${VIA.lon}`, (tour) => isNumbered(tour, 70, 76)],
  [`via=${VIA.lat},${VIA.lon}&radius=900`, (tour) => isNumbered(tour, 70, 83)],
  ['q=route+63', (tour) => tour.name.en.startsWith('Route 63')],
];

const INVALID_QUERIES = [
  'activity=flying',
  'distMin=abc',
  'distMax=-1',
  'distMin=1&distMin=2',
  'ratingMin=6',
  'near=91,0',
  'near=46.5',
  'bbox=12,46,11,47',
  'near=46,11&bbox=11,46,12,47',
  'near=46,11&via=46,11',
  'radius=1000',
  'via=46,11&radius=5001',
  'lang=fr',
  'cursor=1;DROP',
  'unknown=1',
  `q=${'a'.repeat(101)}`,
];

const getSortedIds = (tours) => tours.map(({ id }) => id).sort();
const sortNumbers = (numbers) => numbers.toSorted((first, second) => first - second);

/** What the app expects of the tours API. `openRepository` must provide `CONTRACT_TOURS`. */
export function describeToursContract(title, openRepository) {
  let server;
  const getJson = async (path) => (await fetch(`${server.url}${path}`)).json();

  async function getAllPages(query, cursor = '') {
    const { tours, nextCursor } = tourPageSchema.parse(
      await getJson(`/tours?${query}&cursor=${cursor}`),
    );
    return nextCursor ? [...tours, ...(await getAllPages(query, nextCursor))] : tours;
  }

  async function getFailure(path) {
    const response = await fetch(`${server.url}${path}`);
    return [response.status, apiErrorSchema.parse(await response.json()).error.code];
  }

  describe(title, () => {
    beforeAll(async () => {
      server = await startHttpServer(createTestApp({ tourRepository: await openRepository() }));
    });
    afterAll(() => server.close());

    it.each(FILTER_CASES)('pages through each match of "%s" once', async (query, isMatch) => {
      const expectedIds = getSortedIds(CONTRACT_TOURS.filter(isMatch));
      expect(expectedIds).not.toEqual([]);
      expect(getSortedIds(await getAllPages(query))).toEqual(expectedIds);
    });

    it('orders by rank', async () => {
      const ranks = (await getAllPages('difficulty=easy')).map(getTourRank);
      expect(ranks).toEqual(sortNumbers(ranks));
    });

    it('orders by category, then by distance, with near', async () => {
      const tours = await getAllPages(`near=${ORIGIN.lat},${ORIGIN.lon}`);
      const sortKeys = tours.map(
        (tour) => getCategoryIndex(tour) * 1e6 + getDistanceM(ORIGIN, getTourStart(tour)),
      );
      expect(sortKeys).toEqual(sortNumbers(sortKeys));
    });

    it.each([
      'huette',
      'PFÄLZ',
      'pf',
      'rifugio',
      'malbun',
      'augstenberg',
      'fürstensteig',
      'pfalzre',
      'mlabun hut',
      'palatinatehut',
    ])('finds the hut tour from "%s"', async (text) => {
      expect(getSortedIds(await getAllPages(`q=${text}`))).toEqual(['hut']);
    });

    it.each([
      'q=zzzzzz',
      'q=zz',
      "q=%25'%5C%00xyz--",
      'distMin=9000&distMax=1000',
      'q=hut&difficulty=hard',
    ])('returns an empty page for "%s"', async (query) => {
      expect(await getJson(`/tours?${query}`)).toEqual({ tours: [], nextCursor: null });
    });

    it('lists names in the requested language', async () => {
      expect(await getAllPages('q=hut&lang=it')).toMatchObject([{ name: 'Al rifugio' }]);
    });

    it('returns a whole tour in the requested language', async () => {
      expect(tourSchema.parse(await getJson('/tours/hut?lang=de'))).toEqual(
        localizeTour(HUT_TOUR, 'de'),
      );
    });

    it('responds with 404 for an unknown id', async () => {
      expect(await getFailure('/tours/unknown')).toEqual([404, 'notFound']);
    });

    it.each(INVALID_QUERIES)('rejects "%s"', async (query) => {
      expect(await getFailure(`/tours?${query}`)).toEqual([400, 'invalidRequest']);
    });
  });
}
