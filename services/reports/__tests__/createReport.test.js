import { buildEvent } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { storeActivity, storeCard, storeReport } from '../../../dev/testing/storeEntities';
import { renameGroup } from '../../../storage/groups';
import { listReportItemRows, replaceReportItems } from '../../../storage/reportItems';
import { getReport, listReportRows, setSummaryDraft } from '../../../storage/reports';
import { createProposedReport } from '../createReport';
import { loadReportDocument } from '../loadReportDocument';
import { recordExport } from '../recordExport';
import { saveReportFields } from '../saveReportFields';
import { saveSummary } from '../saveSummary';

const NOW = new Date(2027, 2, 1, 20);

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

function storeTodayCard(text, hour, overrides) {
  const createdAt = `2027-03-01T${hour}:00:00.000Z`;
  return storeCard(runtime, { text, createdAt, originDeviceId: runtime.deviceId, ...overrides });
}

async function createProposal() {
  const { reportId, omissions } = await createProposedReport(runtime, NOW);
  const items = await listReportItemRows(runtime.database, reportId);
  const report = await getReport(runtime.database, reportId);
  return { report, omissions, excerpts: items.map((item) => item.excerpt) };
}

describe('proposed items', () => {
  it('are the cards of the last used group, oldest first', async () => {
    await storeTodayCard('Valve', 15, { groupName: 'Northside' });
    await storeTodayCard('Roof', 14, { groupName: 'Harbor' });
    await storeTodayCard('Pump', 13, { groupName: 'Northside' });

    expect((await createProposal()).excerpts).toEqual(['Pump', 'Valve']);
  });

  it('keep the last used group when a later card has no group', async () => {
    await storeTodayCard('Pump', 13, { groupName: 'Northside' });
    await storeTodayCard('Buy gaskets', 14);

    expect((await createProposal()).excerpts).toEqual(['Pump']);
  });

  it('keep the last used group when a later card was imported', async () => {
    await storeTodayCard('Pump', 13, { groupName: 'Northside' });
    await storeTodayCard('Roof', 14, { groupName: 'Harbor', originDeviceId: 'other-device' });

    expect((await createProposal()).excerpts).toEqual(['Pump']);
  });

  it('are the cards without a group if no group was used today', async () => {
    await storeTodayCard('Roof', 13, {
      groupName: 'Harbor',
      createdAt: '2027-02-20T16:00:00.000Z',
    });
    await storeTodayCard('Pump', 13);

    expect((await createProposal()).excerpts).toEqual(['Pump']);
  });

  it('include an activity at the time of its first event', async () => {
    await storeTodayCard('Pump', 13, { groupName: 'Northside' });
    await storeTodayCard('Valve', 15, { groupName: 'Northside' });
    await storeActivity(runtime, { events: [buildEvent({ at: '2027-03-01T14:00:00.000Z' })] });

    expect((await createProposal()).excerpts).toEqual(['Pump', 'Pump test', 'Valve']);
  });

  it('include a card made today from an earlier photo', async () => {
    const times = { createdAt: '2027-01-10T16:00:00.000Z', enteredAt: NOW.toISOString() };
    await storeTodayCard('Pump', 13, times);

    expect(await createProposal()).toMatchObject({ excerpts: ['Pump'], omissions: null });
  });

  it('include only the newer of two versions', async () => {
    const { id: originId } = await storeTodayCard('Width 2 mm', 13);
    await storeTodayCard('Width 9 mm', 13, { originId, updatedAt: '2027-03-01T15:00:00.000Z' });

    expect(await createProposal()).toMatchObject({ excerpts: ['Width 9 mm'], omissions: null });
  });

  it('exclude an activity of another group', async () => {
    await storeTodayCard('Pump', 13, { groupName: 'Northside' });
    await storeActivity(runtime, { groupName: 'Harbor' });

    expect((await createProposal()).excerpts).toEqual(['Pump']);
  });
});

describe('omissions', () => {
  it('list the other items of today and count the cards of other days', async () => {
    await storeCard(runtime, { createdAt: '2027-02-20T16:00:00.000Z' });
    const omittedCard = await storeTodayCard('Roof', 12, { groupName: 'Harbor' });
    await storeTodayCard('Pump', 13, { groupName: 'Northside' });

    expect((await createProposal()).omissions).toMatchObject({
      todayItems: [{ itemId: omittedCard.id }],
      otherDayCardCount: 1,
    });
  });

  it('are null if the report holds every card', async () => {
    await storeTodayCard('Pump', 13);

    expect((await createProposal()).omissions).toBeNull();
  });
});

describe('a new report', () => {
  it('is titled after its group, without a date', async () => {
    await storeTodayCard('Pump', 13, { groupName: 'Northside' });

    expect((await createProposal()).report.title).toBe('Northside field report');
  });

  it('copies the author, paper size and photos per row of the newest report', async () => {
    const expectedFields = { preparedBy: 'Dana Ruiz', paperSize: 'letter', photosPerRow: 3 };
    await storeReport(runtime, [], expectedFields);
    await storeReport(runtime, [], { createdAt: '2027-01-01T10:00:00.000Z' });

    expect((await createProposal()).report).toMatchObject(expectedFields);
  });

  it('is compact with a card list, although an existing report is detailed', async () => {
    await storeReport(runtime, [], { layout: 'detailed' });

    expect((await createProposal()).report).toMatchObject({
      layout: 'compact',
      includeCardList: true,
    });
  });

  it('has the layout that was chosen last, also in an older report', async () => {
    const olderReport = await storeReport(runtime, [], { createdAt: '2027-01-01T10:00:00.000Z' });
    await storeReport(runtime, []);
    await saveReportFields(runtime, olderReport.id, { layout: 'photo-log' });

    expect((await createProposal()).report.layout).toBe('photo-log');
  });

  it('does not copy the recipient of the newest report', async () => {
    await storeReport(runtime, [], { preparedFor: 'Harbor Trust' });

    expect((await createProposal()).report.preparedFor).toBe('');
  });
});

describe('after its group is renamed', () => {
  async function renameAfter(reportFields) {
    const { groupId } = await storeTodayCard('Pump', 13, { groupName: 'Acme Fods' });
    const { report } = await createProposal();
    await saveReportFields(runtime, report.id, reportFields);
    await renameGroup(runtime.database, groupId, 'Acme Foods');
    return loadReportDocument(runtime, report.id);
  }

  it('a proposed title and the file name follow', async () => {
    expect(await renameAfter({ includeTimestamps: false })).toMatchObject({
      title: 'Acme Foods field report',
      fileBaseName: 'Acme Foods field report',
    });
  });

  it('a proposed title follows in the list of reports', async () => {
    await renameAfter({});

    expect(await listReportRows(runtime.database)).toMatchObject([
      { title: 'Acme Foods field report' },
    ]);
  });

  it('a title that the user wrote is unchanged', async () => {
    expect((await renameAfter({ title: 'Acme Fods roof' })).title).toBe('Acme Fods roof');
  });
});

describe('a pristine report', () => {
  let reportId;

  beforeEach(async () => {
    await storeTodayCard('Pump', 13, { groupName: 'Northside' });
    reportId = (await createProposal()).report.id;
  });

  it('is reused, with the cards made since', async () => {
    await storeTodayCard('Valve', 14, { groupName: 'Northside' });

    expect(await createProposal()).toMatchObject({
      report: { id: reportId },
      excerpts: ['Pump', 'Valve'],
    });
  });

  it('remains beside a new report for another group', async () => {
    await storeTodayCard('Roof', 14, { groupName: 'Harbor' });

    await createProposal();

    expect(await listReportRows(runtime.database)).toHaveLength(2);
  });

  it.each([
    ['a setting changes', () => saveReportFields(runtime, reportId, { kmz: true })],
    ['its items are removed', () => replaceReportItems(runtime.database, reportId, [])],
    ['a summary is saved', () => saveSummary(runtime, reportId, 'No defects.')],
    ['a summary is typed', () => setSummaryDraft(runtime.database, reportId, 'No def')],
    ['it is exported', () => recordExport(runtime, reportId, [])],
  ])('is not reused after %s', async (_, changeReport) => {
    await changeReport();

    expect((await createProposal()).report.id).not.toBe(reportId);
  });
});
