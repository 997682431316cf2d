import {
  buildCard,
  buildPhotos,
  buildReportContent,
  DEVICE_LOCATION,
} from '../../../dev/testing/builders';
import { getZipByteCount } from '../../../utils/writeZip';
import { buildReportDocument } from '../../buildReportDocument';
import { buildKmzVolumes } from '../buildKmzVolumes';
import { formatGpsCoverage } from '../formatGpsCoverage';

/** Returns a document in which every full rendition has `fullByteCount` bytes. */
function buildDocument(entities, fullByteCount) {
  return buildReportDocument({
    content: buildReportContent({ entities }),
    labels: { group: 'Group', subgroup: 'Subgroup' },
    fileSystem: { getFileSize: (uri) => (uri.endsWith('full.jpg') ? fullByteCount : 1000) },
  });
}

function buildLocatedCard(photoCount) {
  return buildCard({
    ...DEVICE_LOCATION,
    text: '漏水'.repeat(50),
    photos: buildPhotos(photoCount),
  });
}

describe('buildKmzVolumes', () => {
  it('counts the KML and the zip headers toward the 80 MB', async () => {
    const cards = [1, 1, 1].map(buildLocatedCard);
    const byteCounts = [];

    for (let fullByteCount = 39_995_000; fullByteCount <= 40_000_000; fullByteCount += 5) {
      byteCounts.push(
        ...(await buildKmzVolumes(await buildDocument(cards, fullByteCount))).map(getZipByteCount),
      );
    }

    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(80_000_000);
    expect(Math.max(...byteCounts)).toBeGreaterThan(79_999_990);
  });

  it('never splits a card across volumes', async () => {
    const volumes = await buildKmzVolumes(
      await buildDocument([2, 2].map(buildLocatedCard), 25_000_000),
    );

    const imageNames = volumes.map((entries) =>
      entries.map(({ name }) => name).filter((name) => name.startsWith('images/')),
    );
    expect(imageNames).toEqual([
      ['images/C1-P1.jpg', 'images/C1-P2.jpg'],
      ['images/C2-P1.jpg', 'images/C2-P2.jpg'],
    ]);
  });

  it('uses the report renditions only for a card that exceeds 80 MB alone', async () => {
    const [entries] = await buildKmzVolumes(
      await buildDocument([12, 1].map(buildLocatedCard), 7_000_000),
    );

    const getUri = (name) => entries.find((entry) => entry.name === name).uri;
    expect(getUri('images/C1-P1.jpg')).toMatch(/report\.jpg$/);
    expect(getUri('images/C2-P1.jpg')).toMatch(/full\.jpg$/);
  });
});

describe('formatGpsCoverage', () => {
  it.each([
    [[], '0 of 1 cards have GPS · 0 volumes'],
    [[1], '1 of 2 cards have GPS · 1 volume'],
    [[1, 1], '2 of 3 cards have GPS · 2 volumes'],
  ])('describes located cards with the photo counts %j', async (photoCounts, expected) => {
    const cards = [...photoCounts.map(buildLocatedCard), buildCard({ photos: buildPhotos(1) })];

    expect(await formatGpsCoverage(await buildDocument(cards, 50_000_000))).toBe(expected);
  });
});
