// The blocks that the PDF and DOCX exporters render: paragraphs, and rows whose cells also hold
// photos and placeholders. A run is `{ text, style, target, anchor, reference }`, with only `text`
// required: `target` is the anchor it links to, `anchor` names it, and `reference` marks a photo ID.
import { sumBy } from '../../utils/sumBy';
import { joinSegments } from '../resolveReferences';
import { isRtlText } from './textDirection';

const CHARACTERS_PER_LINE = 95;
const MAX_SHORT_TEXT_LINE_COUNT = 8;

/**
 * `content` is a string or an array of runs. `properties` may hold `anchor`, `keepWithNext`, and a
 * `spaceBeforePt` that overrides the style's.
 */
export function createParagraph(style, content, properties) {
  const runs = typeof content === 'string' ? [{ text: content }] : content;
  // A leading photo ID does not decide the direction of the user's text.
  const isRtl = isRtlText(joinSegments(runs.filter((run) => !run.reference)));
  return { type: 'paragraph', style, runs, isRtl, ...properties };
}

export function createHeading(style, text, properties) {
  return createParagraph(style, text, { keepWithNext: true, ...properties });
}

/**
 * A table row that is never split across pages. A cell is `{ widthPt, blocks }`, and its width
 * excludes CELL_GAP_PT. `properties` may hold `isHeader` and `keepWithNext`.
 */
export function createRow(style, cells, properties) {
  return { type: 'row', style, cells, ...properties };
}

/** Returns every block and run in `blocks`, those inside cells included. */
export function listNodes(blocks) {
  return blocks.flatMap((block) => [
    block,
    ...(block.runs ?? []),
    ...(block.cells ?? []).flatMap((cell) => listNodes(cell.blocks)),
  ]);
}

export function listAnchors(blocks) {
  return listNodes(blocks).flatMap((node) => node.anchor ?? []);
}

/** Returns whether `paragraphs` can move to the next page whole without leaving a large gap. */
export function isShortText(paragraphs) {
  const lineCount = sumBy(paragraphs, ({ runs }) =>
    Math.ceil(joinSegments(runs).length / CHARACTERS_PER_LINE),
  );
  return lineCount <= MAX_SHORT_TEXT_LINE_COUNT;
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
