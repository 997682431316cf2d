import { getPageGeometry } from '../../layout/getPageGeometry';
import { PRINT_TIMEOUT_MS, printHtml } from '../printHtml';

const PDF_URI = 'file:///cache/Print/job.pdf';
const PDF_BYTES = new Uint8Array([1]);

let adapters;
let jobResolvers;

beforeEach(() => {
  jest.useFakeTimers();
  jobResolvers = [];
  adapters = {
    fileSystem: { readBytes: async () => PDF_BYTES, deleteEntry: jest.fn(async () => {}) },
    pdfRenderer: { renderPdf: () => new Promise((resolve) => jobResolvers.push(resolve)) },
  };
});
afterEach(() => jest.useRealTimers());

/** Starts printHtml. `outcome` resolves to its result or to its error. */
async function startPrint(html = '') {
  const controller = new AbortController();
  const request = { html, page: getPageGeometry('a4'), signal: controller.signal };
  const outcome = printHtml(adapters, request).catch((error) => error);
  await jest.advanceTimersByTimeAsync(0);
  return { controller, outcome };
}

async function finishJob(index) {
  jobResolvers[index](PDF_URI);
  await jest.advanceTimersByTimeAsync(0);
}

describe('printHtml', () => {
  it('rejects with a UserError when the job never returns', async () => {
    const { outcome } = await startPrint();

    await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS);

    expect(await outcome).toMatchObject({
      name: 'UserError',
      message: expect.stringContaining('too long'),
    });
  });

  it('waits longer for longer HTML', async () => {
    const { outcome } = await startPrint('x'.repeat(5_000_000));

    await jest.advanceTimersByTimeAsync(5 * PRINT_TIMEOUT_MS);
    await finishJob(0);

    expect(await outcome).toBe(PDF_BYTES);
  });

  it('prints again after a timeout', async () => {
    await startPrint();
    await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS);

    const { outcome } = await startPrint();
    await finishJob(1);

    expect(await outcome).toBe(PDF_BYTES);
  });

  it('rejects on cancellation without waiting for the job', async () => {
    const { controller, outcome } = await startPrint();

    controller.abort();

    expect(await outcome).toMatchObject({ name: 'AbortError' });
  });

  it('deletes the file of a job that ends after cancellation', async () => {
    (await startPrint()).controller.abort();

    await finishJob(0);

    expect(adapters.fileSystem.deleteEntry).toHaveBeenCalledWith(PDF_URI);
  });

  it('starts the next job only after the cancelled one has ended', async () => {
    (await startPrint()).controller.abort();

    await startPrint();
    expect(jobResolvers).toHaveLength(1);
    await finishJob(0);
    expect(jobResolvers).toHaveLength(2);
  });

  it('never starts a job that was cancelled in the queue', async () => {
    await startPrint();
    (await startPrint()).controller.abort();

    await finishJob(0);

    expect(jobResolvers).toHaveLength(1);
  });
});
