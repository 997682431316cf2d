import { parseExif } from '../parseExif';

describe('parseExif', () => {
  it('applies OffsetTimeOriginal', () => {
    const exif = { DateTimeOriginal: '2027:01:15 17:30:00', OffsetTimeOriginal: '-08:00' };

    expect(parseExif(exif).takenAt).toBe('2027-01-16T01:30:00.000Z');
  });

  it('reads a time without an offset as local time', () => {
    expect(parseExif({ DateTimeOriginal: '2027:01:15 17:30:00' }).takenAt).toBe(
      new Date(2027, 0, 15, 17, 30).toISOString(),
    );
  });

  it('returns null for the zero date of an unset camera clock', () => {
    expect(parseExif({ DateTimeOriginal: '0000:00:00 00:00:00' }).takenAt).toBeNull();
  });

  it('signs coordinates by their Ref, whether or not they are signed already', () => {
    const exif = {
      GPSLatitude: 33.9,
      GPSLatitudeRef: 'S',
      GPSLongitude: -70.6,
      GPSLongitudeRef: 'W',
    };

    expect(parseExif(exif)).toMatchObject({ lat: -33.9, lon: -70.6 });
  });

  it.each([{}, { GPSLatitude: 0, GPSLongitude: 0 }, { GPSLatitude: 10 }])(
    'returns null coordinates for %j',
    (exif) => {
      expect(parseExif(exif)).toMatchObject({ lat: null, lon: null });
    },
  );
});
