import { createNodeAdapters } from '../../dev/fakes/createNodeAdapters';
import { buildEvent, buildPhotos } from '../../dev/testing/builders';
import { captureCard } from '../../dev/testing/captureCard';
import { corruptRootPage } from '../../dev/testing/corruptRootPage';
import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { searchIds } from '../../dev/testing/searchIds';
import { storeCardSeries } from '../../dev/testing/storeCardSeries';
import { storeActivity, storeCard } from '../../dev/testing/storeEntities';
import { deleteAllData } from '../../services/settings/deleteAllData';
import { countCards, deleteCardRows, getCards } from '../cards';

let source;
let card;
let activity;

beforeEach(async () => {
  source = await createTestRuntime();
  const photos = buildPhotos(1, { caption: 'Turbine blade' });
  card = await storeCard(source, { text: 'Turbine hall', photos });
  const events = [buildEvent({ note: 'Turbine idle' })];
  activity = await storeActivity(source, { title: 'Turbine test', events });
});

async function openCopy(databaseBytes) {
  return createTestRuntime(await createNodeAdapters({ databaseBytes }));
}

async function openWithCorruptedPage(name) {
  return openCopy(await corruptRootPage(source.adapters.database, name));
}

async function openAfterScript(sql) {
  await source.database.executeScript(sql);
  return openCopy(source.adapters.database.exportBytes());
}

describe.each([
  ['a page of search_index_data', () => openWithCorruptedPage('search_index_data')],
  ['a page of search_index_idx', () => openWithCorruptedPage('search_index_idx')],
  ['a page of search_index_docsize', () => openWithCorruptedPage('search_index_docsize')],
  ['a page of search_index_config', () => openWithCorruptedPage('search_index_config')],
  ['a page of search_documents', () => openWithCorruptedPage('search_documents')],
  [
    'the FTS5 records',
    () => openAfterScript("UPDATE search_index_data SET block = x'ffffffffff7f7f'"),
  ],
])('with corruption in %s', (description, openCorruptedCopy) => {
  let runtime;

  beforeEach(async () => {
    runtime = await openCorruptedCopy();
  });

  it('saves a card that is searchable', async () => {
    const cardId = await captureCard(runtime, { text: 'Gauge' });

    expect(await searchIds(runtime, 'gauge')).toEqual([cardId]);
  });

  it('finds the stored text', async () => {
    expect(await searchIds(runtime, 'hall')).toEqual([card.id]);
  });

  it('deletes a card', async () => {
    await deleteCardRows(runtime.database, [card.id]);

    expect(await countCards(runtime.database)).toBe(0);
  });

  it('leaves no text in the file after Delete all data', async () => {
    await deleteAllData(runtime);

    const fileText = Buffer.from(runtime.adapters.database.exportBytes()).toString('latin1');
    expect(/turbine/i.test(fileText)).toBe(false);
  });
});

describe('the rebuilt index', () => {
  it('holds activity titles, event notes and captions', async () => {
    const runtime = await openWithCorruptedPage('search_documents');

    expect(await searchIds(runtime, 'test')).toEqual([activity.id]);
    expect(await searchIds(runtime, 'idle')).toEqual([activity.events[0].id]);
    expect(await searchIds(runtime, 'blade')).toEqual([card.id]);
  });

  it('holds more cards than one batch', async () => {
    await storeCardSeries(source, 250);
    const runtime = await openWithCorruptedPage('search_documents');

    const rows = await runtime.database.getRows(
      'SELECT foldedText FROM search_documents WHERE cardId IS NOT NULL',
    );

    expect(rows).toHaveLength(251);
  });

  it('leaves no corrupted or unreferenced page', async () => {
    const runtime = await openWithCorruptedPage('search_index_data');

    await searchIds(runtime, 'hall');

    expect(await runtime.database.getRows('PRAGMA integrity_check')).toEqual([
      { integrity_check: 'ok' },
    ]);
  });
});

it('rejects and leaves the file unchanged if another table is corrupted', async () => {
  const runtime = await openWithCorruptedPage('card_tags');
  const readFile = () => Buffer.from(runtime.adapters.database.exportBytes());
  const initialFile = readFile();

  await expect(getCards(runtime.database, [card.id])).rejects.toThrow('malformed');

  expect(readFile().equals(initialFile)).toBe(true);
});
