import { splitIntoVolumes } from '../splitIntoVolumes';

describe('splitIntoVolumes', () => {
  it.each([
    ['returns no volume for no items', [], []],
    ['fills a volume exactly to the limit', [4, 6], [[4, 6]]],
    ['starts a volume with the item that would exceed the limit', [4, 7, 3], [[4], [7, 3]]],
    ['gives an oversized item its own volume', [1, 11, 1], [[1], [11], [1]]],
    ['adds no empty volume before an oversized first item', [11], [[11]]],
  ])('%s', (_, byteCounts, expected) => {
    const items = byteCounts.map((byteCount) => ({ byteCount }));

    const volumes = splitIntoVolumes(items, 10);

    expect(volumes.map((volume) => volume.map((item) => item.byteCount))).toEqual(expected);
  });
});
