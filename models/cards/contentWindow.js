// The window moves in whole blocks, so that scrolling by one row needs no query.
const BLOCK_SIZE = 20;
const MARGIN_BLOCK_COUNT = 2;

export function getBlockIndex(rowIndex) {
  return Math.floor(rowIndex / BLOCK_SIZE);
}

/** Returns the part of `rows` whose content is loaded while the block `blockIndex` is visible. */
export function getContentWindow(rows, blockIndex) {
  // blockIndex is out of range after a deletion has shortened the list.
  const centerBlockIndex = Math.min(blockIndex, getBlockIndex(rows.length));
  const startIndex = Math.max(0, centerBlockIndex - MARGIN_BLOCK_COUNT) * BLOCK_SIZE;
  const endIndex = (centerBlockIndex + MARGIN_BLOCK_COUNT + 1) * BLOCK_SIZE;
  return rows.slice(startIndex, endIndex);
}
