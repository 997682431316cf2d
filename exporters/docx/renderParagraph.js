import { escapeXml } from '../../utils/escapeXml';
import { splitByDirection } from './splitByDirection';
import { convertToTwips, joinXml } from './xml';

const TEXT_START_TAG = '<w:t xml:space="preserve">';
const CONTROL_ELEMENTS = { '\n': '<w:br/>', '\t': '<w:tab/>' };

/** `context` is that of renderDocument. A paragraph without anchors needs none. */
export function renderParagraph(paragraph, context) {
  const { style, isRtl, keepWithNext, spaceBeforePt, alignment, anchor, target } = paragraph;
  const properties = joinXml([
    `<w:pStyle w:val="${style}"/>`,
    keepWithNext && '<w:keepNext/>',
    // Heading styles have keepNext, which a heading with nothing under it turns off.
    keepWithNext === false && '<w:keepNext w:val="0"/>',
    isRtl && '<w:bidi/>',
    spaceBeforePt !== undefined && `<w:spacing w:before="${convertToTwips(spaceBeforePt)}"/>`,
    // A right-to-left paragraph starts at the right, and Word would mirror the value.
    alignment && !(isRtl && alignment === 'right') && `<w:jc w:val="${alignment}"/>`,
  ]);
  const content = renderLink(target, renderRuns(paragraph, context));
  return `<w:p><w:pPr>${properties}</w:pPr>${renderBookmark(anchor, content, context)}</w:p>`;
}

export function renderRuns({ runs, isRtl }, context) {
  return joinXml(
    runs.map(({ text, style, target, anchor }) => {
      const parts = splitByDirection(text, isRtl).map((part) => renderRunPart(part, style));
      return renderBookmark(anchor, renderLink(target, joinXml(parts)), context);
    }),
  );
}

/** Wraps `content` in a bookmark if `anchor` is defined. */
export function renderBookmark(anchor, content, context) {
  if (!anchor) {
    return content;
  }
  const id = context.createId();
  return `<w:bookmarkStart w:id="${id}" w:name="${anchor}"/>${content}<w:bookmarkEnd w:id="${id}"/>`;
}

function renderLink(target, content) {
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
