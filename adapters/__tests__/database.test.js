import { openDatabaseAsync } from 'expo-sqlite';
import { database } from '../database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const runAsync = jest.fn(async () => ({ lastInsertRowId: 0, changes: 1 }));
openDatabaseAsync.mockResolvedValue({ runAsync, getAllAsync: async (sql, [id]) => [{ id }] });

it('returns the rows of a query', async () => {
  const connection = await database.openConnection();

  expect(await connection.getRows('SELECT ? AS id', [7])).toEqual([{ id: 7 }]);
});

it('runs a statement without params with an empty array', async () => {
  const connection = await database.openConnection();

  await connection.runStatement('DELETE FROM cards');

  expect(runAsync).toHaveBeenCalledWith('DELETE FROM cards', []);
});

it('opens the database once for repeated calls', async () => {
  await database.openConnection();
  await database.openConnection();

  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});
