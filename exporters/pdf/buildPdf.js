import { rejectOnAbort } from '../../utils/rejectOnAbort';
import { listAnchors } from '../layout/blocks';
import { buildReportLayout } from '../layout/buildReportLayout';
import { findBatchEnd, takeBatch } from './batches';
import {
  appendPages,
  createMergedPdf,
  drawHeaders,
  drawPageNumbers,
  loadPrintedPdf,
} from './mergePdf';
import { printHtml } from './printHtml';
import { renderBatchHtml } from './renderBatchHtml';

// The rest of the progress is the serialization of the merged PDF.
const PRINT_PROGRESS_FRACTION = 0.85;

/** Prints `document` in batches, and returns the bytes of the merged PDF. */
export async function buildPdf({ document, adapters, onProgress, signal }) {
  const { page, header, sections } = await buildReportLayout(document, signal);
  const mergedPdf = await createMergedPdf(document);

  async function printSections(batch) {
    const html = await renderBatchHtml(adapters.fileSystem, batch, page);
    return loadPrintedPdf(await printHtml(adapters, { html, page, signal }));
  }

  let startIndex = 0;
  while (startIndex < sections.length) {
    const batch = takeBatch(sections, startIndex);
    const printed = { ...(await printSections(batch)), sectionCount: batch.length };
    const isLastBatch = startIndex + batch.length === sections.length;
    const { sectionCount, pageCount } = isLastBatch ? printed : findBatchEnd(printed, page);
    const anchors = listAnchors(batch.slice(0, sectionCount).flat());
    appendPages(mergedPdf, printed, { pageCount, anchors });
    startIndex += sectionCount;
    onProgress?.((PRINT_PROGRESS_FRACTION * startIndex) / sections.length);
  }

  if (mergedPdf.getPageCount() > 1) {
    await drawHeaders(mergedPdf, await printSections([[header]]), page);
  }
  await drawPageNumbers(mergedPdf, page, signal);
  // Object streams would be deflated in JavaScript, which is slow without a JIT.
  return rejectOnAbort(mergedPdf.save({ useObjectStreams: false }), signal);
}
