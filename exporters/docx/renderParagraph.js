import { escapeXml } from '../../utils/escapeXml';
import { splitByDirection } from './splitByDirection';
import { convertToTwips, joinXml } from './xml';

const TEXT_START_TAG = '<w:t xml:space="preserve">';
const CONTROL_ELEMENTS = { '\n': '<w:br/>', '\t': '<w:tab/>' };

/** `createId()` returns the next ID that is unique in the document. */
export function renderParagraph(paragraph, createId) {
  const { style, runs, isRtl, keepWithNext, spaceBeforePt, anchor } = paragraph;
  const properties = joinXml([
    `<w:pStyle w:val="${style}"/>`,
    keepWithNext && '<w:keepNext/>',
    isRtl && '<w:bidi/>',
    spaceBeforePt !== undefined && `<w:spacing w:before="${convertToTwips(spaceBeforePt)}"/>`,
  ]);
  const content = joinXml(
    runs.map((run) => renderBookmark(run.anchor, renderRun(run, isRtl), createId)),
  );
  return `<w:p><w:pPr>${properties}</w:pPr>${renderBookmark(anchor, content, createId)}</w:p>`;
}

/** Wraps `content` in a bookmark if `anchor` is defined. */
export function renderBookmark(anchor, content, createId) {
  if (!anchor) {
    return content;
  }
  const id = createId();
  return `<w:bookmarkStart w:id="${id}" w:name="${anchor}"/>${content}<w:bookmarkEnd w:id="${id}"/>`;
}

function renderRun({ text, style, target }, isParagraphRtl) {
  const content = joinXml(
    splitByDirection(text, isParagraphRtl).map((part) => renderRunPart(part, style)),
  );
  return target ? `<w:hyperlink w:anchor="${target}">${content}</w:hyperlink>` : content;
}

function renderRunPart({ text, isRtl }, style) {
  const properties = joinXml([style && `<w:rStyle w:val="${style}"/>`, isRtl && '<w:rtl/>']);
  const content = escapeXml(text).replace(
    /[\n\t]/g,
    (character) => `</w:t>${CONTROL_ELEMENTS[character]}${TEXT_START_TAG}`,
  );
  return `<w:r>${properties && `<w:rPr>${properties}</w:rPr>`}${TEXT_START_TAG}${content}</w:t></w:r>`;
}
