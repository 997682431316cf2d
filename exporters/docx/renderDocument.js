import { createUtf8Buffer } from '../../utils/createUtf8Buffer';
import { createYielder } from '../../utils/createYielder';
import { renderParagraph } from './renderParagraph';
import { renderTable } from './renderTable';
import { convertToTwips, joinXml, renderPartStart, renderXmlPart } from './xml';

/** Returns the bytes of word/document.xml for the result of buildReportLayout. */
export async function renderDocument({ page, sections }, signal) {
  const blocks = sections.flat();
  const yieldIfDue = createYielder(signal);
  let lastId = 0;
  const createId = () => ++lastId;

  const buffer = createUtf8Buffer();
  buffer.appendText(`${renderPartStart('w:document')}<w:body>`);
  let tableRows = [];
  for (const [index, block] of blocks.entries()) {
    if (block.type === 'paragraph') {
      buffer.appendText(renderParagraph(block, createId));
    } else if (blocks[index + 1]?.type === 'row') {
      tableRows.push(block);
    } else {
      buffer.appendText(renderTable([...tableRows, block], createId));
      tableRows = [];
    }
    await yieldIfDue();
  }
  if (blocks.at(-1).type === 'row') {
    // Word requires a paragraph after the last table. At 1 pt it does not start a blank page.
    buffer.appendText('<w:p><w:pPr><w:spacing w:line="20" w:lineRule="exact"/></w:pPr></w:p>');
  }
  buffer.appendText(`${renderPageSetup(page)}</w:body></w:document>`);
  return buffer.getBytes();
}

export function renderHeader(headerParagraph) {
  return renderXmlPart('w:hdr', renderParagraph(headerParagraph));
}

export function renderFooter() {
  return renderXmlPart(
    'w:ftr',
    joinXml([
      '<w:p><w:pPr><w:pStyle w:val="Footer"/><w:jc w:val="right"/></w:pPr>',
      '<w:r><w:t xml:space="preserve">Page </w:t></w:r>',
      renderField('PAGE'),
      '<w:r><w:t xml:space="preserve"> of </w:t></w:r>',
      renderField('NUMPAGES'),
      '</w:p>',
    ]),
  );
}

// The word processor replaces the cached result, 1, when it lays out the pages.
function renderField(instruction) {
  return joinXml([
    '<w:r><w:fldChar w:fldCharType="begin"/></w:r>',
    `<w:r><w:instrText>${instruction}</w:instrText></w:r>`,
    '<w:r><w:fldChar w:fldCharType="separate"/></w:r>',
    '<w:r><w:t>1</w:t></w:r>',
    '<w:r><w:fldChar w:fldCharType="end"/></w:r>',
  ]);
}

// `w:titlePg` omits the header from page 1, which already prints the title.
function renderPageSetup({ widthPt, heightPt, marginsPt, headerOffsetPt }) {
  const margins = Object.entries({
    ...marginsPt,
    header: headerOffsetPt,
    footer: headerOffsetPt,
    gutter: 0,
  }).map(([name, lengthPt]) => `w:${name}="${convertToTwips(lengthPt)}"`);
  return joinXml([
    '<w:sectPr><w:headerReference w:type="default" r:id="header"/>',
    '<w:footerReference w:type="default" r:id="footer"/>',
    '<w:footerReference w:type="first" r:id="firstFooter"/>',
    `<w:pgSz w:w="${convertToTwips(widthPt)}" w:h="${convertToTwips(heightPt)}"/>`,
    `<w:pgMar ${margins.join(' ')}/><w:titlePg/></w:sectPr>`,
  ]);
}
