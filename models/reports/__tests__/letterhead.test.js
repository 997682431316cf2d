import { listDetailLines } from '../letterhead';

describe('listDetailLines', () => {
  it('drops blank lines and surplus spaces', () => {
    expect(listDetailLines(' 12  Mill Road\r\n\r\n555 0100\n')).toEqual([
      '12 Mill Road',
      '555 0100',
    ]);
  });

  it('joins the lines past the sixth to it', () => {
    expect(listDetailLines('a\nb\nc\nd\ne\nf\ng')).toEqual(['a', 'b', 'c', 'd', 'e', 'f · g']);
  });
});
