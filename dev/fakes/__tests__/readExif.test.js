import sharp from 'sharp';
import { readExif } from '../shared/readExif';

describe('readExif', () => {
  it('returns flat tags with unsigned coordinates, as the iOS picker does', async () => {
    const create = { width: 8, height: 8, channels: 3, background: 'gray' };
    const timeTags = { DateTimeOriginal: '2026:12:01 09:30:00', OffsetTimeOriginal: '-03:00' };
    const hemisphereTags = { GPSLatitudeRef: 'S', GPSLongitudeRef: 'W' };
    const gpsTags = { GPSLatitude: '33/1 30/1 0/1', GPSLongitude: '70/1 45/1 0/1' };
    const bytes = await sharp({ create })
      .withExif({ IFD2: timeTags, IFD3: { ...hemisphereTags, ...gpsTags } })
      .jpeg()
      .toBuffer();

    expect(await readExif(new Uint8Array(bytes))).toEqual({
      ...timeTags,
      ...hemisphereTags,
      GPSLatitude: 33.5,
      GPSLongitude: 70.75,
    });
  });

  it('returns null for a file that is not an image', async () => {
    expect(await readExif(new TextEncoder().encode('Site notes'))).toBeNull();
  });
});
