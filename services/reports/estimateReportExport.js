import { listMissingPhotoReferences } from '../../exporters/buildReportDocument';
import { EXPORTERS, listMappingExporters } from '../../exporters/registry';
import { createYielder } from '../../utils/createYielder';
import { loadReportDocument } from './loadReportDocument';
import { estimateSmallPhotos } from './smallPhotos';

// Base64 encoding brings an attachment of this size close to the common limit of 25 MB.
const MAX_EMAIL_BYTE_COUNT = 18_000_000;

/**
 * Returns `{ itemCount, missingPhotoReferences, formats }` for the Export screen. `formats` maps each
 * format to `{ byteCount, smallByteCount, isTooLargeToEmail, mappingFormats }`.
 *
 * `byteCount` uses the report's photo size. `smallByteCount` is the estimate with Small photos, or
 * null if choosing Small would change nothing. `mappingFormats` are the formats written with it.
 */
export async function estimateReportExport(runtime, { reportId, options = {} }) {
  const document = await loadReportDocument(runtime, reportId);
  const yieldIfDue = createYielder();
  const formats = {};
  for (const exporter of EXPORTERS) {
    formats[exporter.format] = estimateFormat(exporter, document, options);
    await yieldIfDue();
  }
  return {
    itemCount: document.items.length,
    missingPhotoReferences: listMissingPhotoReferences(document),
    formats,
  };
}

function estimateFormat(exporter, document, options) {
  const { report } = document.content;
  const smallByteCount = exporter.usesPhotoSize
    ? exporter.estimateByteCount(estimateSmallPhotos(document), options)
    : null;
  const isSmall = smallByteCount !== null && report.photoSize === 'small';
  const byteCount = isSmall ? smallByteCount : exporter.estimateByteCount(document, options);
  return {
    byteCount,
    smallByteCount: smallByteCount === byteCount ? null : smallByteCount,
    isTooLargeToEmail: byteCount > MAX_EMAIL_BYTE_COUNT,
    mappingFormats: listMappingExporters(exporter.format, report).map(({ format }) => format),
  };
}
