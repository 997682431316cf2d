// A placeholder is a tiny image that the print engine lays out where a photo, a link or an anchor
// belongs. Every engine writes it to the PDF at its own pixel size, which therefore identifies it.
// An engine may change anything else, such as the color space.
import { groupByKey } from '../../utils/groupByKey';
import { encodeBlankPng } from './encodeBlankPng';

// An engine may draw a 1 px image as a filled rectangle, and color emoji are images from 16 px high.
const MIN_EDGE_PX = 2;
const HEIGHT_COUNT = 14;
const WIDTH_COUNT = 20;

/**
 * Sizes repeat after this many placeholders, so that the engine decodes a bounded number of pixels.
 * A table row or a line of text must hold fewer, because equal sizes are ordered from top to bottom.
 */
export const SIZE_COUNT = HEIGHT_COUNT * WIDTH_COUNT;

const dataUrisBySizeIndex = [];

/** Returns the data URI for the placeholder at `index` of the document. */
export function getPlaceholderUri(index) {
  dataUrisBySizeIndex[index % SIZE_COUNT] ??= encodeBlankPng(getPlaceholderSize(index));
  return dataUrisBySizeIndex[index % SIZE_COUNT];
}

export function getPlaceholderSize(index) {
  return {
    widthPx: MIN_EDGE_PX + (Math.floor(index / HEIGHT_COUNT) % WIDTH_COUNT),
    heightPx: MIN_EDGE_PX + (index % HEIGHT_COUNT),
  };
}

export function hasPlaceholderSize({ widthPx, heightPx }) {
  return (
    Math.min(widthPx, heightPx) >= MIN_EDGE_PX &&
    widthPx < MIN_EDGE_PX + WIDTH_COUNT &&
    heightPx < MIN_EDGE_PX + HEIGHT_COUNT
  );
}

/**
 * Returns each of `placeholders` with the `pageIndex` and `box` of its entry in `placements`, the
 * images of placeholder size on the printed pages. Throws unless each was printed exactly once.
 */
export function locatePlaceholders(placeholders, placements) {
  if (placements.length !== placeholders.length) {
    throw new Error(
      `Incomplete print: placementCount=${placements.length}, expected=${placeholders.length}`,
    );
  }
  const sortedPlacements = [...placements].sort(
    (left, right) => left.pageIndex - right.pageIndex || right.box.top - left.box.top,
  );
  const placementsBySize = groupByKey(sortedPlacements, formatSize);
  return placeholders.map((placeholder, index) => {
    const size = formatSize(getPlaceholderSize(index));
    const placement = placementsBySize.get(size)?.[Math.floor(index / SIZE_COUNT)];
    if (!placement) {
      throw new Error(`A placeholder was not printed: index=${index}, size=${size}`);
    }
    return { ...placeholder, pageIndex: placement.pageIndex, box: placement.box };
  });
}

function formatSize({ widthPx, heightPx }) {
  return `${widthPx}x${heightPx}`;
}
