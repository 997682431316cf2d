import { createHash } from 'node:crypto';
import { zipFiles } from '../../dev/testing/packets';
import { createBytesSource } from '../byteSources';
import { readZipDirectory } from '../readZipDirectory';
import { readZipEntry } from '../readZipEntry';

// Incompressible bytes, then compressible ones. Both span several chunks.
const CONTENT = Buffer.concat([
  createHash('shake128', { outputLength: 400_000 }).digest(),
  Buffer.from('Seal leaks. '.repeat(200_000)),
]);

async function createEntry(compression) {
  const bytes = await zipFiles({ 'a.bin': CONTENT }, { compression });
  const [entry] = await readZipDirectory(createBytesSource(bytes));
  return entry;
}

describe.each(['STORE', 'DEFLATE'])('readZipEntry with %s', (compression) => {
  it('returns the content', async () => {
    expect(CONTENT.equals(await readZipEntry(await createEntry(compression)))).toBe(true);
  });

  it('rejects content with one changed bit', async () => {
    const entry = await createEntry(compression);
    const packedBytes = await entry.readPackedBytes();
    packedBytes[2000] ^= 1;

    await expect(readZipEntry(entry)).rejects.toThrow('differs from its header');
  });

  it('rejects content that is shorter than declared', async () => {
    const entry = { ...(await createEntry(compression)), byteCount: CONTENT.length + 1 };

    await expect(readZipEntry(entry)).rejects.toThrow('differs from its header');
  });
});

it.each([10, 500_000])('stops inflating at the declared size of %d bytes', async (byteCount) => {
  const entry = { ...(await createEntry('DEFLATE')), byteCount };

  await expect(readZipEntry(entry)).rejects.toThrow('exceeds its declared size');
});
