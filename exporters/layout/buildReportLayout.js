import { parseSummaryLine } from '../../models/reports/summary';
import { splitByCitations } from '../../models/reports/summaryCitations';
import { createHeading, createParagraph, createPhotoLink } from './blocks';
import { buildTextParagraphs, splitIntoLines } from './buildTextParagraphs';
import { buildCardList } from './cardList';
import { excerptText } from './excerptText';
import { getPageGeometry } from './getPageGeometry';
import { buildOverview } from './overview';
import { getLayout } from './registry';
import { buildTitleBlocks } from './titleBlocks';

// The margins hold two lines, also of full-width characters.
const MAX_HEADER_LENGTH = 110;
const MAX_FOOTER_LENGTH = 100;

/**
 * Returns everything that PDF and DOCX print for `document`, as `{ page, header, footer, blocks }`.
 * `header` and `footer` are paragraphs; the footer is empty without a company name. See blocks.js.
 */
export async function buildReportLayout(document, signal) {
  const page = getPageGeometry(document.paperSize);
  const footerText = excerptText(document.letterhead.companyName, MAX_FOOTER_LENGTH);
  return {
    page,
    header: createParagraph('Header', excerptText(document.title, MAX_HEADER_LENGTH)),
    // The page number takes the right side, whatever the direction of the name.
    footer: createParagraph('Footer', footerText, { isRtl: false }),
    blocks: [
      ...buildTitleBlocks(document, page),
      ...(document.includeOverview ? buildOverview(document, page) : []),
      ...(await buildCardList(document, page, signal)),
      ...(document.summaryText ? buildSummary(document) : []),
      ...(await getLayout(document.layout).buildBlocks(document, page, signal)),
    ],
  };
}

function buildSummary({ summaryText, summaryReferences }) {
  const references = new Set(summaryReferences);
  const paragraphs = buildTextParagraphs(splitIntoLines(summaryText), (line) => {
    const paragraph = parseSummaryLine(line);
    const runs = splitByCitations(paragraph.text).map(({ text, reference }) =>
      references.has(reference) ? createPhotoLink(reference) : { text },
    );
    return createParagraph(paragraph.isBullet ? 'ListBullet' : 'BodyText', runs);
  });
  return [createHeading('Heading1', 'Summary'), ...paragraphs];
}
