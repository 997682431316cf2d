import fc from 'fast-check';
import { estimateTokenCount, splitByTokenCount } from '../tokenBudget';

const MAX_TOKEN_COUNT = 700;

describe('estimateTokenCount', () => {
  it.each([
    ['Latin letters', 'Seal leak', 3],
    ['CJK characters', '配管の漏水', 5],
    ['digits and punctuation', '12.5', 4],
  ])('counts %s', (_, text, expected) => {
    expect(estimateTokenCount(text)).toBe(expected);
  });
});

describe('splitByTokenCount', () => {
  const longText = fc
    .array(fc.tuple(fc.constantFrom('a', ' ', '漏', '😀', '. ', '\n', '7', '-'), fc.nat(1500)))
    .map((runs) => runs.map(([text, count]) => text.repeat(count)).join(''));

  function assertForLongTexts(assertChunks) {
    fc.assert(
      fc.property(longText, (text) => assertChunks(splitByTokenCount(text, MAX_TOKEN_COUNT), text)),
      { seed: 6 },
    );
  }

  it('loses no text', () => {
    assertForLongTexts((chunks, text) => expect(chunks.join('')).toBe(text));
  });

  it('keeps each chunk within maxTokenCount', () => {
    assertForLongTexts((chunks) =>
      expect(Math.max(...chunks.map(estimateTokenCount))).toBeLessThanOrEqual(MAX_TOKEN_COUNT),
    );
  });

  it('splits no surrogate pair', () => {
    assertForLongTexts((chunks) =>
      expect(chunks.every((chunk) => chunk.isWellFormed())).toBe(true),
    );
  });

  it('splits no photo ID', () => {
    const chunks = splitByTokenCount('C12-P10 '.repeat(500), MAX_TOKEN_COUNT);

    expect(chunks.flatMap((chunk) => chunk.match(/C12-P10/g))).toHaveLength(500);
  });
});
