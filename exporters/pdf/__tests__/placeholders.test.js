import sharp from 'sharp';
import {
  getPlaceholderSize,
  getPlaceholderUri,
  hasPlaceholderSize,
  locatePlaceholders,
  SIZE_COUNT,
} from '../placeholders';

const INDEXES = Array.from({ length: 2 * SIZE_COUNT + 1 }, (_, index) => index);
const PLACEHOLDERS = INDEXES.map((index) => ({ index }));
// A page holds more placeholders than there are sizes.
const PLACEMENTS = INDEXES.map((index) => ({
  ...getPlaceholderSize(index),
  pageIndex: Math.floor(index / 400),
  box: { top: 800 - (index % 400) },
}));

describe('getPlaceholderUri', () => {
  it.each([0, 100, SIZE_COUNT - 1])(
    'encodes the size of index %i as an opaque PNG',
    async (index) => {
      const bytes = Buffer.from(getPlaceholderUri(index).split(',')[1], 'base64');

      const { info } = await sharp(bytes).greyscale().raw().toBuffer({ resolveWithObject: true });

      const { widthPx, heightPx } = getPlaceholderSize(index);
      expect(info).toMatchObject({ width: widthPx, height: heightPx, channels: 1 });
    },
  );
});

describe('hasPlaceholderSize', () => {
  it('accepts the size of every index', () => {
    expect(PLACEMENTS.filter(hasPlaceholderSize)).toEqual(PLACEMENTS);
  });

  it('rejects the size of a color emoji', () => {
    expect(hasPlaceholderSize({ widthPx: 16, heightPx: 16 })).toBe(false);
  });
});

describe('locatePlaceholders', () => {
  it('matches repeated sizes by position, whatever the drawing order', () => {
    expect(locatePlaceholders(PLACEHOLDERS, PLACEMENTS.toReversed())).toEqual(
      PLACEMENTS.map(({ pageIndex, box }, index) => ({ index, pageIndex, box })),
    );
  });

  it('throws if a placement is missing', () => {
    expect(() => locatePlaceholders(PLACEHOLDERS, PLACEMENTS.slice(1))).toThrow('Incomplete print');
  });

  it('throws if a duplicate hides a missing placement', () => {
    const placements = PLACEMENTS.with(5, PLACEMENTS[6]);

    expect(() => locatePlaceholders(PLACEHOLDERS, placements)).toThrow('size=2x7');
  });
});
