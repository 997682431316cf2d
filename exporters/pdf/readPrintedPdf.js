import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';
import { mapWithYields } from '../../utils/mapWithYields';
import { rejectOnAbort } from '../../utils/rejectOnAbort';
import { listImagePlacements } from './listImagePlacements';
import { hasPlaceholderSize, locatePlaceholders } from './placeholders';

/**
 * Parses the `bytes` of a print job. Returns `{ pdf, placeholders }`: the pdf-lib document with its
 * placeholders made invisible, and the result of locatePlaceholders. Rejects if one is missing.
 */
export async function readPrintedPdf(bytes, { placeholders, page, signal }) {
  const pdf = await rejectOnAbort(
    PDFDocument.load(bytes, { updateMetadata: false, parseSpeed: ParseSpeeds.Medium }),
    signal,
  );
  const pages = pdf.getPages();
  const placements = (await mapWithYields(pages, listPlaceholderPlacements, signal)).flat();
  const visiblePlacements = placements.filter(({ box, pageIndex }) =>
    isBetweenMargins(box, pages[pageIndex].getHeight(), page.marginsPt),
  );
  for (const ref of new Set(placements.map((placement) => placement.ref))) {
    pdf.context.assign(ref, createEmptyForm(pdf.context));
  }
  return { pdf, placeholders: locatePlaceholders(placeholders, visiblePlacements) };
}

function listPlaceholderPlacements(pdfPage, pageIndex) {
  return listImagePlacements(pdfPage)
    .filter(hasPlaceholderSize)
    .map((placement) => ({ ...placement, pageIndex }));
}

// An engine can also draw an image near a page break on the adjacent page, clipped by the margin.
function isBetweenMargins(box, pageHeightPt, marginsPt) {
  const centerPt = (box.top + box.bottom) / 2;
  return centerPt > marginsPt.bottom && centerPt < pageHeightPt - marginsPt.top;
}

function createEmptyForm(context) {
  return context.stream('', { Subtype: 'Form', BBox: [0, 0, 1, 1] });
}
