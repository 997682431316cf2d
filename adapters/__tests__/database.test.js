import { openDatabaseAsync } from 'expo-sqlite';
import { database } from '../database';
import { bytesByUri, resetFileSystem } from './expoFileSystemMock';

jest.mock('expo-file-system', () => require('./expoFileSystemMock'));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const DATABASE_URI = 'file:///documents/SQLite/field-notes.db';

const runAsync = jest.fn(async () => ({ lastInsertRowId: 0, changes: 1 }));
const closeAsync = jest.fn();
openDatabaseAsync.mockResolvedValue({
  runAsync,
  closeAsync,
  getAllAsync: async (sql, [id]) => [{ id }],
});

beforeEach(resetFileSystem);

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

it('returns the size of the database file', async () => {
  bytesByUri.set(DATABASE_URI, [1, 2]);

  expect(await database.getDatabaseSize()).toBe(2);
});

it('moves the database file with its write-ahead log', async () => {
  bytesByUri.set(DATABASE_URI, [1]).set(`${DATABASE_URI}-wal`, [2]);

  await database.moveDatabase('file:///cache/');

  expect(Object.fromEntries(bytesByUri)).toEqual({
    'file:///cache/field-notes.db': [1],
    'file:///cache/field-notes.db-wal': [2],
  });
});

it('replaces the connection after a move', async () => {
  await database.openConnection();
  jest.clearAllMocks();

  await database.moveDatabase('file:///cache/');
  await database.openConnection();

  expect(closeAsync).toHaveBeenCalledTimes(1);
  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});
