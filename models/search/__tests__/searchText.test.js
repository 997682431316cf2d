import { foldSearchText, parseSearchTerms } from '../searchText';

describe('foldSearchText', () => {
  it.each([
    ['Café', 'cafe'],
    ['Cafe\u0301', 'CAFÉ'],
    ['Straße', 'strasse'],
    ['STRAẞE', 'straße'],
    ['ﬂange', 'flange'],
    ['Łódź', 'lodz'],
    ['Tromsø', 'tromso'],
    ['Đà Nẵng', 'da nang'],
    ['İzmir ırmak', 'izmir irmak'],
    ['αντλίας', 'ΑΝΤΛΙΑΣ'],
    ['مِضَخَّة', 'مضخة'],
    ['Ｐ－１０１', 'p-101'],
    ['owner’s', "owner's"],
    ['“ok”', '"ok"'],
    ['¾″', '3/4"'],
    ['P–101', 'P-101'],
    ['P‑101', 'P—101'],
    ['leak—fixed', 'leak--fixed'],
    ['cor\u00adrosion', 'corrosion'],
  ])('folds %s and %s to the same text', (firstText, secondText) => {
    expect(foldSearchText(firstText)).toBe(foldSearchText(secondText));
  });
});

describe('parseSearchTerms', () => {
  it('splits at any white space and drops repeated terms', () => {
    expect(parseSearchTerms(' pump\u3000P-101\nPUMP ')).toEqual(['PUMP', 'P-101']);
  });

  it.each([
    ['leak,pump; seal.', ['LEAK', 'PUMP', 'SEAL']],
    ['(#urgent!)', ['URGENT']],
    ['leak*', ['LEAK']],
    ['“pump 2”', ['PUMP', '2']],
    ["'pump 2'", ['PUMP', '2']],
    ['«pump 2»?', ['PUMP', '2']],
    ['"pump', ['PUMP']],
    ['¿fuga?', ['FUGA']],
    ['pump - leak…', ['PUMP', 'LEAK']],
    ['「漏水」、配管', ['漏水', '配管']],
  ])('removes the punctuation around the words of %s', (query, expectedTerms) => {
    expect(parseSearchTerms(query)).toEqual(expectedTerms);
  });

  it.each(['1,5', '-5', '.5', '3/4"', `6'2"`, '50%', "O'NEILL'S", '?'])(
    'keeps the punctuation of %s',
    (query) => {
      expect(parseSearchTerms(query)).toEqual([query]);
    },
  );

  it('returns no terms for a blank query', () => {
    expect(parseSearchTerms(' \u0301 ')).toEqual([]);
  });
});
