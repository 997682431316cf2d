import { buildEvent, buildPhotos } from '../../dev/testing/builders';
import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { storeActivity, storeCard, storeReport } from '../../dev/testing/storeEntities';
import { deleteCardRows } from '../cards';
import { getItemRows, listReportItems } from '../reportItems';
import { listReportRows } from '../reports';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

describe('listReportRows', () => {
  it('counts the cards and activities of each report, newest first', async () => {
    const cards = [await storeCard(runtime, { photos: buildPhotos(2) }), await storeCard(runtime)];
    await storeReport(runtime, [...cards, await storeActivity(runtime)]);
    await storeReport(runtime, [], { createdAt: '2027-03-02T10:00:00.000Z' });

    expect(await listReportRows(runtime.database)).toMatchObject([
      { cardCount: 0, activityCount: 0 },
      { cardCount: 2, activityCount: 1 },
    ]);
  });

  it('takes the thumbnail from the first card that has a photo', async () => {
    const lastCard = await storeCard(runtime, { photos: buildPhotos(1) });
    const secondCard = await storeCard(runtime, { photos: buildPhotos(2) });
    await storeReport(runtime, [await storeCard(runtime), secondCard, lastCard]);

    const [row] = await listReportRows(runtime.database);

    expect(row.thumbnailPhotos).toMatchObject([{ id: secondCard.photos[0].id }]);
  });
});

describe('listReportItems', () => {
  it('closes the gap that a deleted card leaves', async () => {
    const cards = [await storeCard(runtime), await storeCard(runtime)];
    const report = await storeReport(runtime, cards);

    await deleteCardRows(runtime.database, [cards[0].id]);

    expect(await listReportItems(runtime.database, report.id)).toMatchObject([
      { itemId: cards[1].id, sortOrder: 1 },
    ]);
  });
});

describe('getItemRows', () => {
  async function getSummary(itemType, { id }) {
    const [summary] = await getItemRows(runtime.database, [{ itemType, itemId: id }]);
    return summary;
  }

  it('reads only the start of a long text, after leading white space', async () => {
    const card = await storeCard(runtime, { text: `\n ${'a'.repeat(40_000)}` });

    expect((await getSummary('card', card)).excerpt).toBe('a'.repeat(200));
  });

  it('counts the event photos of an activity', async () => {
    const events = [buildEvent({ photos: buildPhotos(2) })];
    const activity = await storeActivity(runtime, { events });

    expect((await getSummary('activity', activity)).photoCount).toBe(2);
  });

  it('omits an item that does not exist', async () => {
    expect(await getSummary('card', { id: 'deleted' })).toBeUndefined();
  });
});
