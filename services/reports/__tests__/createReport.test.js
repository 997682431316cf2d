import { buildEvent } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { storeActivity, storeCard, storeReport } from '../../../dev/testing/storeEntities';
import { listReportItemRows } from '../../../storage/reportItems';
import { getReport } from '../../../storage/reports';
import { createProposedReport } from '../createReport';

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

  it('copies the author, paper size and layout of the newest report', async () => {
    const expectedFields = { preparedBy: 'Dana Ruiz', paperSize: 'letter', photosPerRow: 3 };
    await storeReport(runtime, [], expectedFields);
    await storeReport(runtime, [], { createdAt: '2027-01-01T10:00:00.000Z' });

    expect((await createProposal()).report).toMatchObject(expectedFields);
  });

  it('does not copy the recipient of the newest report', async () => {
    await storeReport(runtime, [], { preparedFor: 'Harbor Trust' });

    expect((await createProposal()).report.preparedFor).toBe('');
  });
});
