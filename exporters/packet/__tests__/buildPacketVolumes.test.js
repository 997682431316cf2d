import { buildCard, buildPhotos } from '../../../dev/testing/builders';
import { createCardItem } from '../../../models/item';
import { getZipByteCount } from '../../../utils/writeZip';
import { attachPhotoEntries, buildPacketVolumes } from '../buildPacketVolumes';

/** Returns the volumes of cards that each have one photo, of the sizes `photoByteCounts`. */
function buildVolumes(photoByteCounts) {
  const items = photoByteCounts.map((byteCount) => {
    const item = createCardItem(buildCard({ text: '漏水'.repeat(50), photos: buildPhotos(1) }));
    return attachPhotoEntries({ getFileSize: () => byteCount }, item);
  });
  const labels = { group: 'Group', subgroup: 'Subgroup' };
  return buildPacketVolumes(items, { labels, now: new Date() });
}

describe('buildPacketVolumes', () => {
  it('counts packet.json and the zip headers toward the 80 MB', async () => {
    const byteCounts = [];

    for (let byteCount = 39_998_000; byteCount <= 40_000_000; byteCount += 2) {
      byteCounts.push(...(await buildVolumes([byteCount, byteCount])).map(getZipByteCount));
    }

    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(80_000_000);
    expect(Math.max(...byteCounts)).toBeGreaterThan(79_999_990);
  });

  it('gives each volume exactly the photos that its packet.json names', async () => {
    const volumes = await buildVolumes([30_000_000, 30_000_000, 30_000_000]);

    expect(volumes).toHaveLength(2);
    for (const [jsonEntry, ...photoEntries] of volumes) {
      const expected = JSON.parse(jsonEntry.text).cards.map((card) => card.photos[0].file);
      expect(photoEntries.map((entry) => entry.name)).toEqual(expected);
    }
  });

  it('numbers each volume in its packet.json', async () => {
    const volumes = await buildVolumes([50_000_000, 50_000_000]);

    expect(volumes.map(([jsonEntry]) => JSON.parse(jsonEntry.text).part)).toEqual([
      { number: 1, count: 2 },
      { number: 2, count: 2 },
    ]);
  });

  it('gives an item over 80 MB its own volume', async () => {
    expect(await buildVolumes([1000, 100_000_000, 1000])).toHaveLength(3);
  });

  it('rejects an item whose volume would exceed 300 MB', async () => {
    await expect(buildVolumes([299_999_900])).rejects.toThrow('300 MB');
  });
});
