import { zipFiles } from '../../dev/testing/packets';
import { createBytesSource } from '../byteSources';
import { readZipDirectory } from '../readZipDirectory';
import { sumBy } from '../sumBy';

// Written by Info-ZIP: zip -X -fz zip64.zip a.txt
const ZIP64_BASE64 =
  'UEsDBC0AAAAAADi4J17UvIym//////////8FABQAYS50eHQBABAACgAAAAAAAAAKAAAAAAAAAFNlYWwgbGVha3NQSwECHgMtAAAAAAA4uCde1LyMpgoAAAD/////BQAMAAAAAAABAAAApIEAAAAAYS50eHQBAAgACgAAAAAAAABQSwYGLAAAAAAAAAAeAy0AAAAAAAAAAAABAAAAAAAAAAEAAAAAAAAAPwAAAAAAAABBAAAAAAAAAFBLBgcAAAAAgAAAAAAAAAABAAAAUEsFBgAAAAABAAEAPwAAAP////8AAA==';
const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const FLAGS_OFFSET = 8;
const METHOD_OFFSET = 10;

async function listContents(bytes) {
  const entries = await readZipDirectory(createBytesSource(bytes));
  return Promise.all(
    entries.map(async (entry) => [entry.name, String(await entry.readPackedBytes())]),
  );
}

describe('readZipDirectory', () => {
  it('lists the name and content of each entry', async () => {
    const files = { 'a.txt': 'first', 'Überlauf/b.txt': 'second', empty: '' };

    expect(await listContents(await zipFiles(files))).toEqual(Object.entries(files));
  });

  it('finds the end record before an archive comment', async () => {
    const bytes = await zipFiles({ 'a.txt': 'first' }, { comment: 'x'.repeat(65_535) });

    expect(await listContents(bytes)).toEqual([['a.txt', 'first']]);
  });

  it('reads ZIP64 records', async () => {
    const [entry] = await readZipDirectory(createBytesSource(Buffer.from(ZIP64_BASE64, 'base64')));

    expect(entry.byteCount).toBe(10);
    expect(await entry.readPackedBytes()).toEqual(Buffer.from('Seal leaks'));
  });

  it('reads one entry without the content of the others', async () => {
    const source = createBytesSource(
      await zipFiles({ small: 'first', large: Buffer.alloc(2_000_000) }),
    );
    const readRange = jest.spyOn(source, 'readRange');

    const [entry] = await readZipDirectory(source);
    await entry.readPackedBytes();

    expect(sumBy(readRange.mock.calls, ([, byteCount]) => byteCount)).toBeLessThan(70_000);
  });

  it.each([
    ['an encrypted entry', FLAGS_OFFSET, 1],
    ['a bzip2 entry', METHOD_OFFSET, 12],
  ])('throws for %s', async (_, fieldOffset, value) => {
    const bytes = await zipFiles({ 'a.txt': 'first' });
    bytes.writeUInt16LE(value, bytes.indexOf(CENTRAL_HEADER_SIGNATURE) + fieldOffset);

    await expect(listContents(bytes)).rejects.toThrow('Unsupported zip entry');
  });
});
