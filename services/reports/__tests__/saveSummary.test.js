import { buildPhotos } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { readJsonFile } from '../../../dev/testing/readFiles';
import { readZipEntries } from '../../../dev/testing/readZipEntries';
import { storeCard, storeReport } from '../../../dev/testing/storeEntities';
import { createCardItem } from '../../../models/item';
import { moveItem } from '../../../models/reports/reportItems';
import { listReportItems, replaceReportItems } from '../../../storage/reportItems';
import { getReportContent } from '../../../storage/reports';
import { deleteCards } from '../../cards/deleteCards';
import { addReportItems } from '../addReportItems';
import { exportReport } from '../exportReport';
import { loadReportDocument } from '../loadReportDocument';
import { saveSummary } from '../saveSummary';

let runtime;
let cards;
let reportId;

beforeEach(async () => {
  runtime = await createTestRuntime();
  cards = await Promise.all(
    ['Roof', 'Gauge', 'Seal'].map((text) => storeCard(runtime, { text, photos: buildPhotos(1) })),
  );
  reportId = (await storeReport(runtime, cards)).id;
  await saveSummary(runtime, reportId, 'Seal leaks (C3-P1).');
});

async function getSummary() {
  return (await getReportContent(runtime.database, reportId)).summary;
}

async function exportFile(format) {
  return (await exportReport(runtime, { reportId, format })).files[0].uri;
}

async function moveLastItemToStart() {
  const items = await listReportItems(runtime.database, reportId);
  await replaceReportItems(runtime.database, reportId, moveItem(items, 2, 0));
}

function stripTags(markup) {
  return String(markup).replace(/<[^>]*>/g, '');
}

describe('saveSummary', () => {
  it('records the style that the text has', async () => {
    await saveSummary(runtime, reportId, 'Findings:\n- Seal leaks');

    expect((await getSummary()).style).toBe('bullets');
  });

  it('removes the summary if the text is blank', async () => {
    await saveSummary(runtime, reportId, ' \n');

    expect(await getSummary()).toBeNull();
  });

  it('saves an ID that no photo has as text', async () => {
    await saveSummary(runtime, reportId, 'Breaker C7-P4');

    expect((await getSummary()).text).toBe('Breaker C7-P4');
  });

  it('rejects text over the length limit', async () => {
    await expect(saveSummary(runtime, reportId, 'a'.repeat(50_001))).rejects.toThrow(
      /^Maximum 50,000/,
    );
  });

  it('drops the citation of a card that is deleted later', async () => {
    await deleteCards(runtime, [cards[2].id]);

    expect((await getSummary()).text).toBe('Seal leaks.');
  });
});

describe('a summary that cites C3-P1, after card 3 moved to position 1', () => {
  beforeEach(moveLastItemToStart);

  it('cites C1-P1 in the DOCX', async () => {
    const entries = await readZipEntries(runtime.fileSystem, await exportFile('docx'));

    expect(stripTags(entries['word/document.xml'])).toContain('Seal leaks (C1-P1).');
  });

  it('cites C1-P1 in the JSON', async () => {
    const { reports } = await readJsonFile(runtime.fileSystem, await exportFile('json'));

    expect(reports[0].summary.text).toBe('Seal leaks (C1-P1).');
  });

  it('cites C1-P1 in the HTML that is printed as the PDF', async () => {
    const renderPdf = jest.spyOn(runtime.pdfRenderer, 'renderPdf');

    await exportFile('pdf');

    expect(stripTags(renderPdf.mock.calls[0][0].html)).toContain('Seal leaks (C1-P1).');
  });
});

describe('a name that resembles a photo ID', () => {
  it('is not rewritten by a reorder', async () => {
    await saveSummary(runtime, reportId, 'Column C2 - P1');

    await moveLastItemToStart();

    expect((await getSummary()).text).toBe('Column C2 - P1');
  });

  it('does not become a citation when a photo gets that ID', async () => {
    await saveSummary(runtime, reportId, 'Breaker C4-P1 (C1-P1)');
    const card = await storeCard(runtime, { photos: buildPhotos(1) });

    await addReportItems(runtime, reportId, [createCardItem(card)]);

    expect((await loadReportDocument(runtime, reportId)).summaryReferences).toEqual(['C1-P1']);
  });
});
