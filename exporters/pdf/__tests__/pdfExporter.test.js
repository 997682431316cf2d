import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { createNodeAdapters } from '../../../dev/fakes/createNodeAdapters';
import { buildActivity, buildCard, buildEvent, buildPhotos } from '../../../dev/testing/builders';
import { EXPORT_DATE } from '../../../dev/testing/createReportDocument';
import { exportEntities } from '../../../dev/testing/exportEntities';
import { pdfExporter } from '../index';
import { appendPages, createMergedPdf, loadPrintedPdf } from '../mergePdf';

let adapters;

beforeAll(async () => {
  adapters = await createNodeAdapters();
});
afterAll(() => adapters.dispose());

async function exportPdf(options) {
  const renderPdf = jest.spyOn(adapters.pdfRenderer, 'renderPdf').mockClear();
  const [{ uri }] = (await exportEntities(adapters, pdfExporter, options)).files;
  const bytes = await adapters.fileSystem.readBytes(uri);
  await adapters.fileSystem.deleteEntry(uri);
  return {
    ...(await loadPrintedPdf(bytes)),
    pdf: await PDFDocument.load(bytes, { updateMetadata: false }),
    batchPhotoCounts: renderPdf.mock.calls.map(([{ html }]) => html.split('<img').length - 1),
  };
}

function listLinkTargets(page) {
  const annotationRefs = page.node.Annots()?.asArray() ?? [];
  return annotationRefs.map((ref) => page.doc.context.lookup(ref).get(PDFName.of('Dest')));
}

describe('pdfExporter', () => {
  it('writes the title, the author and the export date as metadata', async () => {
    const { pdf } = await exportPdf({ report: { title: 'Unit 3/4: 漏水 🔧', preparedBy: 'Dana' } });

    expect([pdf.getTitle(), pdf.getAuthor(), pdf.getCreationDate()]).toEqual([
      'Unit 3/4: 漏水 🔧',
      'Dana',
      EXPORT_DATE,
    ]);
  });

  it('writes no date as metadata with timestamps off', async () => {
    const { pdf } = await exportPdf({ report: { includeTimestamps: false } });

    expect([pdf.getCreationDate(), pdf.getModificationDate()]).toEqual([undefined, undefined]);
  });

  it.each([
    ['a4', 595, 842],
    ['letter', 612, 792],
  ])('prints one card on one %s page', async (paperSize, width, height) => {
    const { pages } = await exportPdf({ report: { paperSize } });

    expect(pages.map((page) => page.getSize())).toEqual([
      { width: expect.closeTo(width, -1), height: expect.closeTo(height, -1) },
    ]);
  });

  it('splits an activity with more photos than a batch between its events', async () => {
    const photos = buildPhotos(36);
    const events = [0, 12, 24].map((start) =>
      buildEvent({ photos: photos.slice(start, start + 12) }),
    );

    const { batchPhotoCounts, positions } = await exportPdf({
      entities: [buildActivity({ events })],
    });

    expect(Math.max(...batchPhotoCounts)).toBe(24);
    expect([...positions.keys()].filter((anchor) => anchor.startsWith('Photo_'))).toHaveLength(36);
  });

  it('is imported without evaluating pdf-lib', () => {
    const createModule = jest.fn(() => ({}));
    jest.isolateModules(() => {
      jest.doMock('@cantoo/pdf-lib', createModule);
      require('../../registry');
      jest.dontMock('@cantoo/pdf-lib');
    });

    expect(createModule).not.toHaveBeenCalled();
  });
});

describe('a PDF of several batches', () => {
  let result;

  beforeAll(async () => {
    const entities = Array.from({ length: 9 }, () =>
      buildCard({ text: 'Leak [P7].', photos: buildPhotos(7) }),
    );
    result = await exportPdf({
      entities,
      report: { aiOverview: true },
      summary: { text: 'See C9-P7.' },
    });
  });

  it('has a destination on one of its pages for every link', () => {
    const anchors = new Set(result.pages.flatMap(listLinkTargets).map((name) => name.decodeText()));

    // Each card has a heading, seven photos and one reference.
    expect(anchors.size).toBe(9 * 9);
    expect(
      [...anchors].filter((anchor) => !(result.positions.get(anchor)?.pageIndex >= 0)),
    ).toEqual([]);
  });

  it('links from page 1 to a photo of the last batch', () => {
    expect(result.batchPhotoCounts.length).toBeGreaterThan(1);
    expect(listLinkTargets(result.pages[0])).toContain(PDFName.of('Photo_C9_P7'));
    expect(result.positions.get('Photo_C9_P7').pageIndex).toBe(result.pages.length - 1);
  });
});

describe('appendPages', () => {
  it('keeps a link that names its target page directly', async () => {
    const source = await PDFDocument.create();
    const [firstPage, secondPage] = [source.addPage(), source.addPage()];
    const link = source.context.obj({ Subtype: 'Link', Dest: [secondPage.ref, 'Fit'] });
    firstPage.node.addAnnot(source.context.register(link));
    const printed = await loadPrintedPdf(await source.save());
    const mergedPdf = await createMergedPdf({ title: 'Title' });

    appendPages(mergedPdf, printed, { pages: printed.pages, anchors: [] });

    expect(listLinkTargets(mergedPdf.getPage(0))[0].get(0)).toBe(mergedPdf.getPage(1).ref);
  });
});
