// Every later release must read these files. dev/scripts/writeReleaseFixture.js wrote them.
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { restoreFromPaths } from '../../dev/testing/backups/backupSteps';
import { createReleaseAdapters } from '../../dev/testing/createReleaseAdapters';
import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { assertIntegrity } from '../../dev/testing/faults/readStoredState';
import { relaunchApp } from '../../dev/testing/relaunchApp';
import { EXPECTED_CONTENT } from '../../dev/testing/releases/expectedContent';
import { searchIds } from '../../dev/testing/searchIds';
import { applyPhotoEdits } from '../../models/photos/photo';
import { getLogoUri } from '../../models/reports/letterhead';
import { describeOutdatedSummary } from '../../models/reports/outdatedSummary';
import { EMPTY_FILTER } from '../../models/search/cardFilter';
import { getActivities, listActivityIds } from '../../storage/activities';
import { getBackupState } from '../../storage/backupState';
import { listCardIds, getCards } from '../../storage/cards';
import { listEntityIds } from '../../storage/database';
import { getDraft } from '../../storage/draft';
import { listOutdatedPhotoIds } from '../../storage/photos';
import { getReportContent, getSummaryDraft, listReportRows } from '../../storage/reports';
import { getSearchPage } from '../../storage/search';
import { getLabels, getLetterhead, getSettings } from '../../storage/settings';
import { isCompleteJpeg } from '../../utils/imageFiles';
import { importPacket } from '../packets/importPacket';
import { loadVersionSets } from '../packets/loadVersionSets';
import { openPacket } from '../packets/openPacket';
import { removeLogo } from '../reports/logo';

let runtime;

function getFixturePath(version, name) {
  return path.join(__dirname, '../../dev/testing/releases', version, name);
}

function openReleasePacket(version) {
  return openPacket(runtime, pathToFileURL(getFixturePath(version, 'packet.ctxpkt')).href);
}

async function openReleaseDatabase(version) {
  const adapters = await createReleaseAdapters(version);
  runtime = await createTestRuntime(adapters);
  await relaunchApp(adapters);
}

async function importReleasePacket(version) {
  runtime = await createTestRuntime();
  await importPacket(runtime, await openReleasePacket(version));
}

async function restoreReleaseBackup(version) {
  runtime = await createTestRuntime();
  await restoreFromPaths(runtime, [getFixturePath(version, 'backup')]);
}

async function getOldestReportContent() {
  const { reportIds } = await listEntityIds(runtime.database);
  return getReportContent(runtime.database, reportIds[0]);
}

describe.each([
  ['database', '1.0.0', openReleaseDatabase],
  ['packet', '1.0.0', importReleasePacket],
  ['database', '1.1.0', openReleaseDatabase],
  ['packet', '1.1.0', importReleasePacket],
  ['backup', '1.1.0', restoreReleaseBackup],
])('the items in the %s of release %s', (name, version, openRelease) => {
  const { cards, activities } = EXPECTED_CONTENT[version];

  beforeEach(() => openRelease(version));

  it('have every rendition of every photo', async () => {
    // assertIntegrity accepts no file other than a rendition.
    await removeLogo(runtime);

    await assertIntegrity(runtime);
  });

  it('include its cards', async () => {
    const cardIds = await listCardIds(runtime.database, EMPTY_FILTER);

    expect(await getCards(runtime.database, cardIds)).toMatchObject(cards);
  });

  it('include its activities', async () => {
    const activityIds = await listActivityIds(runtime.database);

    expect(await getActivities(runtime.database, activityIds)).toMatchObject(activities);
  });

  it('are searchable', async () => {
    const query = { terms: ['VALVE'], filter: EMPTY_FILTER };

    const { entries } = await getSearchPage(runtime.database, query, null);

    expect(entries).toMatchObject([{ type: 'event' }]);
  });

  it('make every item of the packet a duplicate', async () => {
    const { items } = await openReleasePacket(version);

    const itemCount = cards.length + activities.length;
    expect(items.map((item) => item.status)).toEqual(Array(itemCount).fill('duplicate'));
  });
});

describe.each([
  ['database', '1.0.0', openReleaseDatabase],
  ['database', '1.1.0', openReleaseDatabase],
  ['backup', '1.1.0', restoreReleaseBackup],
])('the %s of release %s', (name, version, openRelease) => {
  const { settings, report, summary, reportItems } = EXPECTED_CONTENT[version];

  beforeEach(() => openRelease(version));

  it('has its settings', async () => {
    expect(await getSettings(runtime.database)).toMatchObject(settings);
  });

  it('has its report', async () => {
    expect(await getOldestReportContent()).toMatchObject({ report, summary, items: reportItems });
  });
});

describe.each([
  ['database', openReleaseDatabase],
  ['backup', restoreReleaseBackup],
])('what release 1.1.0 added to its %s', (name, openRelease) => {
  beforeEach(() => openRelease('1.1.0'));

  it('includes the letterhead', async () => {
    expect(await getLetterhead(runtime.database)).toMatchObject({
      companyName: 'Lakeside Surveys',
      companyDetails: '1 Mill Road\nLakeside',
      logoWidth: 64,
      logoHeight: 48,
    });
  });

  it('includes the logo file', async () => {
    const { database, fileSystem } = runtime;
    const { logoId } = await getLetterhead(database);

    expect(await isCompleteJpeg(fileSystem, getLogoUri(fileSystem, logoId))).toBe(true);
  });

  it('includes a searchable caption', async () => {
    expect(await searchIds(runtime, 'flange')).toHaveLength(1);
  });

  it('includes the summary draft', async () => {
    const { report } = await getOldestReportContent();

    expect(await getSummaryDraft(runtime.database, report.id)).toBe('- The seal still leaks');
  });

  it('includes a summary hash that matches its report', async () => {
    const content = await getOldestReportContent();

    expect(content.summary.contentHash).toEqual(expect.any(String));
    expect(await describeOutdatedSummary(content)).toBeNull();
  });

  it('includes a report with a proposed title', async () => {
    expect(await listReportRows(runtime.database)).toMatchObject([
      { title: 'Northside Water field report', cardCount: 4, activityCount: 2 },
      { title: 'Pump house inspection' },
    ]);
  });

  it('includes the versions that await a choice, each with its successor', async () => {
    expect(await loadVersionSets(runtime)).toMatchObject([
      { successor: { card: { text: 'Floor is dry' } } },
      { successor: { activity: { events: [{ note: 'Grout poured' }, { note: null }] } } },
    ]);
  });
});

describe('the state of an installation', () => {
  it.each(['1.0.0', '1.1.0'])('has the draft of release %s', async (version) => {
    await openReleaseDatabase(version);

    const draft = await getDraft(runtime.database);

    const photos = applyPhotoEdits(draft.photos, draft.photoEdits);
    expect({ ...draft, photos }).toMatchObject(EXPECTED_CONTENT[version].draft);
  });

  it('has the last backup of release 1.1.0', async () => {
    await openReleaseDatabase('1.1.0');

    expect(await getBackupState(runtime.database)).toEqual({
      backupName: expect.stringContaining('Field notes backup 2027-01-04'),
      lastBackupAt: '2027-01-04T16:06:00.000Z',
      changedCardCount: 1,
    });
  });

  it('draws the markup that release 1.1.0 left outdated', async () => {
    const { adapters, database } = await createTestRuntime(await createReleaseAdapters('1.1.0'));
    expect(await listOutdatedPhotoIds(database)).toHaveLength(1);

    await relaunchApp(adapters);

    expect(await listOutdatedPhotoIds(database)).toEqual([]);
  });

  it('gets the labels from the backup of release 1.1.0', async () => {
    await restoreReleaseBackup('1.1.0');

    expect(await getLabels(runtime.keyValueStore)).toEqual({ group: 'Client', subgroup: 'Site' });
  });
});
