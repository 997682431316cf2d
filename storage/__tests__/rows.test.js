import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { insertRows } from '../rows';

async function insertAndReadRows(rows) {
  const { database } = await createTestRuntime();
  await database.executeScript('CREATE TABLE points (lat REAL, lon REAL)');
  await insertRows(database, 'points', rows);
  return database.getRows('SELECT lat, lon FROM points ORDER BY rowid');
}

describe('insertRows', () => {
  it('inserts nothing for an empty array', async () => {
    expect(await insertAndReadRows([])).toEqual([]);
  });

  it('matches values to columns by key, not by key order', async () => {
    const rows = [
      { lat: 1, lon: 2 },
      { lon: 4, lat: 3 },
    ];

    expect(await insertAndReadRows(rows)).toEqual(rows);
  });

  it('inserts more values than one statement can bind', async () => {
    const rows = Array.from({ length: 16_384 }, (_, index) => ({ lat: index / 7, lon: index }));

    expect(await insertAndReadRows(rows)).toEqual(rows);
  });
});
