import { createNodeDatabase } from '../node/createNodeDatabase';

let database;
let connection;

beforeEach(async () => {
  database = await createNodeDatabase();
  connection = await database.openConnection();
  await connection.executeScript("CREATE TABLE notes (text); INSERT INTO notes VALUES ('saved')");
});

async function readTexts(databaseAdapter) {
  const newConnection = await databaseAdapter.openConnection();
  const rows = await newConnection.getRows('SELECT text FROM notes');
  return rows.map((row) => row.text);
}

describe('database fake', () => {
  it('opens each connection with foreign keys off', async () => {
    await connection.executeScript('PRAGMA foreign_keys = ON');

    const newConnection = await database.openConnection();

    expect(await newConnection.getRows('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 0 }]);
  });

  it.each(['runStatement', 'getRows'])('rejects an undefined parameter in %s', async (name) => {
    await expect(connection[name]('SELECT ?', [undefined])).rejects.toThrow('without undefined');
  });

  it('rolls back an open transaction when another connection opens', async () => {
    await connection.executeScript("BEGIN; INSERT INTO notes VALUES ('uncommitted')");

    expect(await readTexts(database)).toEqual(['saved']);
  });

  it('rejects the remaining statements of a rolled-back transaction', async () => {
    await connection.executeScript('BEGIN');

    await database.openConnection();

    await expect(connection.runStatement('DELETE FROM notes')).rejects.toThrow('terminated');
  });

  it('opens the bytes that it exported', async () => {
    const copy = await createNodeDatabase({ databaseBytes: database.exportBytes() });

    expect(await readTexts(copy)).toEqual(['saved']);
  });

  it('opens a database file whose header selects WAL', async () => {
    const copy = await createNodeDatabase({
      databaseBytes: database.exportBytes().fill(2, 18, 20),
    });

    expect(await readTexts(copy)).toEqual(['saved']);
  });
});
