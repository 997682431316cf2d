import { escapeXml } from '../../utils/escapeXml';
import { isShortText, listAnchors, listNodes } from '../layout/blocks';
import { PARAGRAPH_STYLES } from '../layout/styles';
import { getSectionAnchor } from './batches';
import { renderStyleSheet } from './renderStyleSheet';

const BLOCK_RENDERERS = {
  paragraph: renderParagraph,
  row: renderRow,
  photo: renderPhoto,
  placeholder: renderPlaceholder,
};

/**
 * Returns the HTML document for `sections`, after a page that holds only `header` if that is given.
 * Photos are data URIs, because expo-print loads no files.
 */
export async function renderBatchHtml(fileSystem, { sections, header, page }) {
  const context = { localAnchors: new Set(listAnchors(sections.flat())), base64ByUri: new Map() };
  for (const { file } of listNodes(sections.flat()).filter((node) => node.type === 'photo')) {
    context.base64ByUri.set(file.uri, await fileSystem.readBase64(file.uri));
  }

  // The empty last section marks where the content ends.
  const markedSections = [...removeLeadingSpace(sections), []];
  const sectionAnchors = markedSections.map((blocks, index) => getSectionAnchor(index));
  // Chromium writes a PDF destination only for an anchor that the same HTML document links to.
  const hiddenLinks = [...context.localAnchors, ...sectionAnchors].map(
    (anchor) => `<a href="#${anchor}"></a>`,
  );
  return [
    `<!DOCTYPE html><html><head><meta charset="utf-8"><style>${renderStyleSheet(page)}</style></head>`,
    `<body><div hidden>${hiddenLinks.join('')}</div>`,
    header ? `<header>${renderParagraph(header, context)}</header>` : '',
    ...markedSections.map(
      (blocks, index) =>
        `<section id="${sectionAnchors[index]}">${renderFlow(blocks, context)}</section>`,
    ),
    '</body></html>',
  ].join('');
}

// A margin is dropped at a page break, but not at the start of a document.
function removeLeadingSpace([[firstBlock, ...otherBlocks], ...otherSections]) {
  return [[{ ...firstBlock, spaceBeforePt: 0 }, ...otherBlocks], ...otherSections];
}

/** Renders `blocks`, with each run of `keepWithNext` blocks bound to the block after it. */
function renderFlow(blocks, context) {
  let html = '';
  let pendingHtml = '';
  for (const block of blocks) {
    const blockHtml = renderBlock(block, context);
    if (block.keepWithNext) {
      pendingHtml += blockHtml;
    } else {
      html += pendingHtml ? bindToBlock(pendingHtml, block, blockHtml) : blockHtml;
      pendingHtml = '';
    }
  }
  return html + pendingHtml;
}

function bindToBlock(precedingHtml, block, blockHtml) {
  return block.type === 'paragraph' && !isShortText([block])
    ? `<div class="keep reserve">${precedingHtml}</div>${blockHtml}`
    : `<div class="keep">${precedingHtml}${blockHtml}</div>`;
}

function renderBlock(block, context) {
  return BLOCK_RENDERERS[block.type](block, context);
}

function renderParagraph({ style, runs, isRtl, anchor, spaceBeforePt }, context) {
  const { headingLevel } = PARAGRAPH_STYLES[style];
  const tagName = headingLevel ? `h${headingLevel}` : 'p';
  const attributes = renderAttributes({
    class: style,
    id: anchor,
    dir: isRtl && 'rtl',
    style: spaceBeforePt !== undefined && `margin-top: ${spaceBeforePt}pt`,
  });
  return `<${tagName}${attributes}>${runs.map((run) => renderRun(run, context)).join('')}</${tagName}>`;
}

function renderRun({ text, reference, style, target, anchor }, { localAnchors }) {
  // Text extractors drop a hyphen at the end of a line, so a photo ID must not wrap.
  const content = reference ? `<span class="nowrap">${escapeXml(text)}</span>` : escapeXml(text);
  if (!target) {
    return style ? `<span class="${style}">${content}</span>` : content;
  }
  // Chromium drops a link whose target is not in the document. The first link to an anchor of
  // another batch is therefore its own target, until the merge binds the name to the real one.
  const id = localAnchors.has(target) ? anchor : target;
  localAnchors.add(target);
  return `<a${renderAttributes({ class: style, id, href: `#${target}` })}>${content}</a>`;
}

function renderRow({ style, cells }, context) {
  const renderedCells = cells.map(({ widthPt, blocks }) => {
    const content = blocks.map((block) => renderBlock(block, context)).join('');
    return `<div class="cell"><div style="width: ${formatLength(widthPt)}">${content}</div></div>`;
  });
  return `<div class="row ${style}">${renderedCells.join('')}</div>`;
}

function renderPhoto({ anchor, file, altText, widthPt, heightPt }, { base64ByUri }) {
  const attributes = renderAttributes({
    id: anchor,
    alt: altText,
    style: `width: ${formatLength(widthPt)}; height: ${formatLength(heightPt)}`,
  });
  return `<img${attributes} src="data:image/jpeg;base64,${base64ByUri.get(file.uri)}">`;
}

function renderPlaceholder({ anchor, label, widthPt, heightPt }) {
  const height = formatLength(heightPt);
  const attributes = renderAttributes({
    class: 'FieldLabel placeholder',
    id: anchor,
    style: `width: ${formatLength(widthPt)}; height: ${height}; line-height: ${height}`,
  });
  return `<p${attributes}>${escapeXml(label)}</p>`;
}

/** Renders the truthy values of `attributes`, each after a space. */
function renderAttributes(attributes) {
  return Object.entries(attributes)
    .map(([name, value]) => (value ? ` ${name}="${escapeXml(value)}"` : ''))
    .join('');
}

function formatLength(lengthPt) {
  return `${lengthPt.toFixed(2)}pt`;
}
