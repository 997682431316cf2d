import fc from 'fast-check';
import { joinSegments, resolveReferences } from '../../../exporters/resolveReferences';
import {
  getMissingShortIds,
  getReferencedShortIds,
  insertPhotoReference,
  splitByPhotoReferences,
} from '../photoReferences';

describe('getReferencedShortIds', () => {
  it('accepts either letter case and the spaces that a keyboard inserts', () => {
    expect(getReferencedShortIds('[P3] [p13] [ P 2 ] [P3] P4 [Q5]')).toEqual([3, 13, 2]);
  });

  it.each([
    ['[P1, P3]', [1, 3]],
    ['[p1,3]', [1, 3]],
    ['[P1 P3]', [1, 3]],
    ['[P1, P2, and P5]', [1, 2, 5]],
    ['[P1 & P3]', [1, 3]],
    ['[P1-P3]', [1, 2, 3]],
    ['[P1 – 3, P7]', [1, 2, 3, 7]],
    ['[P3-P1]', [3, 2, 1]],
    ['[P2-P2]', [2]],
    ['[P1-P999999]', [1, 999999]],
    ['[P1 valve] [1, 2] [P1 2]', []],
  ])('reads %j as %j', (text, expectedShortIds) => {
    expect(getReferencedShortIds(text)).toEqual(expectedShortIds);
  });
});

describe('splitByPhotoReferences', () => {
  it('gives each number of a list its own segment', () => {
    expect(splitByPhotoReferences('[P1, P2]')).toEqual([
      { text: '[P1', shortId: 1 },
      { text: ', ', shortId: null },
      { text: 'P2]', shortId: 2 },
    ]);
  });

  it('returns segments that concatenate to the text', () => {
    const arbitraryParts = fc.array(
      fc.oneof(fc.string(), fc.constantFrom('[P1]', '[p', '[P1-3, P5]', ']')),
    );
    fc.assert(
      fc.property(arbitraryParts, (parts) => {
        const segments = splitByPhotoReferences(parts.join(''));
        expect(segments.map((segment) => segment.text).join('')).toBe(parts.join(''));
      }),
      { seed: 1 },
    );
  });
});

describe('getMissingShortIds', () => {
  it('returns the typed numbers that no photo has, and no gap inside a range', () => {
    const photos = [{ shortId: 1 }, { shortId: 3 }];

    expect(getMissingShortIds('[P1-P3] [P3, P7] [P3-P9] [P7]', photos)).toEqual([7, 9]);
  });
});

describe('resolveReferences', () => {
  const photos = [1, 2, 4].map((shortId) => ({ shortId, reference: `C7-P${shortId}` }));

  it.each([
    ['See [P1, P2].', 'See C7-P1, C7-P2.'],
    ['See [p1-4].', 'See C7-P1, C7-P2, C7-P4.'],
    ['See [P1, P9].', 'See C7-P1, [P9].'],
    ['See [p8 - p9].', 'See [p8 - p9].'],
    ['See[P1][P2]', 'See C7-P1 C7-P2'],
  ])('prints %j as %j', (text, expectedText) => {
    expect(joinSegments(resolveReferences(text, photos))).toBe(expectedText);
  });

  it('links each photo of a range', () => {
    const references = resolveReferences('[P1-P4]', photos).flatMap(
      (segment) => segment.reference ?? [],
    );

    expect(references).toEqual(['C7-P1', 'C7-P2', 'C7-P4']);
  });
});

describe('insertPhotoReference', () => {
  it.each([
    ['', 0, '[P2]'],
    ['Seal leaks.', 10, 'Seal leaks [P2].'],
    ['Seal leaks', 5, 'Seal [P2] leaks'],
    ['[P1]', 2, '[P1] [P2]'],
    ['See [P1, P3].', 8, 'See [P1, P3] [P2].'],
    ['[P1]', 0, '[P2] [P1]'],
  ])('inserts into %j at offset %i', (text, offset, expectedText) => {
    expect(insertPhotoReference(text, offset, 2)).toBe(expectedText);
  });
});
