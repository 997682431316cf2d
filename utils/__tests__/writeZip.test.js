import { randomBytes } from 'node:crypto';
import JSZip from 'jszip';
import { createNodeAdapters } from '../../dev/fakes/createNodeAdapters';
import { readBase64File } from '../../dev/testing/readFiles';
import { getZipByteCount, writeZip } from '../writeZip';

let adapters;
let fileSystem;
let outputUri;

beforeEach(async () => {
  adapters = await createNodeAdapters();
  fileSystem = adapters.fileSystem;
  outputUri = `${fileSystem.cacheDirectory}output.zip`;
});

afterEach(async () => {
  jest.restoreAllMocks();
  await adapters.dispose();
});

async function createFileEntries(byteCounts) {
  return Promise.all(
    byteCounts.map(async (byteCount, index) => {
      const uri = `${fileSystem.cacheDirectory}${index}.jpg`;
      await fileSystem.writeBytes(uri, randomBytes(byteCount));
      return { name: `photos/${index}.jpg`, uri, byteCount };
    }),
  );
}

async function readOutput() {
  return JSZip.loadAsync(await fileSystem.readBytes(outputUri), { checkCRC32: true });
}

describe('writeZip', () => {
  it('writes a text entry as UTF-8', async () => {
    await writeZip({ fileSystem, outputUri, entries: [{ name: 'a.txt', text: '漏水 🔧' }] });

    expect(await (await readOutput()).file('a.txt').async('string')).toBe('漏水 🔧');
  });

  it.each([0, 1, 16_384, 100_000])('copies a file of %d bytes', async (byteCount) => {
    const entries = await createFileEntries([byteCount, 10]);

    await writeZip({ fileSystem, outputUri, entries });

    const base64 = await (await readOutput()).file('photos/0.jpg').async('base64');
    expect(base64).toBe(await readBase64File(fileSystem, entries[0].uri));
  });

  it('keeps the order of entries and adds no directory entry', async () => {
    const entries = [{ name: 'z.kml', text: '' }, ...(await createFileEntries([5, 5]))];

    await writeZip({ fileSystem, outputUri, entries });

    const names = Object.keys((await readOutput()).files);
    expect(names).toEqual(['z.kml', 'photos/0.jpg', 'photos/1.jpg']);
  });

  it('dates entries 1980-01-01', async () => {
    await writeZip({ fileSystem, outputUri, entries: [{ name: 'a.txt', text: 'a' }] });

    expect((await readOutput()).file('a.txt').date).toEqual(new Date('1980-01-01T00:00:00Z'));
  });

  it('reads a file only after the previous one is written', async () => {
    const entries = await createFileEntries([50_000, 50_000, 50_000]);
    const writtenFileCounts = [];
    async function readBytes(uri) {
      writtenFileCounts.push(Math.floor(fileSystem.getFileSize(outputUri) / 50_000));
      return fileSystem.readBytes(uri);
    }

    await writeZip({ fileSystem: { ...fileSystem, readBytes }, outputUri, entries });

    expect(writtenFileCounts).toEqual([0, 1, 2]);
  });

  it('reports progress by bytes', async () => {
    const entries = await createFileEntries([90_000, 10_000]);
    const onProgress = jest.fn();

    await writeZip({ fileSystem, outputUri, entries, onProgress });

    expect(onProgress.mock.calls).toEqual([[expect.closeTo(0.9)], [1]]);
  });

  it('rejects with the error of a failed read', async () => {
    const entries = await createFileEntries([10, 10]);
    await fileSystem.deleteEntry(entries[1].uri);

    await expect(writeZip({ fileSystem, outputUri, entries })).rejects.toThrow('ENOENT');
  });

  it('closes the writer after a failed write', async () => {
    const writer = { writeBytes: jest.fn(), close: jest.fn() };
    writer.writeBytes.mockImplementation(() => {
      throw new Error('Write failed');
    });
    jest.spyOn(fileSystem, 'openWriter').mockReturnValue(writer);

    const result = writeZip({ fileSystem, outputUri, entries: [{ name: 'a.txt', text: 'a' }] });

    await expect(result).rejects.toThrow('Write failed');
    expect(writer.close).toHaveBeenCalledTimes(1);
  });

  it('stops after the current entry when signal is aborted', async () => {
    const entries = await createFileEntries([1000, 1000]);
    const controller = new AbortController();
    const onProgress = () => controller.abort();

    await expect(
      writeZip({ fileSystem, outputUri, entries, onProgress, signal: controller.signal }),
    ).rejects.toMatchObject({ name: 'AbortError' });
    expect(fileSystem.getFileSize(outputUri)).toBeLessThan(2000);
  });

  it('rejects more than 2 GB before it creates the file', async () => {
    const entries = [{ name: 'a.jpg', uri: 'file:///a.jpg', byteCount: 2_000_000_000 }];

    await expect(writeZip({ fileSystem, outputUri, entries })).rejects.toThrow('larger than 2 GB');
    expect(fileSystem.getFileSize(outputUri)).toBeNull();
  });

  it('rejects more than 65,000 entries', async () => {
    const entries = Array.from({ length: 65_001 }, (_, index) => ({ name: `a${index}`, text: '' }));

    await expect(writeZip({ fileSystem, outputUri, entries })).rejects.toThrow('65,000 files');
  });

  it.each([
    ['a duplicate name', ['a', 'a']],
    ['an integer name', ['a', '1']],
  ])('rejects %s', async (_, names) => {
    const entries = names.map((name) => ({ name, text: 'a' }));

    await expect(writeZip({ fileSystem, outputUri, entries })).rejects.toThrow('must be unique');
  });
});

describe('getZipByteCount', () => {
  it('equals the size of the written file', async () => {
    const entries = [{ name: 'doc.kml', text: 'Течь 🔧' }, ...(await createFileEntries([40_000]))];

    await writeZip({ fileSystem, outputUri, entries });

    expect(getZipByteCount(entries)).toBe(fileSystem.getFileSize(outputUri));
  });
});
