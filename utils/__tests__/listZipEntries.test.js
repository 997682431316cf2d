import { zipFiles } from '../../dev/testing/packets';
import { listZipEntries } from '../listZipEntries';

// Written by Info-ZIP: zip -X -fz zip64.zip a.txt
const ZIP64_BASE64 =
  'UEsDBC0AAAAAADi4J17UvIym//////////8FABQAYS50eHQBABAACgAAAAAAAAAKAAAAAAAAAFNlYWwgbGVha3NQSwECHgMtAAAAAAA4uCde1LyMpgoAAAD/////BQAMAAAAAAABAAAApIEAAAAAYS50eHQBAAgACgAAAAAAAABQSwYGLAAAAAAAAAAeAy0AAAAAAAAAAAABAAAAAAAAAAEAAAAAAAAAPwAAAAAAAABBAAAAAAAAAFBLBgcAAAAAgAAAAAAAAAABAAAAUEsFBgAAAAABAAEAPwAAAP////8AAA==';
const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const FLAGS_OFFSET = 8;
const METHOD_OFFSET = 10;

function listContents(bytes) {
  return [...listZipEntries(bytes)].map(({ name, packedBytes }) => [name, packedBytes.toString()]);
}

describe('listZipEntries', () => {
  it('lists the name and content of each entry', async () => {
    const files = { 'a.txt': 'first', 'Überlauf/b.txt': 'second', empty: '' };

    expect(listContents(await zipFiles(files))).toEqual(Object.entries(files));
  });

  it('finds the end record before an archive comment', async () => {
    const bytes = await zipFiles({ 'a.txt': 'first' }, { comment: 'x'.repeat(65_535) });

    expect(listContents(bytes)).toEqual([['a.txt', 'first']]);
  });

  it('reads ZIP64 records', () => {
    const [entry] = listZipEntries(Buffer.from(ZIP64_BASE64, 'base64'));

    expect(entry).toMatchObject({ byteCount: 10, packedBytes: Buffer.from('Seal leaks') });
  });

  it.each([
    ['an encrypted entry', FLAGS_OFFSET, 1],
    ['a bzip2 entry', METHOD_OFFSET, 12],
  ])('throws for %s', async (_, fieldOffset, value) => {
    const bytes = await zipFiles({ 'a.txt': 'first' });
    bytes.writeUInt16LE(value, bytes.indexOf(CENTRAL_HEADER_SIGNATURE) + fieldOffset);

    expect(() => listContents(bytes)).toThrow('Unsupported zip entry');
  });
});
