import fc from 'fast-check';
import { getSpansByShortId } from '../photoSpans';

describe('getSpansByShortId', () => {
  it.each([
    'Not safe per U.S. OSHA rules [P1].',
    'Reads 3.5 bar at approx. 2 m [P1]. Next.',
    'Seal leaks. [P1] Bolt is loose.',
    'Gauge is fine. Seal leaks. [P1]',
    'Seal leaks [P1]. Replace it [p1].',
    '異常なし。漏水あり[P1]。以上。',
  ])('returns the whole line %j, which references one photo', (line) => {
    expect(getSpansByShortId(line)).toEqual(new Map([[1, [line]]]));
  });

  it('returns one span for each line that references a photo', () => {
    const spans = getSpansByShortId('First line [P1]\r\nOnly [P11]\u2028Third [p1]').get(1);

    expect(spans).toEqual(['First line [P1]', 'Third [p1]']);
  });

  it.each([
    ['[P1] North wall is sound.', '[P2] South wall is cracked.'],
    ['[P1] North wall is sound. Paint is new.', '[P2] South wall is cracked. Repoint it.'],
    ['[p1] north wall is sound.', '[p2] south wall is cracked'],
    ['[P1] Crack in Unit B.', '[P2] Leak in Unit C.'],
    ['Door is sound. ([P1])', 'Window is broken. ([P2])'],
    ['Door is sound. ([P1])', 'Window is broken. ([P2]) Replace it.'],
    ['Door is sound. [P1]', 'Window is broken. [P2]'],
    ['Door is sound. [P1]', 'Window is broken. Replace it. [P2]'],
    ['door is sound. [p1]', 'window is broken. [p2]'],
    ['Door is sound. [P1]', 'Window is broken [P2].'],
    ['Door is sound [P1].', '[P2] Window is broken.'],
    ['Seal leaks. [P1] shows the drip. It is slow.', '[P2] shows the stain.'],
    ['Gauge is fine. Seal leaks [P1].', 'Bolt is loose [P2].'],
    ['Seal leaks [P1]. Replace it.', 'Bolt is loose [P2]. Tighten it.'],
    ['Seal leaks. Replace it [P1].', 'Bolt is loose. Tighten it [P2].'],
    ['seal leaks [p1].', '3 bolts are loose [p2].'],
    ['Seal leaks [P1].', 'Not safe per U.S. OSHA rules [P2].'],
    ['Seal leaks [P1].', 'Dr. Ito of Acme Corp. Ltd saw approx. Ten cracks [P2].'],
    ['Seal leaks [P1].', 'Several cracks, e.g. [P2] at the door.'],
    ['Rail [P1] fails U.S. OSHA rules.', 'Is the bolt loose [P2]?'],
    ['漏水あり[P1]。', '亀裂あり[P2]。'],
  ])('divides a line into %j and %j', (firstSpan, secondSpan) => {
    expect([...getSpansByShortId(`${firstSpan} ${secondSpan}`)]).toEqual([
      [1, [firstSpan]],
      [2, [secondSpan]],
    ]);
  });

  it.each([
    'The crack [P1] runs to the window [P2].',
    'Cracks in the wall [P1-P2]. Repoint it.',
    'Seal leaks. [P1] [P2]',
    'The kitchen. [P1] North wall is sound. [P2] South wall is cracked.',
  ])('gives both photos all of %j, which has no certain division', (line) => {
    expect([...getSpansByShortId(line).values()]).toEqual([[line], [line]]);
  });

  it('loses no character of a line that references photos', () => {
    const arbitraryTokens = fc.array(
      fc.constantFrom('Seal', 'leaks', 'U.S.', '.', '. ', ' ', '(', ')', '[', '。', '[P]'),
      { maxLength: 30, size: 'max' },
    );
    fc.assert(
      fc.property(arbitraryTokens, (tokens) => {
        const line = tokens.map((token, index) => token.replace('[P]', `[P${index}]`)).join('');
        fc.pre(tokens.includes('[P]'));
        const spans = new Set([...getSpansByShortId(line).values()].flat());
        expect([...spans].join('').replaceAll(' ', '')).toBe(line.replaceAll(' ', ''));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
