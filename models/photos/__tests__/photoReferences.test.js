import fc from 'fast-check';
import {
  getReferencedShortIds,
  getReferencingSpans,
  insertPhotoReference,
  splitByPhotoReferences,
} from '../photoReferences';

describe('getReferencedShortIds', () => {
  it('accepts either letter case and the spaces that a keyboard inserts', () => {
    expect(getReferencedShortIds('[P3] [p13] [ P 2 ] [P3] P4 [Q5]')).toEqual([3, 13, 2]);
  });
});

describe('splitByPhotoReferences', () => {
  it('returns segments that concatenate to the text', () => {
    const arbitraryParts = fc.array(fc.oneof(fc.string(), fc.constantFrom('[P1]', '[p', ']')));
    fc.assert(
      fc.property(arbitraryParts, (parts) => {
        const segments = splitByPhotoReferences(parts.join(''));
        expect(segments.map((segment) => segment.text).join('')).toBe(parts.join(''));
      }),
      { seed: 1 },
    );
  });
});

describe('getReferencingSpans', () => {
  it.each([
    ['Gauge is fine. Seal leaks [P1]. Bolt is loose [P2].', ['Seal leaks [P1].']],
    ['First line [P1]\r\nSecond line\nThird [p1]', ['First line [P1]', 'Third [p1]']],
    ['Reads 3.5 bar at approx. 2 m [P1]. Next.', ['Reads 3.5 bar at approx. 2 m [P1].']],
    ['Seal leaks. [P1] Bolt is loose.', ['Seal leaks. [P1]']],
    ['Gauge is fine. Seal leaks. [P1]', ['Seal leaks. [P1]']],
    ['Seal leaks. [P1] shows the drip.', ['[P1] shows the drip.']],
    ['異常なし。漏水あり[P1]。以上。', ['漏水あり[P1]。']],
    ['Only [P11] is referenced.', []],
  ])('finds the spans of P1 in %j', (text, expectedSpans) => {
    expect(getReferencingSpans(text, 1)).toEqual(expectedSpans);
  });
});

describe('insertPhotoReference', () => {
  it.each([
    ['', 0, '[P2]'],
    ['Seal leaks.', 10, 'Seal leaks [P2].'],
    ['Seal leaks', 5, 'Seal [P2] leaks'],
  ])('inserts into %j at offset %i', (text, offset, expectedText) => {
    expect(insertPhotoReference(text, offset, 2)).toBe(expectedText);
  });
});
