import { splitProgress } from '../../utils/splitProgress';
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
import { savePdf } from './savePdf';

/** Prints `document` in batches, and writes the merged PDF to `outputUri`. */
export async function writePdf({ document, adapters, outputUri, onProgress, signal }) {
  const { fileSystem } = adapters;
  const { page, header, sections } = await buildReportLayout(document, signal);
  const [onPrintProgress, onSaveProgress] = splitProgress(onProgress, [19, 1]);
  const mergedPdf = await createMergedPdf(document);

  async function printBatch(content) {
    const html = await renderBatchHtml(fileSystem, { page, ...content });
    return loadPrintedPdf(await printHtml(adapters, { html, page, signal }));
  }

  let startIndex = 0;
  let batch = takeBatch(sections, startIndex);
  while (startIndex + batch.length < sections.length) {
    const printed = await printBatch({ sections: batch });
    const { pages, positions } = printed;
    const end = findBatchEnd(
      { sectionCount: batch.length, pageCount: pages.length, positions },
      page,
    );
    appendPages(mergedPdf, printed, {
      pages: pages.slice(0, end.pageCount),
      anchors: listAnchors(batch.slice(0, end.sectionCount).flat()),
    });
    startIndex += end.sectionCount;
    onPrintProgress(startIndex / sections.length);
    batch = takeBatch(sections, startIndex);
  }

  // The last job also prints the header, which saves a job.
  const printed = await printBatch({ sections: batch, header });
  const [headerPage, ...pages] = printed.pages;
  if (pages.length === 0) {
    throw new Error('The renderer ignored the page break after the header: pageCount=1');
  }
  appendPages(mergedPdf, printed, { pages, anchors: listAnchors(batch.flat()) });
  onPrintProgress(1);

  await drawHeaders(mergedPdf, headerPage, page);
  await drawPageNumbers(mergedPdf, page, signal);
  await savePdf(mergedPdf, { fileSystem, outputUri, onProgress: onSaveProgress, signal });
}
