import { insertWord } from '../insertWord';

describe('insertWord', () => {
  it.each([
    ['', 0, 'C1-P1'],
    ['Leak.', 4, 'Leak C1-P1.'],
    ['Leak ()', 6, 'Leak (C1-P1)'],
    ['C2-P1', 0, 'C1-P1 C2-P1'],
  ])('inserts into %j at offset %i', (text, offset, expected) => {
    expect(insertWord(text, offset, 'C1-P1')).toBe(expected);
  });
});
