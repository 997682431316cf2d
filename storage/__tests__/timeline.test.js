import { buildEvent } from '../../dev/testing/builders';
import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { storeActivity, storeCard } from '../../dev/testing/storeEntities';
import { deleteCardRows } from '../cards';
import { loadEntries, getTimelinePage } from '../entries';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

describe('getTimelinePage', () => {
  it('interleaves cards and events, newest first', async () => {
    const event = buildEvent({ at: '2027-03-01T11:00:00.000Z' });
    await storeActivity(runtime, { events: [event] });
    const olderCard = await storeCard(runtime, { createdAt: '2027-03-01T10:00:00.000Z' });
    const newerCard = await storeCard(runtime, { createdAt: '2027-03-01T12:00:00.000Z' });

    const { rows } = await getTimelinePage(runtime.database, null);

    expect(rows.map((row) => row.id)).toEqual([newerCard.id, event.id, olderCard.id]);
  });

  it('lists each row once when equal timestamps span two pages', async () => {
    const storedIds = [];
    for (let index = 0; index < 110; index += 1) {
      const { events } = await storeActivity(runtime, { events: [buildEvent()] });
      storedIds.push(events[0].id, (await storeCard(runtime)).id);
    }

    const firstPage = await getTimelinePage(runtime.database, null);
    const lastPage = await getTimelinePage(runtime.database, firstPage.nextCursor);

    const listedIds = [...firstPage.rows, ...lastPage.rows].map((row) => row.id);
    expect(listedIds.sort()).toEqual(storedIds.sort());
  });

  it('has no nextCursor on the last page', async () => {
    await storeCard(runtime);

    expect(await getTimelinePage(runtime.database, null)).toMatchObject({ nextCursor: null });
  });
});

describe('loadEntries', () => {
  it('omits a row whose card was deleted after it was listed', async () => {
    const card = await storeCard(runtime);
    const { rows } = await getTimelinePage(runtime.database, null);
    await deleteCardRows(runtime.database, [card.id]);

    expect(await loadEntries(runtime.database, rows)).toEqual([]);
  });
});
