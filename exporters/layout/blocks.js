// The blocks that the PDF and DOCX exporters render: paragraphs, and rows whose cells also hold
// photos, frames and rows. A run is `{ text, style, target, anchor, reference }`, with only `text`
// required: `target` is the anchor it links to, `anchor` names it, and `reference` marks a photo ID.
import { sumBy } from '../../utils/sumBy';
import { joinSegments } from '../resolveReferences';
import { CELL_GAP_PT } from './styles';
import { isRtlText } from './textDirection';

const CHARACTERS_PER_FULL_LINE = 100;
const MAX_SHORT_TEXT_LINE_COUNT = 10;

/**
 * `content` is a string or an array of runs. `properties` may hold `anchor`, a `target` that the
 * whole paragraph links to, `keepWithNext`, an `alignment` of 'center' or 'right', and a
 * `spaceBeforePt` that overrides the style's.
 */
export function createParagraph(style, content, properties) {
  const runs = typeof content === 'string' ? [{ text: content }] : content;
  // A leading photo ID does not decide the direction of the user's text.
  const isRtl = isRtlText(joinSegments(runs.filter((run) => !run.reference)));
  return { type: 'paragraph', style, runs, isRtl, ...properties };
}

export function createHeading(style, content, properties) {
  return createParagraph(style, content, { keepWithNext: true, ...properties });
}

/**
 * A table row that is never split across pages. A cell is `{ widthPt, gapPt, blocks }`, where the
 * optional `gapPt` is the space before the next cell. `properties` may hold `isHeader` and
 * `keepWithNext`.
 */
export function createRow(style, cells, properties) {
  const spacedCells = cells.map((cell) => ({
    ...cell,
    gapPt: cell === cells.at(-1) ? 0 : (cell.gapPt ?? CELL_GAP_PT),
  }));
  return { type: 'row', style, cells: spacedCells, ...properties };
}

export function getRowWidthPt(row) {
  return sumBy(row.cells, (cell) => cell.widthPt + cell.gapPt);
}

/**
 * The JPEG `file` of `width` by `height` pixels, as large as fits in `bounds`. `name` is unique in
 * the report, and valid in a file name. `properties` holds `altText`, and may hold `anchor`.
 */
export function createPhoto({ name, file, width, height }, bounds, properties) {
  const scale = Math.min(bounds.widthPt / width, bounds.heightPt / height);
  return {
    type: 'photo',
    name,
    file,
    widthPt: width * scale,
    heightPt: height * scale,
    ...properties,
  };
}

/**
 * A shaded box with the photo or paragraph `content` at its center. With a `bookmarkTitle` added, a
 * PDF lists it like a card's heading.
 */
export function createFrame(content, { widthPt, heightPt }) {
  return { type: 'frame', content, widthPt, heightPt };
}

export function estimateLineCount(paragraphs, charactersPerLine) {
  return sumBy(paragraphs, ({ runs }) => Math.ceil(joinSegments(runs).length / charactersPerLine));
}

/** Returns whether `paragraphs` can move to the next page whole without leaving a large gap. */
export function isShortText(paragraphs) {
  return estimateLineCount(paragraphs, CHARACTERS_PER_FULL_LINE) <= MAX_SHORT_TEXT_LINE_COUNT;
}

/** Returns `paragraphs`, then `rows`. Short text stays on one page, with the first row. */
export function stackTextAndRows(paragraphs, rows) {
  const blocks = [...paragraphs, ...rows];
  const keptCount = isShortText(paragraphs) ? Math.min(paragraphs.length, blocks.length - 1) : 0;
  return blocks.map((block, index) =>
    index < keptCount ? { ...block, keepWithNext: true } : block,
  );
}

/** Returns `blocks` with `spaceBeforePt` above the first one, if that is a paragraph. */
export function setSpaceBefore(blocks, spaceBeforePt) {
  return blocks.map((block, index) => (index === 0 ? { ...block, spaceBeforePt } : block));
}

// Anchors are valid Word bookmark names: a letter, then letters, digits and underscores.

export function getItemAnchor(item) {
  return `Item_${item.sortOrder}`;
}

export function getPhotoAnchor(reference) {
  return `Photo_${reference.replace('-', '_')}`;
}

/** Names the first occurrence of `reference` in the text of its card or activity. */
export function getMentionAnchor(reference) {
  return `Text_${reference.replace('-', '_')}`;
}

export function createPhotoLink(reference) {
  return { text: reference, reference, style: 'Hyperlink', target: getPhotoAnchor(reference) };
}
