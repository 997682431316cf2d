import { getBlockIndex, getContentWindow } from '../contentWindow';

const ROWS = Array.from({ length: 1000 }, (_, index) => index);

describe('getContentWindow', () => {
  it.each([
    [0, 0, 60],
    [510, 460, 560],
    [999, 940, 1000],
  ])(
    'returns, for the visible index %d, the rows from %d to %d',
    (rowIndex, startIndex, endIndex) => {
      expect(getContentWindow(ROWS, getBlockIndex(rowIndex))).toEqual(
        ROWS.slice(startIndex, endIndex),
      );
    },
  );

  it('returns the last rows if the visible index no longer exists', () => {
    expect(getContentWindow([0, 1, 2], getBlockIndex(510))).toEqual([0, 1, 2]);
  });
});
