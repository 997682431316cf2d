import { buildPhotos } from '../../../dev/testing/builders';
import { createTestRuntime, waitForPhotoTasks } from '../../../dev/testing/createTestRuntime';
import { transferEntities } from '../../../dev/testing/packets';
import { storeCard, storeReport, storeRunningActivity } from '../../../dev/testing/storeEntities';
import { waitForPendingCalls } from '../../../dev/testing/trackPendingCalls';
import {
  addCardPhoto,
  editCard,
  keepOnlyVersion,
  listCardTexts,
  returnEditedCard,
} from '../../../dev/testing/versions';
import { getPhotoUri } from '../../../models/photos/photo';
import { deleteCardRows } from '../../../storage/cards';
import { listReportItems } from '../../../storage/reportItems';
import { getReportContent } from '../../../storage/reports';
import { recordEvent } from '../../activities/activityTransitions';
import { restoreCountdownNotifications } from '../../activities/countdownNotifications';
import { openDraft } from '../../cards/drafts';
import { saveSummary } from '../../reports/saveSummary';
import { keepVersions } from '../keepVersions';
import { loadVersionSets } from '../loadVersionSets';

let author;
let colleague;

beforeEach(async () => {
  author = await createTestRuntime();
  colleague = await createTestRuntime();
});

async function listReportItemIds(report) {
  return (await listReportItems(author.database, report.id)).map((item) => item.itemId);
}

describe('keeping one version of a card', () => {
  let card;
  let copyId;

  beforeEach(async () => {
    card = await storeCard(author, { text: 'Width 2 mm', photos: buildPhotos(1) });
    copyId = await returnEditedCard(author, colleague, card, { text: 'Width 9 mm' });
  });

  async function getSummaryAfterKeepingCopy(text) {
    const report = await storeReport(author, [card]);
    await saveSummary(author, report.id, text);
    await keepOnlyVersion(author, copyId);
    return (await getReportContent(author.database, report.id)).summary.text;
  }

  async function loadChoiceOfCopy() {
    const [{ versions }] = await loadVersionSets(author);
    return { versions, keptVersion: versions[1] };
  }

  it('deletes the other version', async () => {
    await keepOnlyVersion(author, copyId);

    expect(await listCardTexts(author)).toEqual(['Width 9 mm']);
  });

  it('deletes the photo files of the other version', async () => {
    const { fileSystem } = author;

    await keepOnlyVersion(author, copyId);

    await waitForPhotoTasks(author);
    expect(fileSystem.getFileSize(getPhotoUri(fileSystem, card.photos[0].id, 'full'))).toBeNull();
  });

  it('gives it the other’s position in every report', async () => {
    const gate = await storeCard(author);
    const firstReport = await storeReport(author, [card, gate]);
    const secondReport = await storeReport(author, [gate, card]);

    await keepOnlyVersion(author, copyId);

    expect(await listReportItemIds(firstReport)).toEqual([copyId, gate.id]);
    expect(await listReportItemIds(secondReport)).toEqual([gate.id, copyId]);
  });

  it.each([0, 1])('gives version %i the earlier position in a report of both', async (index) => {
    const gate = await storeCard(author);
    const report = await storeReport(author, [card, gate, { id: copyId }]);
    const keptId = [card.id, copyId][index];

    await keepOnlyVersion(author, keptId);

    expect(await listReportItemIds(report)).toEqual([keptId, gate.id]);
  });

  it('keeps a summary’s citation of a photo that both versions have', async () => {
    expect(await getSummaryAfterKeepingCopy('It is wide (C1-P1).')).toBe('It is wide (C1-P1).');
  });

  it('removes a citation instead of pointing it at another picture with that number', async () => {
    await addCardPhoto(author, card.id, { takenAt: '2027-03-02T10:00:00.000Z' });
    await addCardPhoto(author, copyId, { takenAt: '2027-03-02T11:00:00.000Z' });

    expect(await getSummaryAfterKeepingCopy('It is wide (C1-P2).')).toBe('It is wide.');
  });

  it('is rejected if the other version was edited after it was shown', async () => {
    const choice = await loadChoiceOfCopy();
    await editCard(author, card.id, { text: 'Width 3 mm' });

    await expect(keepVersions(author, [choice])).rejects.toThrow('has just changed');
    expect(await listCardTexts(author)).toEqual(['Width 3 mm', 'Width 9 mm']);
  });

  it('is rejected if that version was deleted after it was shown', async () => {
    const choice = await loadChoiceOfCopy();
    await deleteCardRows(author.database, [copyId]);

    await expect(keepVersions(author, [choice])).rejects.toThrow('has just changed');
    expect(await listCardTexts(author)).toEqual(['Width 2 mm']);
  });

  it('is rejected while the other version is open in the editor', async () => {
    await openDraft(author, card.id);

    await expect(keepOnlyVersion(author, copyId)).rejects.toThrow('open for editing');
  });
});

describe('keeping the stopped version of a countdown', () => {
  let report;
  let copyId;

  beforeEach(async () => {
    const activity = await storeRunningActivity(author, { kind: 'countdown', durationSec: 3600 });
    await restoreCountdownNotifications(author);
    report = await storeReport(author, [activity]);
    await transferEntities(author, colleague, [activity]);
    await recordEvent(colleague, activity.id, 'stop');
    [copyId] = (await transferEntities(colleague, author, [activity])).activityIds;
  });

  it('puts it in the report', async () => {
    await keepOnlyVersion(author, copyId);

    expect(await listReportItemIds(report)).toEqual([copyId]);
  });

  it('cancels the notification of the running version', async () => {
    expect(author.notifications.getScheduledNotifications()).toHaveLength(1);

    await keepOnlyVersion(author, copyId);

    await waitForPendingCalls();
    expect(author.notifications.getScheduledNotifications()).toEqual([]);
  });
});
