import { once } from 'node:events';
import http from 'node:http';
import { PDFDocument } from '@cantoo/pdf-lib';
import { readPdfText } from '../../testing/readPdfText';
import { createNodeAdapters } from '../createNodeAdapters';

let adapters;
let photoUri;

beforeAll(async () => {
  adapters = await createNodeAdapters();
  [{ uri: photoUri }] = await adapters.imagePicker.takePhoto();
});

afterEach(() => jest.useRealTimers());

afterAll(() => adapters.dispose());

async function renderHtml(html) {
  const marginsPt = { top: 36, right: 36, bottom: 36, left: 36 };
  const uri = await adapters.pdfRenderer.renderPdf({
    html,
    widthPt: 612,
    heightPt: 792,
    marginsPt,
  });
  return Buffer.from(await adapters.fileSystem.readBytes(uri));
}

async function isJpegEmbedded(imageUri) {
  const pdfBytes = await renderHtml(`<img src="${imageUri}">`);
  return pdfBytes.includes('/DCTDecode');
}

describe('pdfRenderer fake', () => {
  it('sizes pages in points', async () => {
    const pdf = await PDFDocument.load(await renderHtml('<p>Pump</p>'));

    expect(pdf.getPage(0).getSize()).toEqual({ width: 612, height: 792 });
  });

  it('loads a data: image', async () => {
    const base64 = Buffer.from(await adapters.fileSystem.readBytes(photoUri)).toString('base64');

    expect(await isJpegEmbedded(`data:image/jpeg;base64,${base64}`)).toBe(true);
  });

  it('loads no file:// image', async () => {
    expect(await isJpegEmbedded(photoUri)).toBe(false);
  });

  it('sends no network request', async () => {
    const handleRequest = jest.fn((request, response) => response.end());
    const server = http.createServer(handleRequest).listen(0, '127.0.0.1');
    await once(server, 'listening');

    await renderHtml(`<img src="http://127.0.0.1:${server.address().port}/photo.jpg">`);
    server.close();

    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('prints a blank page for HTML over 15 MiB, as Android does', async () => {
    const bytes = await renderHtml(`<p>Pump</p><!--${'漏'.repeat(5 * 1024 * 1024)}-->`);

    expect(await readPdfText(bytes)).toBe('');
  });

  it('rejects a concurrent call', async () => {
    const firstRender = renderHtml('<p>First</p>');

    await expect(renderHtml('<p>Second</p>')).rejects.toThrow('Concurrent renderPdf calls');
    await firstRender;
  });

  it('renders under fake timers', async () => {
    jest.useFakeTimers();

    const pdfBytes = await renderHtml('<p>Pump</p>');

    expect(pdfBytes.toString('ascii', 0, 5)).toBe('%PDF-');
  });
});
