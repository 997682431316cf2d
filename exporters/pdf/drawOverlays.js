import { PDFName, StandardFonts } from '@cantoo/pdf-lib';
import { createYielder } from '../../utils/createYielder';
import { groupByKey } from '../../utils/groupByKey';
import { PARAGRAPH_STYLES } from '../layout/styles';

const HEADER_NAME = PDFName.of('RunningHeader');
const FOOTER_NAME = PDFName.of('RunningFooter');
const FONT_NAME = PDFName.of('PageNumberFont');

// The pages of the running header and footer.
const LEADING_PAGE_COUNT = 2;
// From the middle of a line to its baseline, as a fraction of the font size.
const BASELINE_OFFSET = 0.35;

/**
 * Draws the photos, the running header and footer and the page numbers on the printed pages, and
 * removes the pages before and after the report. Returns a Map from the PDFRef of each photo's image,
 * which is still unassigned, to its photo block.
 */
export async function drawOverlays(pdf, { placeholders, page, signal }) {
  const { context } = pdf;
  const printedPages = pdf.getPages();
  const reportPages = printedPages.slice(LEADING_PAGE_COUNT, placeholders.at(-1).pageIndex + 1);
  const photos = placeholders
    .filter((placeholder) => placeholder.photo)
    .map((placeholder) => ({ ...placeholder, ref: context.nextRef() }));
  const photosByPage = groupByKey(photos, ({ pageIndex }) => printedPages[pageIndex]);
  const header = await embedFirstLines(pdf, printedPages[0], page);
  const footer = await embedFirstLines(pdf, printedPages[1], page);
  const font = await pdf.embedFont(StandardFonts.Helvetica);

  const yieldIfDue = createYielder(signal);
  for (const [index, pdfPage] of reportPages.entries()) {
    const operators = [
      ...(photosByPage.get(pdfPage) ?? []).map((photo) => drawPhoto(pdfPage, photo)),
      index > 0 ? drawHeader(pdfPage, header, page) : '',
      drawFooter(pdfPage, footer, page),
      drawPageNumber(pdfPage, `Page ${index + 1} of ${reportPages.length}`, font, page),
    ];
    pdfPage.node.addContentStream(context.register(context.stream(operators.join('\n'))));
    await yieldIfDue();
  }

  for (let index = printedPages.length - 1; index >= 0; index--) {
    if (index < LEADING_PAGE_COUNT || index >= LEADING_PAGE_COUNT + reportPages.length) {
      pdf.removePage(index);
    }
  }
  return new Map(photos.map(({ ref, photo }) => [ref, photo]));
}

// The header and footer are printed from HTML because pdf-lib's standard fonts cover Latin text
// only. The rest of the page is cut off, because WebKit fills it with white.
async function embedFirstLines(pdf, pdfPage, { marginsPt, headerOffsetPt }) {
  const top = pdfPage.getHeight() - marginsPt.top;
  const bottom = top - (marginsPt.top - headerOffsetPt);
  const lines = await pdf.embedPage(pdfPage, { left: 0, right: pdfPage.getWidth(), top, bottom });
  await lines.embed();
  return lines;
}

// Each function adds its resource to `pdfPage` and returns the operators. PDFPage's own drawing
// methods would compress a stream for each page, which is slow without a JIT.

function drawPhoto(pdfPage, { ref, box }) {
  const name = PDFName.of(`Photo${ref.objectNumber}`);
  const matrix = [box.right - box.left, 0, 0, box.top - box.bottom, box.left, box.bottom];
  pdfPage.node.setXObject(name, ref);
  return `q ${formatNumbers(matrix)} cm ${name} Do Q`;
}

function drawHeader(pdfPage, header, { marginsPt }) {
  pdfPage.node.setXObject(HEADER_NAME, header.ref);
  return `q 1 0 0 1 0 ${formatNumbers([pdfPage.getHeight() - marginsPt.top])} cm ${HEADER_NAME} Do Q`;
}

// Its first line has the baseline of the page number.
function drawFooter(pdfPage, footer, { headerOffsetPt }) {
  const { sizePt, lineHeightPt } = PARAGRAPH_STYLES.Footer;
  const topPt = headerOffsetPt + lineHeightPt / 2 + sizePt * BASELINE_OFFSET;
  pdfPage.node.setXObject(FOOTER_NAME, footer.ref);
  return `q 1 0 0 1 0 ${formatNumbers([topPt - footer.height])} cm ${FOOTER_NAME} Do Q`;
}

// iOS cannot number pages with CSS.
function drawPageNumber(pdfPage, text, font, { marginsPt, headerOffsetPt, contentWidthPt }) {
  const { sizePt, color } = PARAGRAPH_STYLES.Footer;
  const channels = color.match(/../g).map((channel) => parseInt(channel, 16) / 255);
  const leftPt = marginsPt.left + contentWidthPt - font.widthOfTextAtSize(text, sizePt);
  pdfPage.node.setFontDictionary(FONT_NAME, font.ref);
  return (
    `BT ${FONT_NAME} ${sizePt} Tf ${formatNumbers(channels)} rg ` +
    `${formatNumbers([leftPt, headerOffsetPt])} Td (${text}) Tj ET`
  );
}

function formatNumbers(numbers) {
  return numbers.map((number) => number.toFixed(2)).join(' ');
}
