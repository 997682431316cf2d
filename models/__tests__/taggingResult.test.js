import { describeTaggingResult } from '../taggingResult';

describe('describeTaggingResult', () => {
  it.each([
    [0, 1, 'Tagged 5 cards'],
    [2, 1, 'Tagged 3 cards. 2 cards already had 24 tags.'],
    [1, 3, 'Tagged 4 cards. 1 card reached 24 tags before all were added.'],
  ])('describes fullCardCount=%d, tagCount=%d', (fullCardCount, tagCount, expectedMessage) => {
    expect(describeTaggingResult({ cardCount: 5, fullCardCount, tagCount })).toBe(expectedMessage);
  });
});
