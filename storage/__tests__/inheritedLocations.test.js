import { DEVICE_LOCATION } from '../../dev/testing/builders';
import { readCard } from '../../dev/testing/captureCard';
import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { storeCard } from '../../dev/testing/storeEntities';
import { NO_LOCATION } from '../../models/location/location';
import { updateSettings } from '../settings';

const TARGET_TIME_MS = Date.parse('2027-03-01T12:00:00Z');

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

function storeCardAt({ offsetMinutes, ...overrides }) {
  const createdAt = new Date(TARGET_TIME_MS + offsetMinutes * 60_000).toISOString();
  return storeCard(runtime, { groupName: 'Client', subgroupName: 'Site', createdAt, ...overrides });
}

/** Stores `sources` around a card without GPS, and returns that card. 0.001° of latitude is 111 m. */
async function readTargetCard(sources, overrides) {
  for (const source of sources) {
    await storeCardAt({ ...DEVICE_LOCATION, ...overrides, ...source });
  }
  return readCard(runtime, (await storeCardAt({ offsetMinutes: 0, ...overrides })).id);
}

describe('GPS inheritance', () => {
  it('takes only lat and lon', async () => {
    const { lat, lon } = DEVICE_LOCATION;

    expect(await readTargetCard([{ offsetMinutes: -30 }])).toMatchObject({
      ...NO_LOCATION,
      lat,
      lon,
      gpsSource: 'inherited',
    });
  });

  it.each([
    ['takes the source that is nearest in time', [-40, 20], 43.001, 43.001],
    ['takes the earlier source on a tie', [-20, 20], 43.001, 43],
    ['takes nothing between sources farther apart than the radius', [-40, 20], 43.01, null],
    ['takes a source within 10 min whatever the distance', [-40, 10], 43.01, 43.01],
    ['ignores the distance to a source beyond 2 h', [-120, 121], 43.01, 43],
    ['takes nothing from sources beyond 2 h', [-121, 121], 43.001, null],
  ])('%s', async (_, [earlierOffset, laterOffset], laterLat, expectedLat) => {
    const card = await readTargetCard([
      { offsetMinutes: earlierOffset, lat: 43 },
      { offsetMinutes: laterOffset, lat: laterLat },
    ]);

    expect(card.lat).toBe(expectedLat);
  });

  it('uses the inheritRadiusM setting', async () => {
    await updateSettings(runtime.database, { inheritRadiusM: 100 });

    const card = await readTargetCard([
      { offsetMinutes: -40, lat: 43 },
      { offsetMinutes: 20, lat: 43.001 },
    ]);

    expect(card).toMatchObject(NO_LOCATION);
  });

  it.each([{ gpsSource: 'inherited' }, { subgroupName: 'Other site' }])(
    'ignores a source with %j',
    async (source) => {
      expect(await readTargetCard([{ offsetMinutes: -5, ...source }])).toMatchObject(NO_LOCATION);
    },
  );

  it('excludes a card without a subgroup', async () => {
    expect(await readTargetCard([{ offsetMinutes: -5 }], { subgroupName: null })).toMatchObject(
      NO_LOCATION,
    );
  });
});
