import { createNodeAdapters } from '../createNodeAdapters';

const BYTES = Uint8Array.of(1, 2, 3, 4);

let adapters;
let fileSystem;
let sourceUri;
let outputUri;

beforeEach(async () => {
  adapters = await createNodeAdapters();
  fileSystem = adapters.fileSystem;
  sourceUri = `${fileSystem.cacheDirectory}source`;
  outputUri = `${fileSystem.documentDirectory}output`;
  await fileSystem.writeBytes(sourceUri, BYTES);
});

afterEach(() => adapters.dispose());

describe.each([
  ['writeBytes', (uri) => fileSystem.writeBytes(uri, BYTES)],
  ['copyFile', (uri) => fileSystem.copyFile(sourceUri, uri)],
  ['moveFile', (uri) => fileSystem.moveFile(sourceUri, uri)],
  ['openWriter', async (uri) => fileSystem.openWriter(uri).close()],
])('%s', (_, writeFile) => {
  it('rejects an existing destination', async () => {
    await fileSystem.writeBytes(outputUri, BYTES);

    await expect(writeFile(outputUri)).rejects.toThrow('already exists');
  });

  it('rejects a missing parent directory', async () => {
    await expect(writeFile(`${outputUri}/file`)).rejects.toThrow('no such file or directory');
  });

  it.each(['a b', 'a#1', '100%', 'é'])('rejects the unencoded name "%s"', async (name) => {
    await expect(writeFile(fileSystem.cacheDirectory + name)).rejects.toThrow('percent-encoded');
  });

  it('rejects a destination outside the app directories', async () => {
    await expect(writeFile(`${fileSystem.cacheDirectory}../file`)).rejects.toThrow('is outside');
  });
});

describe('available space', () => {
  it('decreases by the written bytes', async () => {
    fileSystem.setAvailableBytes(10);

    await fileSystem.writeBytes(outputUri, BYTES);

    expect(fileSystem.getAvailableBytes()).toBe(6);
  });

  it('increases by the bytes in a deleted directory', async () => {
    fileSystem.setAvailableBytes(10);

    await fileSystem.deleteEntry(fileSystem.cacheDirectory);

    expect(fileSystem.getAvailableBytes()).toBe(14);
  });

  it('leaves a partial file when a write exhausts it', async () => {
    fileSystem.setAvailableBytes(3);

    await expect(fileSystem.writeBytes(outputUri, BYTES)).rejects.toThrow('availableBytes=0');
    expect(fileSystem.getFileSize(outputUri)).toBe(3);
  });
});

describe('readBytes', () => {
  it('returns a Uint8Array that is not a Buffer', async () => {
    const bytes = await fileSystem.readBytes(sourceUri);

    expect(bytes).toEqual(BYTES);
    expect(Buffer.isBuffer(bytes)).toBe(false);
  });
});

describe('readByteRange', () => {
  it('returns fewer bytes at the end of the file', async () => {
    expect(await fileSystem.readByteRange(sourceUri, 2, 10)).toEqual(Uint8Array.of(3, 4));
  });

  it('rejects a negative offset', async () => {
    await expect(fileSystem.readByteRange(sourceUri, -1, 2)).rejects.toThrow('offset=-1');
  });
});

describe('listDirectory', () => {
  it('returns a directory as an encoded URI that ends with a slash', async () => {
    const directoryUri = `${fileSystem.documentDirectory}site%20visit/`;
    await fileSystem.createDirectory(directoryUri);

    expect(await fileSystem.listDirectory(fileSystem.documentDirectory)).toEqual([directoryUri]);
  });
});
