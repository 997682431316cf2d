import { createParagraph } from '../../layout/blocks';
import { findBatchEnd, getSectionAnchor, takeBatch } from '../batches';

const PAGE = { contentHeightPt: 700 };

describe('takeBatch', () => {
  it('ends before the section that exceeds 30 photos', () => {
    const sections = [12, 12, 12, 6, 1].map((photoCount) =>
      Array(photoCount).fill({ type: 'photo' }),
    );

    expect(takeBatch(sections, 1)).toEqual(sections.slice(1, 4));
  });

  it('limits the text of sections without photos', () => {
    const sections = Array(10).fill([createParagraph('BodyText', 'x'.repeat(49_000))]);

    expect(takeBatch(sections, 0)).toHaveLength(3);
  });

  it('takes a section that exceeds the limit alone', () => {
    const sections = Array(2).fill([createParagraph('BodyText', 'x'.repeat(200_000))]);

    expect(takeBatch(sections, 0)).toHaveLength(1);
  });
});

describe('findBatchEnd', () => {
  /** `points` holds the `[pageIndex, yPt]` of each of three sections, then that of the end. */
  function findEnd(points) {
    const positions = new Map(
      points.map(([pageIndex, yPt], index) => [getSectionAnchor(index), { pageIndex, yPt }]),
    );
    return findBatchEnd({ sectionCount: 3, pageCount: 3, positions }, PAGE);
  }

  it('cuts before the last section that starts a page if the last page is mostly empty', () => {
    expect(
      findEnd([
        [0, 800],
        [1, 800],
        [1, 300],
        [2, 600],
      ]),
    ).toEqual({ sectionCount: 1, pageCount: 1 });
  });

  it('keeps the batch if its last page is mostly full', () => {
    expect(
      findEnd([
        [0, 800],
        [1, 800],
        [2, 800],
        [2, 200],
      ]),
    ).toEqual({ sectionCount: 3, pageCount: 3 });
  });

  it('keeps the batch if only its first section starts a page', () => {
    expect(
      findEnd([
        [0, 800],
        [1, 500],
        [2, 700],
        [2, 600],
      ]),
    ).toEqual({ sectionCount: 3, pageCount: 3 });
  });

  it('keeps the batch if the renderer reported no positions', () => {
    expect(findEnd([])).toEqual({ sectionCount: 3, pageCount: 3 });
  });
});
