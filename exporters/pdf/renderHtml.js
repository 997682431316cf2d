import { createYielder } from '../../utils/createYielder';
import { escapeXml } from '../../utils/escapeXml';
import { getUtf8ByteCount } from '../../utils/getUtf8ByteCount';
import { UserError } from '../../utils/UserError';
import { isShortText } from '../layout/blocks';
import { PARAGRAPH_STYLES } from '../layout/styles';
import { joinSegments } from '../resolveReferences';
import { getPlaceholderUri } from './placeholders';
import { renderStyleSheet } from './renderStyleSheet';

// Android's WebView prints a blank page for HTML over 15 MiB.
const MAX_HTML_BYTE_COUNT = 12_000_000;
const TOO_LONG_MESSAGE =
  'This report is too long for one PDF. Split it into smaller reports, or choose DOCX.';

const LINK_WITH_PUNCTUATION_PATTERN = /[([“‘（]{0,2}<a>.*?<\/a>[)\].,;:!?”’）、。，]{0,3}/g;

const BLOCK_RENDERERS = {
  paragraph: renderParagraph,
  row: renderRow,
  photo: renderPhoto,
  frame: renderFrame,
};

/**
 * Returns `{ html, placeholders }` for the result of buildReportLayout. The first two pages hold
 * only the running header and footer. `placeholders` describes each image of `html`, in order, by what it stands
 * for: a `photo` block, a link to `target`, an `anchor` or a `bookmark`. The last one marks the end.
 */
export async function renderHtml({ page, header, footer, blocks }, signal) {
  const placeholders = [];
  const yieldIfDue = createYielder(signal);
  const fragments = [
    `<!DOCTYPE html><html><head><meta charset="utf-8"/><style>${renderStyleSheet(page)}</style></head>`,
    `<body><aside>${renderParagraph(header, placeholders)}</aside>`,
    `<aside>${renderParagraph(footer, placeholders)}</aside><main>`,
  ];
  let byteCount = 0;
  for (const group of splitAtBreakOpportunities(blocks)) {
    const fragment = renderUnbrokenBlocks(group, placeholders);
    byteCount += getUtf8ByteCount(fragment);
    if (byteCount > MAX_HTML_BYTE_COUNT) {
      throw new UserError(TOO_LONG_MESSAGE);
    }
    fragments.push(fragment);
    await yieldIfDue();
  }
  fragments.push(`</main>${renderPlaceholder({}, placeholders, { class: 'end' })}</body></html>`);
  return { html: fragments.join(''), placeholders };
}

/** Splits `blocks` after each block without `keepWithNext`. */
function splitAtBreakOpportunities(blocks) {
  const groups = [];
  for (const [index, block] of blocks.entries()) {
    if (blocks[index - 1]?.keepWithNext) {
      groups.at(-1).push(block);
    } else {
      groups.push([block]);
    }
  }
  return groups;
}

/** Renders `blocks` on one page. If the last is a long paragraph, only its first lines are kept. */
function renderUnbrokenBlocks(blocks, placeholders) {
  const lastBlock = blocks.at(-1);
  const leadingHtml = renderBlocks(blocks.slice(0, -1), placeholders);
  const lastHtml = renderBlocks([lastBlock], placeholders);
  if (!leadingHtml) {
    return lastHtml;
  }
  return lastBlock.type === 'paragraph' && !isShortText([lastBlock])
    ? `<div class="keep reserve">${leadingHtml}</div>${lastHtml}`
    : `<div class="keep">${leadingHtml}${lastHtml}</div>`;
}

function renderBlocks(blocks, placeholders) {
  return blocks.map((block) => BLOCK_RENDERERS[block.type](block, placeholders)).join('');
}

function renderParagraph(paragraph, placeholders) {
  const { style, runs, isRtl, anchor, target, alignment, spaceBeforePt } = paragraph;
  const { headingLevel } = PARAGRAPH_STYLES[style];
  const tagName = headingLevel ? `h${headingLevel}` : 'p';
  const attributes = renderAttributes({
    class: alignment ? `${style} ${alignment}` : style,
    dir: isRtl && 'rtl',
    style: spaceBeforePt !== undefined && `margin-top: ${spaceBeforePt}pt`,
  });
  const bookmark = headingLevel && { level: headingLevel, title: joinSegments(runs) };
  const overlay =
    bookmark || anchor || target
      ? renderPlaceholder({ anchor, target, bookmark }, placeholders)
      : '';
  // An engine can break a line on either side of an inline block, even before a full stop.
  const content = runs
    .map((run) => renderRun(run, placeholders))
    .join('')
    .replace(LINK_WITH_PUNCTUATION_PATTERN, '<span class="nowrap">$&</span>');
  return `<${tagName}${attributes}>${overlay}${content}</${tagName}>`;
}

function renderRun({ text, reference, style, target, anchor }, placeholders) {
  const content = style ? `<span class="${style}">${escapeXml(text)}</span>` : escapeXml(text);
  if (target) {
    return `<a>${renderPlaceholder({ target, anchor }, placeholders)}${content}</a>`;
  }
  // Text extractors drop a hyphen at the end of a line, so a photo ID must not wrap.
  return reference ? `<span class="nowrap">${content}</span>` : content;
}

function renderPhoto(photo, placeholders) {
  return renderPlaceholder({ photo, anchor: photo.anchor }, placeholders, {
    class: 'photo',
    style: formatSize(photo),
  });
}

function renderFrame(frame, placeholders) {
  const { content, bookmarkTitle: title } = frame;
  const bookmark = { level: PARAGRAPH_STYLES.Heading3.headingLevel, title };
  const overlay = title ? renderPlaceholder({ bookmark }, placeholders) : '';
  return `${overlay}<div class="frame" style="${formatSize(frame)}">${renderBlocks([content], placeholders)}</div>`;
}

function renderRow({ style, cells }, placeholders) {
  const renderedCells = cells.map(({ widthPt, gapPt, blocks }) => {
    const content = renderBlocks(blocks, placeholders);
    const size = `width: ${formatLength(widthPt)}; margin-right: ${gapPt}pt`;
    return `<div class="cell"><div style="${size}">${content}</div></div>`;
  });
  return `<div class="row ${style}">${renderedCells.join('')}</div>`;
}

/** Appends `placeholder` to `placeholders`. By default its image covers the next line of text. */
function renderPlaceholder(placeholder, placeholders, attributes = { class: 'overlay' }) {
  const uri = getPlaceholderUri(placeholders.length);
  placeholders.push(placeholder);
  return `<img${renderAttributes(attributes)} src="${uri}"/>`;
}

/** Renders the truthy values of `attributes`, each after a space. They must hold no user text. */
function renderAttributes(attributes) {
  return Object.keys(attributes)
    .map((name) => (attributes[name] ? ` ${name}="${attributes[name]}"` : ''))
    .join('');
}

function formatSize({ widthPt, heightPt }) {
  return `width: ${formatLength(widthPt)}; height: ${formatLength(heightPt)}`;
}

function formatLength(lengthPt) {
  return `${lengthPt.toFixed(2)}pt`;
}
