import { PDFName, StandardFonts } from '@cantoo/pdf-lib';
import { createYielder } from '../../utils/createYielder';
import { groupByKey } from '../../utils/groupByKey';
import { PARAGRAPH_STYLES } from '../layout/styles';

const HEADER_NAME = PDFName.of('RunningHeader');
const FONT_NAME = PDFName.of('PageNumberFont');

/**
 * Draws the photos, the running header and the page numbers on the printed pages, and removes the
 * pages before and after the report. Returns a Map from the reference of each photo's image, which
 * is still unassigned, to its photo block.
 */
export async function drawOverlays(pdf, { placeholders, page, signal }) {
  const { context } = pdf;
  const printedPages = pdf.getPages();
  const reportPages = printedPages.slice(1, placeholders.at(-1).pageIndex + 1);
  const photos = placeholders
    .filter((placeholder) => placeholder.photo)
    .map((placeholder) => ({ ...placeholder, ref: context.nextRef() }));
  const photosByPage = groupByKey(photos, ({ pageIndex }) => printedPages[pageIndex]);
  const header = await embedFirstLines(pdf, printedPages[0], page);
  const font = await pdf.embedFont(StandardFonts.Helvetica);

  const yieldIfDue = createYielder(signal);
  for (const [index, pdfPage] of reportPages.entries()) {
    const operators = [
      ...(photosByPage.get(pdfPage) ?? []).map((photo) => drawPhoto(pdfPage, photo)),
      index > 0 ? drawHeader(pdfPage, header, page) : '',
      drawPageNumber(pdfPage, `Page ${index + 1} of ${reportPages.length}`, font, page),
    ];
    pdfPage.node.addContentStream(context.register(context.stream(operators.join('\n'))));
    await yieldIfDue();
  }

  while (pdf.getPageCount() > reportPages.length + 1) {
    pdf.removePage(pdf.getPageCount() - 1);
  }
  pdf.removePage(0);
  return new Map(photos.map(({ ref, photo }) => [ref, photo]));
}

// The header is printed from HTML because pdf-lib's standard fonts cover Latin text only. The rest
// of its page is cut off, because WebKit fills it with white.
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
