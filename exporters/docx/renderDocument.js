import { createUtf8Buffer } from '../../utils/createUtf8Buffer';
import { createYielder } from '../../utils/createYielder';
import { renderBlocks } from './renderBlocks';
import { renderParagraph, renderRuns } from './renderParagraph';
import { convertToTwips, joinXml, renderPartStart, renderXmlPart } from './xml';

/**
 * Returns `{ bytes, photos }` for the result of buildReportLayout: word/document.xml, and the photo
 * blocks that it shows.
 */
export async function renderDocument({ page, blocks }, signal) {
  let lastId = 0;
  // Bookmarks and drawings need IDs that are unique in the document.
  const context = { createId: () => ++lastId, photos: [] };
  const yieldIfDue = createYielder(signal);
  const buffer = createUtf8Buffer();
  buffer.appendText(`${renderPartStart('w:document')}<w:body>`);
  for (const fragment of renderBlocks(blocks, context)) {
    buffer.appendText(fragment);
    await yieldIfDue();
  }
  buffer.appendText(`${renderPageSetup(page)}</w:body></w:document>`);
  return { bytes: buffer.getBytes(), photos: context.photos };
}

export function renderHeader(headerParagraph) {
  return renderXmlPart('w:hdr', renderParagraph(headerParagraph));
}

export function renderFooter(footerParagraph, page) {
  return renderXmlPart(
    'w:ftr',
    joinXml([
      '<w:p><w:pPr><w:pStyle w:val="Footer"/>',
      `<w:tabs><w:tab w:val="right" w:pos="${convertToTwips(page.contentWidthPt)}"/></w:tabs></w:pPr>`,
      renderRuns(footerParagraph),
      '<w:r><w:tab/><w:t xml:space="preserve">Page </w:t></w:r>',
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
