import { getReferencedShortIds } from '../../../models/photos/photoReferences';
import { loadEntries, getTimelinePage } from '../../../storage/entries';
import { createTestRuntime } from '../../testing/createTestRuntime';
import { storeCard } from '../../testing/storeEntities';
import { createSamplePhoto } from '../createSamplePhoto';
import { loadSampleData } from '../loadSampleData';

async function loadTimelineEntries(runtime) {
  await loadSampleData(runtime, createSamplePhoto);
  const { rows } = await getTimelinePage(runtime.database, null);
  return loadEntries(runtime.database, rows);
}

describe('loadSampleData', () => {
  it('stores cards of every gpsSource', async () => {
    const entries = await loadTimelineEntries(await createTestRuntime());

    const gpsSources = entries.filter(({ card }) => card).map(({ card }) => card.gpsSource);
    expect(new Set(gpsSources)).toEqual(new Set(['device', 'inherited', 'none']));
  });

  it('stores a converted photo for each reference in a card text or event note', async () => {
    const entries = await loadTimelineEntries(await createTestRuntime());

    const owners = entries.map(({ card, event }) => card ?? event);
    expect(owners.map(({ photos }) => photos)).toMatchObject(
      owners.map(({ text, note }) =>
        getReferencedShortIds(text ?? note ?? '').map((shortId) => ({ shortId, status: 'ready' })),
      ),
    );
  });

  it('adds nothing to a database that holds a card', async () => {
    const runtime = await createTestRuntime();
    await storeCard(runtime);

    expect(await loadTimelineEntries(runtime)).toHaveLength(1);
  });
});
