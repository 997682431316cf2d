import fc from 'fast-check';
import { getSnippet, splitByMatches } from '../searchHighlights';
import { foldSearchText, parseSearchTerms } from '../searchText';

function bracketMatches(text, query) {
  return splitByMatches(text, parseSearchTerms(query))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

describe('splitByMatches', () => {
  it.each([
    ['Pump and pump', 'PUM', '[Pum]p and [pum]p'],
    ['配管から漏水あり', '漏水', '配管から[漏水]あり'],
    ['ポンプの漏水', '漏水', 'ポンプの[漏水]'],
    ['Große Straße leak', 'leak', 'Große Straße [leak]'],
    ['Straße', 'strasse', '[Straße]'],
    ['Straße', 'stras', '[Straß]e'],
    ['ﬁrst ﬂange', 'flange', 'ﬁrst [ﬂange]'],
    ['Re\u0301sume\u0301 cafe\u0301 roof', 'cafe', 'Re\u0301sume\u0301 [cafe\u0301] roof'],
    ['🔧 𝐏ump 🔧', 'pump', '🔧 [𝐏ump] 🔧'],
    ['a --- 3/4” pipe', '3/4"', 'a --- [3/4”] pipe'],
    ['overflow', 'overf flow', '[overflow]'],
    ['valve', 'pump', 'valve'],
  ])('marks the matches in %s for %s', (text, query, expected) => {
    expect(bracketMatches(text, query)).toBe(expected);
  });

  it('marks whole characters that contain the term, in any surrounding text', () => {
    const unit = fc.constantFrom(...'aS ßﬁé\u0301-—″¾プ한🔧𝐏🄐');
    const text = fc.string({ unit, maxLength: 12 });
    const property = fc.property(text, text, text, (prefix, query, suffix) => {
      const terms = parseSearchTerms(query);

      const matches = splitByMatches(prefix + query + suffix, terms).filter(
        ({ isMatch }) => isMatch,
      );

      const markedText = matches.map((segment) => segment.text).join(' ');
      expect(markedText.isWellFormed()).toBe(true);
      expect(terms.filter((term) => !foldSearchText(markedText).includes(term))).toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('getSnippet', () => {
  const filler = 'inspection '.repeat(20);

  it('returns null without a match', () => {
    expect(getSnippet('valve', ['PUMP'])).toBeNull();
  });

  it('returns a short text as one line', () => {
    expect(getSnippet('Seal leaks\r\nat the pump', ['PUMP'])).toBe('Seal leaks at the pump');
  });

  it('cuts a long text at the words around the match', () => {
    expect(getSnippet(`${filler}pump ${filler}`, ['PUMP'])).toBe(
      '…inspection inspection pump inspection inspection inspection…',
    );
  });

  it('includes a match for each of two distant terms', () => {
    expect(getSnippet(`pump ${filler}leak`, ['LEAK', 'PUMP'])).toMatch(/^pump .* … .* leak$/);
  });

  it('finds a match at the end of a text that doubles in length when folded', () => {
    expect(getSnippet(`${'ß'.repeat(49_000)} pump`, ['PUMP'])).toBe('…pump');
  });

  it('does not cut a surrogate pair', () => {
    const emojis = '🔧'.repeat(50);

    expect(getSnippet(`${emojis}(pump)${emojis}`, ['PUMP']).isWellFormed()).toBe(true);
  });
});
