import { PDFDocument } from '@cantoo/pdf-lib';
import { createNodeAdapters } from '../../../dev/fakes/createNodeAdapters';
import { buildCard, buildPhotos } from '../../../dev/testing/builders';
import { createReportDocument } from '../../../dev/testing/createReportDocument';
import { listCacheFiles } from '../../../dev/testing/listCacheFiles';
import { pdfExporter } from '../index';
import { listImagePlacements } from '../listImagePlacements';

const PHOTO_COUNT = 3;

let adapters;
let document;
let renderPdf;
let outputDirectory;

const renderChangedHtml = (changeHtml) => (request) =>
  renderPdf({ ...request, html: changeHtml(request.html) });

const FAULTS = Object.entries({
  rejects: () => Promise.reject(new Error('An error occurred while writing the PDF data')),
  'prints a blank page': renderChangedHtml(() => ''),
  'loses a photo': renderChangedHtml((html) => html.replace(/<img class="photo".*?>/, '')),
  'loses the last text': renderChangedHtml((html) => html.slice(0, html.lastIndexOf('Last line'))),
  async 'writes an empty file'() {
    const uri = `${adapters.fileSystem.cacheDirectory}empty.pdf`;
    await adapters.fileSystem.writeBytes(uri, new Uint8Array(0));
    return uri;
  },
});

beforeAll(async () => {
  adapters = await createNodeAdapters();
  ({ renderPdf } = adapters.pdfRenderer);
  outputDirectory = `${adapters.fileSystem.cacheDirectory}output/`;
  document = await createReportDocument(adapters.fileSystem, {
    entities: [
      buildCard({ photos: buildPhotos(PHOTO_COUNT) }),
      buildCard({ text: 'First line\nLast line' }),
    ],
  });
});
beforeEach(async () => {
  adapters.pdfRenderer.renderPdf = jest.fn(renderPdf);
  await adapters.fileSystem.createDirectory(outputDirectory);
});
afterEach(() => adapters.fileSystem.deleteEntry(outputDirectory));
afterAll(() => adapters.dispose());

function exportPdf(options) {
  return pdfExporter.writeFiles({ document, adapters, outputDirectory, ...options });
}

describe.each(FAULTS)('a print job that %s', (_, renderWithFault) => {
  it('is repeated up to twice, and gives a PDF with every photo', async () => {
    adapters.pdfRenderer.renderPdf
      .mockImplementationOnce(renderWithFault)
      .mockImplementationOnce(renderWithFault);

    const [{ uri }] = await exportPdf();

    const pdf = await PDFDocument.load(await adapters.fileSystem.readBytes(uri));
    expect(pdf.getPages().flatMap(listImagePlacements)).toHaveLength(PHOTO_COUNT);
  });

  it('ends with a message and no file after three attempts', async () => {
    adapters.pdfRenderer.renderPdf.mockImplementation(renderWithFault);

    await expect(exportPdf()).rejects.toMatchObject({
      name: 'UserError',
      message: 'The phone could not make a complete PDF. Try again, or choose DOCX.',
    });
    expect(adapters.pdfRenderer.renderPdf).toHaveBeenCalledTimes(3);
    expect(await listCacheFiles(adapters.fileSystem)).toEqual([]);
  });
});

describe('a slow print job', () => {
  let controller;
  let fractions;
  let outcome;
  let slowRenderer;

  beforeEach(async () => {
    jest.useFakeTimers();
    controller = new AbortController();
    fractions = [];
    slowRenderer = { renderPdf: jest.fn(() => new Promise(() => {})) };
    outcome = exportPdf({
      adapters: { ...adapters, pdfRenderer: slowRenderer },
      onProgress: (fraction) => fractions.push(fraction),
      signal: controller.signal,
    }).catch((error) => error);
    await jest.advanceTimersByTimeAsync(10_000);
  });
  afterEach(() => jest.useRealTimers());

  it('reports increasing progress', () => {
    expect(fractions.length).toBeGreaterThan(10);
    expect(fractions.filter((fraction, index) => fraction <= fractions[index - 1])).toEqual([]);
  });

  it('is cancelled without waiting for the job', async () => {
    controller.abort();

    expect(await outcome).toMatchObject({ name: 'AbortError' });
  });

  it('is not repeated after the timeout', async () => {
    await jest.runAllTimersAsync();

    expect((await outcome).message).toContain('too long');
    expect(slowRenderer.renderPdf).toHaveBeenCalledTimes(1);
  });
});
