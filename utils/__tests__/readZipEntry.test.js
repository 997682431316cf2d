import { createHash } from 'node:crypto';
import { zipFiles } from '../../dev/testing/packets';
import { listZipEntries } from '../listZipEntries';
import { readZipEntry } from '../readZipEntry';

// Incompressible bytes, then compressible ones. Both span several chunks.
const CONTENT = Buffer.concat([
  createHash('shake128', { outputLength: 400_000 }).digest(),
  Buffer.from('Seal leaks. '.repeat(200_000)),
]);

async function createEntry(compression) {
  const [entry] = listZipEntries(await zipFiles({ 'a.bin': CONTENT }, { compression }));
  return entry;
}

describe.each(['STORE', 'DEFLATE'])('readZipEntry with %s', (compression) => {
  it('returns the content', async () => {
    expect(CONTENT.equals(await readZipEntry(await createEntry(compression)))).toBe(true);
  });

  it('rejects content with one changed bit', async () => {
    const entry = await createEntry(compression);
    entry.packedBytes[2000] ^= 1;

    await expect(readZipEntry(entry)).rejects.toThrow('differs from its header');
  });

  it('rejects content that is shorter than declared', async () => {
    const entry = { ...(await createEntry(compression)), byteCount: CONTENT.length + 1 };

    await expect(readZipEntry(entry)).rejects.toThrow('differs from its header');
  });
});

it('stops inflating at the declared size', async () => {
  const entry = { ...(await createEntry('DEFLATE')), byteCount: 10 };

  await expect(readZipEntry(entry)).rejects.toThrow('exceeds its declared size');
});
