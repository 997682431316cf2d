import {
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFName,
  PDFObjectCopier,
  PDFPage,
  rgb,
  StandardFonts,
} from '@cantoo/pdf-lib';
import { createYielder } from '../../utils/createYielder';
import { PARAGRAPH_STYLES } from '../layout/styles';

const DESTINATIONS_KEY = PDFName.of('Dests');

/**
 * Parses the PDF of one print job. `destinations` maps each anchor to its PDF destination, and
 * `positions` to `{ pageIndex, yPt }`. Both are empty if the renderer wrote no named destinations.
 */
export async function loadPrintedPdf(bytes) {
  const pdf = await PDFDocument.load(bytes, { updateMetadata: false });
  const pages = pdf.getPages();
  const destinations = new Map();
  const positions = new Map();
  for (const [name, value] of pdf.catalog.lookupMaybe(DESTINATIONS_KEY, PDFDict)?.entries() ?? []) {
    // [page /XYZ left top zoom]
    const destination = pdf.context.lookup(value, PDFArray);
    destinations.set(name.decodeText(), destination);
    positions.set(name.decodeText(), {
      pageIndex: pages.findIndex((page) => page.ref === destination.get(0)),
      yPt: destination.get(3).asNumber(),
    });
  }
  return { context: pdf.context, pages, destinations, positions };
}

/** Returns an empty PDF with the metadata of the ReportDocument. */
export async function createMergedPdf({ title, preparedBy, exportedAt }) {
  // `updateMetadata` would write the current date, also with timestamps off.
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(title, { showInWindowTitleBar: true });
  pdf.setCreator('Field Notes Capture');
  if (preparedBy) {
    pdf.setAuthor(preparedBy);
  }
  if (exportedAt) {
    pdf.setCreationDate(new Date(exportedAt.utc));
  }
  pdf.catalog.set(DESTINATIONS_KEY, pdf.context.register(pdf.context.obj({})));
  return pdf;
}

/** Appends `pages` of `printed`, and its destinations for `anchors`. */
export function appendPages(mergedPdf, printed, { pages, anchors }) {
  // PDFDocument.copyPages breaks links. With one copier for pages and destinations, every
  // reference to a page resolves to the same copy of that page.
  const copier = PDFObjectCopier.for(printed.context, mergedPdf.context);
  for (const page of pages) {
    const pageRef = copier.copy(page.ref);
    mergedPdf.addPage(PDFPage.of(mergedPdf.context.lookup(pageRef), pageRef, mergedPdf));
  }
  const mergedDestinations = mergedPdf.catalog.lookup(DESTINATIONS_KEY, PDFDict);
  for (const anchor of anchors.filter((name) => printed.destinations.has(name))) {
    mergedDestinations.set(PDFName.of(anchor), copier.copy(printed.destinations.get(anchor)));
  }
}

/**
 * Repeats the first lines of `headerPage` in the top margin of each page after the first. The
 * header is printed from HTML because pdf-lib's standard fonts cover Latin text only.
 */
export async function drawHeaders(mergedPdf, headerPage, { marginsPt, headerOffsetPt }) {
  const top = headerPage.getHeight() - marginsPt.top;
  const bottom = top - (marginsPt.top - headerOffsetPt);
  const header = await mergedPdf.embedPage(headerPage, {
    left: 0,
    right: headerPage.getWidth(),
    top,
    bottom,
  });
  for (const page of mergedPdf.getPages().slice(1)) {
    page.drawPage(header, { x: 0, y: page.getHeight() - marginsPt.top });
  }
}

/** Draws "Page x of y" in the bottom margin of every page. iOS cannot number pages with CSS. */
export async function drawPageNumbers(mergedPdf, { marginsPt, headerOffsetPt }, signal) {
  const { sizePt, color } = PARAGRAPH_STYLES.Footer;
  const font = await mergedPdf.embedFont(StandardFonts.Helvetica);
  const pages = mergedPdf.getPages();
  const yieldIfDue = createYielder(signal);
  for (const [index, page] of pages.entries()) {
    const text = `Page ${index + 1} of ${pages.length}`;
    const x = page.getWidth() - marginsPt.right - font.widthOfTextAtSize(text, sizePt);
    page.drawText(text, { x, y: headerOffsetPt, font, size: sizePt, color: parseColor(color) });
    await yieldIfDue();
  }
}

function parseColor(hexColor) {
  return rgb(...hexColor.match(/../g).map((channel) => parseInt(channel, 16) / 255));
}
