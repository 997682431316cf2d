import { createNodeDatabase } from '../../dev/fakes/node/createNodeDatabase';
import { openDatabase } from '../database';
import { findOrCreateGroup, findOrCreateSubgroup, listGroups } from '../groups';
import { MIGRATIONS } from '../migrations';

let adapter;
let database;

beforeEach(async () => {
  adapter = await createNodeDatabase();
  database = await openDatabase(adapter);
});

describe('openDatabase', () => {
  it('sets user_version to the migration count', async () => {
    expect(await database.getRow('PRAGMA user_version')).toEqual({
      user_version: MIGRATIONS.length,
    });
  });

  it('enforces foreign keys', async () => {
    await expect(findOrCreateSubgroup(database, 'missing', 'Roof')).rejects.toThrow('FOREIGN KEY');
  });

  it('rejects a database from a newer release without changing it', async () => {
    await database.executeScript(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    const expectedBytes = adapter.exportBytes();

    await expect(openDatabase(adapter)).rejects.toThrow('Update the app');

    expect(Buffer.compare(adapter.exportBytes(), expectedBytes)).toBe(0);
  });

  it('rolls back a failed transaction without a concurrent write', async () => {
    let concurrentWrite;
    const failedTransaction = database.runTransaction(async (transaction) => {
      concurrentWrite = findOrCreateGroup(database, 'Concurrent');
      await findOrCreateGroup(transaction, 'Rolled back');
      throw new Error('Injected failure');
    });

    await expect(failedTransaction).rejects.toThrow('Injected failure');
    await concurrentWrite;

    expect(await listGroups(database)).toMatchObject([{ name: 'Concurrent' }]);
  });
});
