import { PDFName } from '@cantoo/pdf-lib';
import { splitProgress } from '../../utils/splitProgress';
import { buildReportLayout } from '../layout/buildReportLayout';
import { drawOverlays } from './drawOverlays';
import { addBookmarks, addLinks } from './navigation';
import { printVerifiedPdf } from './printVerifiedPdf';
import { renderHtml } from './renderHtml';
import { savePdf } from './savePdf';

/**
 * Writes `document` to `outputUri`. One print job lays out the text around placeholders, whose
 * positions then receive the photos, links and bookmarks. See docs/documents.md.
 */
export async function writePdf({ document, adapters, outputUri, onProgress, signal }) {
  const [onPrintProgress, onSaveProgress] = splitProgress(onProgress, [3, 1]);
  const { pdf, placeholders, page } = await printDocument(adapters, {
    document,
    onProgress: onPrintProgress,
    signal,
  });
  await addLinks(pdf, placeholders, signal);
  await addBookmarks(pdf, placeholders, signal);
  const photosByRef = await drawOverlays(pdf, { placeholders, page, signal });
  replaceMetadata(pdf, document);
  await savePdf(pdf, {
    photosByRef,
    fileSystem: adapters.fileSystem,
    outputUri,
    onProgress: onSaveProgress,
    signal,
  });
}

// The layout and the HTML are large, and can be garbage-collected once this returns.
async function printDocument(adapters, { document, onProgress, signal }) {
  const layout = await buildReportLayout(document, signal);
  const { page } = layout;
  const { html, placeholders } = await renderHtml(layout, signal);
  const printed = await printVerifiedPdf(adapters, {
    html,
    placeholders,
    page,
    onProgress,
    signal,
  });
  return { ...printed, page };
}

// The print engine's metadata holds the current date, also with timestamps off.
function replaceMetadata(pdf, { title, preparedBy, exportedAt }) {
  const { catalog, context } = pdf;
  catalog.delete(PDFName.of('Metadata'));
  context.trailerInfo.Info = context.register(context.obj({}));
  pdf.setTitle(title, { showInWindowTitleBar: true });
  pdf.setCreator('Field Notes Capture');
  if (preparedBy) {
    pdf.setAuthor(preparedBy);
  }
  if (exportedAt) {
    pdf.setCreationDate(new Date(exportedAt.utc));
  }
}
