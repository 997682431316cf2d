import { EXPORTERS, isGeoFormat, listMappingExporters } from '../../exporters/registry';
import { describeExportOmissions, MAX_EMAIL_BYTE_COUNT } from '../../models/reports/exportNotices';
import { createYielder } from '../../utils/createYielder';
import { loadExportDocuments } from './loadReportDocument';
import { estimateSmallPhotos } from './smallPhotos';

/**
 * Returns `{ itemCount, omissions, formats }` for the Export screen. `omissions` are the messages
 * about content that every format would lack. `formats` maps each format to
 * `{ byteCount, smallByteCount, isTooLargeToEmail, mappingFormats }`.
 *
 * `byteCount` uses the report's photo size. `smallByteCount` is the estimate with Small photos, or
 * null if choosing Small would change nothing. `mappingFormats` are the formats written with it.
 */
export async function estimateReportExport(runtime, { reportId, options = {} }) {
  const { reportDocument, geoDocument } = await loadExportDocuments(runtime, reportId);
  const yieldIfDue = createYielder();
  const formats = {};
  for (const exporter of EXPORTERS) {
    const document = isGeoFormat(exporter.format) ? geoDocument : reportDocument;
    formats[exporter.format] = estimateFormat(exporter, document, options);
    await yieldIfDue();
  }
  return {
    itemCount: reportDocument.items.length,
    omissions: describeExportOmissions(reportDocument.items),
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
