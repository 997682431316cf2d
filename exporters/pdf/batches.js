import { sumBy } from '../../utils/sumBy';
import { listNodes } from '../layout/blocks';

// One batch holds 30 photos, or about 30 pages of text.
const MAX_BATCH_PHOTO_COUNT = 30;
const MAX_BATCH_CHARACTER_COUNT = 150_000;
// A short line or a table cell takes the space of about this many characters.
const CHARACTERS_PER_BLOCK = 100;

// A last page that is at least this full ends like any other page.
const MIN_FULL_PAGE_FRACTION = 0.6;
const MAX_REPRINTED_PAGE_COUNT = 3;
const POSITION_TOLERANCE_PT = 2;

/** Names the start of the section at `index` of a batch. The section count names the batch's end. */
export function getSectionAnchor(index) {
  return `Section_${index}`;
}

/** Returns the sections from `startIndex` that one print job can take, and at least one. */
export function takeBatch(sections, startIndex) {
  let photoCount = 0;
  let characterCount = 0;
  for (let index = startIndex; index < sections.length; index++) {
    const nodes = listNodes(sections[index]);
    photoCount += nodes.filter((node) => node.type === 'photo').length;
    characterCount += sumBy(nodes, (node) => node.text?.length ?? CHARACTERS_PER_BLOCK);
    const isFull = photoCount > MAX_BATCH_PHOTO_COUNT || characterCount > MAX_BATCH_CHARACTER_COUNT;
    if (isFull && index > startIndex) {
      return sections.slice(startIndex, index);
    }
  }
  return sections.slice(startIndex);
}

/**
 * Returns the `{ sectionCount, pageCount }` to keep of a printed batch that another batch follows.
 *
 * The next batch starts a new page, which could leave this batch's last page mostly empty. In that
 * case the batch is cut before a section that starts a page anyway, and the next batch prints the
 * sections after the cut again. `positions` maps anchors to `{ pageIndex, yPt }`, with `yPt`
 * increasing upwards. If the renderer reported none, the whole batch is kept.
 */
export function findBatchEnd({ sectionCount, pageCount, positions }, { contentHeightPt }) {
  const getPosition = (index) => positions.get(getSectionAnchor(index));
  const start = getPosition(0);
  const end = getPosition(sectionCount);
  if (start && end && start.yPt - end.yPt < MIN_FULL_PAGE_FRACTION * contentHeightPt) {
    const minPageCount = Math.max(1, pageCount - MAX_REPRINTED_PAGE_COUNT);
    for (let index = sectionCount - 1; getPosition(index)?.pageIndex >= minPageCount; index--) {
      const { pageIndex, yPt } = getPosition(index);
      if (start.yPt - yPt < POSITION_TOLERANCE_PT) {
        return { sectionCount: index, pageCount: pageIndex };
      }
    }
  }
  return { sectionCount, pageCount };
}
