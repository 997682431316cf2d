import { buildPhotos, DEVICE_LOCATION } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { storeCard, storeReport } from '../../../dev/testing/storeEntities';
import { createCardItem } from '../../../models/item';
import { updateCardContent, updateCardLocation } from '../../../storage/cards';
import { replaceReportItems } from '../../../storage/reportItems';
import { setSummaryDraft, updateReport } from '../../../storage/reports';
import { deleteCards } from '../../cards/deleteCards';
import { addReportItems } from '../addReportItems';
import { getExportWarnings } from '../getExportWarnings';
import { saveSummary } from '../saveSummary';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

describe('summaryMessage', () => {
  let cards;
  let reportId;

  beforeEach(async () => {
    cards = [await storeCard(runtime), await storeCard(runtime, { photos: buildPhotos(1) })];
    reportId = (await storeReport(runtime, cards)).id;
    await saveSummary(runtime, reportId, 'Seal leaks. Roof needs tiles, see C2-P1.');
  });

  const getMessage = async () => (await getExportWarnings(runtime, reportId)).summaryMessage;
  const reverseItems = () =>
    replaceReportItems(runtime.database, reportId, cards.map(createCardItem).reverse());
  const editCard = (changes) => updateCardContent(runtime.database, { ...cards[0], ...changes });
  const addCard = async () =>
    addReportItems(runtime, reportId, [createCardItem(await storeCard(runtime))]);

  it('names the citation of a deleted card', async () => {
    await deleteCards(runtime, [cards[1].id]);

    expect(await getMessage()).toMatch(/^The summary is outdated.*C2-P1 in “Roof needs tiles”/);
  });

  it.each([
    ['the order changes', reverseItems],
    ['a card is added', addCard],
    ['a card that is not cited is deleted', () => deleteCards(runtime, [cards[0].id])],
    ['a text changes', () => editCard({ text: 'Seal replaced' })],
    ['a tag is added', () => editCard({ tags: ['urgent'] })],
  ])('calls the summary outdated after %s', async (_, changeReport) => {
    await changeReport();

    expect(await getMessage()).toMatch(/^The summary is outdated/);
  });

  it.each([
    ['a GPS fix arrives', () => updateCardLocation(runtime.database, cards[0].id, DEVICE_LOCATION)],
    ['a setting changes', () => updateReport(runtime.database, reportId, { layout: 'compact' })],
  ])('is null after %s', async (_, changeReport) => {
    await changeReport();

    expect(await getMessage()).toBeNull();
  });

  it('is null if exports leave the outdated summary out', async () => {
    await reverseItems();

    await updateReport(runtime.database, reportId, { includeSummary: false });

    expect(await getMessage()).toBeNull();
  });

  it('mentions a draft that was never saved', async () => {
    await setSummaryDraft(runtime.database, reportId, 'Seal leaks badly');

    expect(await getMessage()).toMatch(/^The summary has unsaved changes/);
  });
});

describe('versionMessage', () => {
  let olderCard;
  let newerCard;

  beforeEach(async () => {
    olderCard = await storeCard(runtime);
    newerCard = await storeCard(runtime, {
      originId: olderCard.id,
      updatedAt: '2027-03-02T10:00:00.000Z',
    });
  });

  async function getMessage(cards) {
    return (await getExportWarnings(runtime, (await storeReport(runtime, cards)).id))
      .versionMessage;
  }

  it('names both versions of a card', async () => {
    expect(await getMessage([newerCard, olderCard])).toContain(
      'card 2 is an older version of card 1',
    );
  });

  it('names a card whose newer version is not in the report', async () => {
    expect(await getMessage([olderCard])).toBe('This report holds the older version of card 1.');
  });

  it('is null if the report holds only the newer one', async () => {
    expect(await getMessage([newerCard])).toBeNull();
  });
});
