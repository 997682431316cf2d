import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

// The functions of the Node fakes that take real time, which fake timers cannot advance.
const SLOW_FUNCTIONS = {
  camera: ['takePhoto'],
  fileSystem: ['copyFile', 'readBytes'],
  imagePicker: ['pickPhotos', 'recoverCameraPhoto'],
  imageProcessor: ['writeJpeg'],
  pdfRenderer: ['renderPdf'],
};

const pendingCalls = new Set();

/** Makes waitForPendingCalls aware of the slow calls on `adapters`. */
export function trackPendingCalls(adapters) {
  for (const [adapterName, functionNames] of Object.entries(SLOW_FUNCTIONS)) {
    for (const functionName of functionNames) {
      const originalFunction = adapters[adapterName][functionName];
      adapters[adapterName][functionName] = (...args) => {
        const call = originalFunction(...args);
        const settlement = Promise.allSettled([call]).then(() => pendingCalls.delete(settlement));
        pendingCalls.add(settlement);
        return call;
      };
    }
  }
}

/** Resolves when no slow call is pending, including calls that earlier ones led to. */
export async function waitForPendingCalls() {
  do {
    await Promise.all(pendingCalls);
    await yieldToEventLoop();
  } while (pendingCalls.size > 0);
}

/** Lets pending calls finish, and then advances Jest's fake clock. */
export async function advanceClock(durationMs) {
  await waitForPendingCalls();
  await jest.advanceTimersByTimeAsync(durationMs);
}
