import { TOUR_CATEGORIES, TOUR_PAGE_SIZE } from '@forcella/core/api/tours';
import { CATEGORY_DISTANCE_OFFSET_M, CATEGORY_RANK_OFFSET } from '@forcella/core/tours/tourOrder';
import { createTemporaryStorage } from '@forcella/test/database/temporaryStorage';
import { beforeAll, expect, it } from 'vitest';
import { openDatabase } from '../../database/database';
import { migrateDatabase } from '../../database/migrateDatabase';
import { createSearchStatements } from './searchStatements';

let database;

beforeAll(async () => {
  const storage = await createTemporaryStorage();
  database = openDatabase(storage.databaseUrl);
  await migrateDatabase(database);
  await database.query(`
    INSERT INTO tours SELECT index, 'osm', '{}', '{}' FROM generate_series(1, 8000) index;
    INSERT INTO tour_search
    SELECT index, index % ${TOUR_CATEGORIES.length} * ${CATEGORY_RANK_OFFSET} - 1, 'hiking', 'easy',
      1, 1, 1, 0, 46 + index / 1e4, 11, ''
    FROM generate_series(1, 8000) index;
    ANALYZE tours, tour_search`);
  return async () => {
    await database.end();
    await storage.removeStorage();
  };
});

const listPlanNodes = (node) => [node, ...(node.Plans ?? []).flatMap(listPlanNodes)];

async function explainNearestScan(after) {
  const search = { filters: { near: { lat: 46, lon: 11 } }, after, spellingGroups: [] };
  const isNearestScan = (statement) => statement.text.includes('WITH TIES');
  const { text, values } = [...createSearchStatements(search)].find(isNearestScan);
  const { rows } = await database.query(`EXPLAIN (ANALYZE, FORMAT JSON) ${text}`, values);
  const nodes = listPlanNodes(rows[0]['QUERY PLAN'][0].Plan);
  return nodes.find((node) => node['Relation Name'] === 'tour_search');
}

it('reads little more than a page for the nearest tours', async () => {
  expect((await explainNearestScan())['Actual Rows']).toBeLessThan(2 * TOUR_PAGE_SIZE);
});

it.each(TOUR_CATEGORIES)('finds the nearest of category %s in its own index', async (category) => {
  const sortKey = TOUR_CATEGORIES.indexOf(category) * CATEGORY_DISTANCE_OFFSET_M;
  const scan = await explainNearestScan({ sortKey, id: '0' });
  expect(scan).toHaveProperty('Order By');
  expect(scan).not.toHaveProperty('Filter');
});
