import { screen } from '@testing-library/react-native';
import { DEVICE_LOCATION } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { readKmz } from '../../../dev/testing/readKmz';
import { readZipEntries } from '../../../dev/testing/readZipEntries';
import { pressControl } from '../../../dev/testing/renderApp';
import { exportFormat, getLastSharedUri, openStoredReport } from '../../../dev/testing/reportSteps';
import { storeCard } from '../../../dev/testing/storeEntities';
import { storeLargeCard } from '../../../dev/testing/storeLargeCard';

const GROUP_NAMES = { groupName: 'Northside', subgroupName: 'Pump house' };

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

/** Exports a report of `cards` in the format named `label`, and returns the shared file's URI. */
async function exportCards(cards, label) {
  await openStoredReport(runtime, cards);
  await pressControl('Export');
  await exportFormat(label);
  return getLastSharedUri(runtime);
}

describe('a KMZ', () => {
  it('acceptance check 7: marks the position of a card without GPS as inherited', async () => {
    const cards = [
      await storeCard(runtime, {
        ...GROUP_NAMES,
        ...DEVICE_LOCATION,
        createdAt: '2027-03-01T16:00:00.000Z',
      }),
      await storeCard(runtime, { ...GROUP_NAMES, createdAt: '2027-03-01T16:30:00.000Z' }),
    ];

    const { placemarks } = await readKmz(runtime.fileSystem, await exportCards(cards, 'KMZ'));

    expect(placemarks[1]).toMatchObject({
      coordinates: '-89.3838,43.0735',
      data: { gps_source: 'inherited' },
    });
  });

  it('is announced as 3 volumes in Report Settings for 200 MB of photos', async () => {
    const cards = [];
    for (let index = 0; index < 8; index += 1) {
      cards.push(await storeLargeCard(runtime, 25_000_000));
    }
    await openStoredReport(runtime, cards);

    await pressControl('Report settings');

    expect(await screen.findByText('8 of 8 cards have GPS · 3 volumes')).toBeVisible();
  });
});

describe('a GIS bundle', () => {
  it('acceptance check 9: joins the tags of an observation', async () => {
    const card = await storeCard(runtime, { ...DEVICE_LOCATION, tags: ['pump', 'leak'] });

    const uri = await exportCards([card], 'GIS bundle');

    const entries = await readZipEntries(runtime.fileSystem, uri);
    const [observation] = JSON.parse(entries['observations.geojson']).features;
    expect(observation.properties.tags).toBe('pump|leak');
  });
});
