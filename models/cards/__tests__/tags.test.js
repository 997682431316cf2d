import { appendTags, describeTaggingResult, listTagOptions, splitTagInput } from '../tags';

describe('appendTags', () => {
  it('ends a tag at a comma, a pipe or a line end', () => {
    expect(appendTags([], ' pump ,leak|roof  deck\r\n漏水、, ')).toEqual([
      'pump',
      'leak',
      'roof deck',
      '漏水',
    ]);
  });

  it('keeps the first spelling of tags that differ in case or composition', () => {
    expect(appendTags(['Café'], 'CAFÉ, cafe\u0301')).toEqual(['Café']);
  });

  it('accepts a tag of 40 characters', () => {
    expect(appendTags([], 'x'.repeat(40))).toHaveLength(1);
  });

  it('accepts a duplicate when the card has 24 tags', () => {
    const tags = Array.from({ length: 24 }, (_, index) => `tag ${index}`);

    expect(appendTags(tags, 'TAG 0')).toEqual(tags);
  });
});

describe('splitTagInput', () => {
  it('separates the tag that is still being typed', () => {
    expect(splitTagInput('pump,leak|ro')).toEqual({
      completedInput: 'pump,leak|',
      partialTag: 'ro',
    });
  });
});

describe('listTagOptions', () => {
  const listNames = (options) => options.map((option) => option.tag);

  it('marks a matching tag that the card has in another letter case', () => {
    expect(listTagOptions(['pump', 'sump', 'leak'], ['PUMP'], 'UM')).toEqual([
      { tag: 'pump', isSelected: true },
      { tag: 'sump', isSelected: false },
    ]);
  });

  it('keeps each suggestion at its index when tags are added', () => {
    expect(listNames(listTagOptions(['pump', 'sump', 'leak'], ['rust', 'leak'], ''))).toEqual([
      'pump',
      'sump',
      'leak',
      'rust',
    ]);
  });

  it('suggests at most 12 tags', () => {
    const knownTags = Array.from({ length: 20 }, (_, index) => `tag ${index}`);

    expect(listNames(listTagOptions(knownTags, [], ''))).toEqual(knownTags.slice(0, 12));
  });
});

describe('describeTaggingResult', () => {
  it.each([
    [0, 1, 'Tagged 5 cards'],
    [2, 1, 'Tagged 3 cards. 2 cards already had 24 tags.'],
    [1, 3, 'Tagged 4 cards. 1 card reached 24 tags before all were added.'],
  ])('describes fullCardCount=%d, tagCount=%d', (fullCardCount, tagCount, expectedMessage) => {
    expect(describeTaggingResult({ cardCount: 5, fullCardCount, tagCount })).toBe(expectedMessage);
  });
});
