import { describeMissingPhotos } from '../exportNotices';

describe('describeMissingPhotos', () => {
  it('names the first 20 photos and counts the rest', () => {
    const references = Array.from({ length: 23 }, (_, index) => `C${index + 1}-P1`);

    expect(describeMissingPhotos(references)).toMatch(/^23 photos are .* C20-P1 and 3 more\.$/);
  });
});
