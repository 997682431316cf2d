import { createNodeAdapters } from '../../dev/fakes/createNodeAdapters';
import { listCacheFiles } from '../../dev/testing/listCacheFiles';
import { deleteCachedExports, runExportJob } from '../runExportJob';

let adapters;

beforeEach(async () => {
  adapters = await createNodeAdapters();
});
afterEach(() => adapters.dispose());

/** Runs a job that writes one file of `byteCount` bytes, and then calls `onWritten`. */
function runJob({ byteCount = 3, estimatedByteCount = 3, signal, onWritten } = {}) {
  return runExportJob(adapters, { estimatedByteCount, signal }, async (outputDirectory) => {
    const file = { uri: `${outputDirectory}a.zip`, name: 'a.zip', mimeType: 'application/zip' };
    await adapters.fileSystem.writeBytes(file.uri, new Uint8Array(byteCount));
    await onWritten?.();
    return [file];
  });
}

describe('runExportJob', () => {
  it('returns each file with its byteCount', async () => {
    expect(await runJob()).toMatchObject([{ name: 'a.zip', byteCount: 3 }]);
  });

  it('keeps the file of an earlier job with the same name', async () => {
    await runJob();
    await runJob();

    expect(await listCacheFiles(adapters.fileSystem)).toHaveLength(2);
  });

  it('rejects before writing when estimatedByteCount is not available', async () => {
    const onWritten = jest.fn();
    adapters.fileSystem.setAvailableBytes(20_000_000);

    await expect(runJob({ estimatedByteCount: 30_000_000, onWritten })).rejects.toThrow(
      'Not enough space',
    );
    expect(onWritten).not.toHaveBeenCalled();
  });

  it('deletes the partial file when the disk fills up', async () => {
    adapters.fileSystem.setAvailableBytes(6_000_000);

    await expect(runJob({ byteCount: 7_000_000 })).rejects.toThrow('Not enough space');
    expect(await listCacheFiles(adapters.fileSystem)).toEqual([]);
  });

  it('deletes a complete file when the signal is aborted during the last write', async () => {
    const controller = new AbortController();

    const job = runJob({ signal: controller.signal, onWritten: () => controller.abort() });

    await expect(job).rejects.toMatchObject({ name: 'AbortError' });
    expect(await listCacheFiles(adapters.fileSystem)).toEqual([]);
  });

  it('holds the wake lock while it writes', async () => {
    const onWritten = jest.fn(adapters.wakeLock.isWakeLockAcquired);

    await runJob({ onWritten });

    expect(onWritten).toHaveReturnedWith(true);
  });

  it('releases the wake lock after a failure', async () => {
    const onWritten = () => Promise.reject(new Error('Read failed'));

    await expect(runJob({ onWritten })).rejects.toThrow('Read failed');
    expect(adapters.wakeLock.isWakeLockAcquired()).toBe(false);
  });
});

describe('deleteCachedExports', () => {
  it('deletes the files of earlier jobs', async () => {
    await runJob();

    await deleteCachedExports(adapters);

    expect(await listCacheFiles(adapters.fileSystem)).toEqual([]);
  });
});
