import { setTimeout as waitForTimer } from 'node:timers/promises';
import { writeCacheFile } from '../../fakes/shared/writeCacheFile';

const DATABASE_WRITE_NAMES = ['executeScript', 'runStatement'];
const WRITE_FUNCTION_NAMES = [
  ...DATABASE_WRITE_NAMES,
  'createDirectory',
  'deleteEntry',
  'copyFile',
  'moveFile',
  'moveDirectory',
  'moveDatabase',
  'writeBytes',
  'createSubdirectory',
  'createFile',
  'copyToDirectory',
  'appendBytes',
  'closeFile',
  'deleteFile',
  'writeJpeg',
  'renderPdf',
  'setItem',
  'clear',
];
const PARTIAL_BYTES = new Uint8Array([0xff, 0xd8]);

/**
 * Returns `adapters` for one simulated process over `fakes`, with its controls.
 *
 * After `injectFault({ mode, writeIndex })`, the write with that index fails. In mode 'reject' it
 * rejects. In mode 'kill' the process ends: no later call has an effect or settles, so no catch or
 * finally block can change anything. A failed write of a file leaves a partial file.
 */
export function createFaultInjector(fakes) {
  const { fileSystem } = fakes;
  const pendingCalls = new Set();
  let callCount = 0;
  let writeNames = [];
  let fault = null;
  let isKilled = false;

  /** Records a write, and returns whether it is the one that fails. */
  function recordWrite(name) {
    const writeIndex = writeNames.length;
    writeNames.push(name);
    return writeIndex === fault?.writeIndex;
  }

  function failWrite() {
    isKilled = fault.mode === 'kill';
    throw new Error(`Injected failure: writeIndex=${fault.writeIndex}`);
  }

  async function runCall(name, args, call) {
    if (WRITE_FUNCTION_NAMES.includes(name) && recordWrite(describeWrite(name, args))) {
      const partialWrite = writePartialFile(fakes, name, args);
      try {
        failWrite();
      } finally {
        await partialWrite;
      }
    }
    return call(...args);
  }

  function wrapAsyncFunction(name, call) {
    return (...args) =>
      new Promise((resolve) => {
        if (isKilled) {
          return;
        }
        callCount += 1;
        const result = runCall(name, args, call);
        const settlement = Promise.allSettled([result]).then(() => {
          pendingCalls.delete(settlement);
          if (!isKilled) {
            resolve(result);
          }
        });
        pendingCalls.add(settlement);
      });
  }

  function wrapAsyncFunctions(adapter) {
    return Object.fromEntries(
      Object.entries(adapter).map(([name, call]) => [name, wrapAsyncFunction(name, call)]),
    );
  }

  // A synchronous call cannot stay pending, so it throws. Every call after it is still blocked.
  function runSyncWrite(name, write) {
    return isKilled || recordWrite(name) ? failWrite() : write();
  }

  function openWriter(uri) {
    const writer = runSyncWrite('openWriter', () => fileSystem.openWriter(uri));
    return {
      writeBytes: (bytes) => runSyncWrite('writer.writeBytes', () => writer.writeBytes(bytes)),
      close() {
        writer.close();
        runSyncWrite('writer.close', () => {});
      },
    };
  }

  async function createFile(...args) {
    const { uri, ...functions } = await fakes.externalStorage.createFile(...args);
    return { uri, ...wrapAsyncFunctions(functions) };
  }

  const {
    documentDirectory,
    cacheDirectory,
    getAvailableBytes,
    getFileSize,
    getModifiedMs,
    ...asyncFileSystem
  } = fileSystem;
  return {
    adapters: {
      ...fakes,
      database: {
        ...wrapAsyncFunctions(fakes.database),
        openConnection: async () => wrapAsyncFunctions(await fakes.database.openConnection()),
      },
      externalStorage: wrapAsyncFunctions({ ...fakes.externalStorage, createFile }),
      fileSystem: {
        ...wrapAsyncFunctions(asyncFileSystem),
        documentDirectory,
        cacheDirectory,
        getAvailableBytes,
        getFileSize,
        getModifiedMs,
        openWriter,
      },
      imagePicker: wrapAsyncFunctions(fakes.imagePicker),
      imageProcessor: wrapAsyncFunctions(fakes.imageProcessor),
      keyValueStore: wrapAsyncFunctions(fakes.keyValueStore),
      notifications: wrapAsyncFunctions(fakes.notifications),
      pdfRenderer: wrapAsyncFunctions(fakes.pdfRenderer),
    },

    /** Restarts the list of writes. With null, no write fails. */
    injectFault(newFault) {
      fault = newFault;
      writeNames = [];
    },
    getWriteNames: () => writeNames,

    /**
     * Waits for `operation` and the background work after it, then kills the process. Returns the
     * Promise.allSettled result of `operation`, or null if the process was killed first.
     */
    async runUntilKilled(operation) {
      let outcome = null;
      Promise.allSettled([operation]).then(([result]) => {
        outcome = isKilled ? null : result;
      });
      let previousCallCount;
      do {
        previousCallCount = callCount;
        await Promise.all(pendingCalls);
        // Work that yielded to the event loop resumes before this timer.
        await waitForTimer(2);
      } while (callCount > previousCallCount || !(outcome || isKilled));
      isKilled = true;
      return outcome;
    },
  };
}

function describeWrite(name, [sql]) {
  const isDatabaseWrite = DATABASE_WRITE_NAMES.includes(name);
  return isDatabaseWrite ? sql.trim().split(/\s+/, 3).join(' ') : name;
}

function writePartialFile({ externalStorage, fileSystem }, name, args) {
  const writePartialCacheFile = (directoryName) =>
    writeCacheFile(fileSystem, { directoryName, bytes: PARTIAL_BYTES });
  switch (name) {
    case 'writeBytes':
      return fileSystem.writeBytes(args[0], PARTIAL_BYTES);
    case 'copyFile':
      return fileSystem.writeBytes(args[1], PARTIAL_BYTES);
    case 'copyToDirectory':
      return externalStorage
        .createFile(args[1], args[2])
        .then((file) => file.appendBytes(PARTIAL_BYTES).finally(file.closeFile));
    case 'writeJpeg':
      return writePartialCacheFile('ImageManipulator');
    case 'renderPdf':
      return writePartialCacheFile('Print');
    default:
      return null;
  }
}
