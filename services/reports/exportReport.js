import { getExporter, isGeoFormat, listMappingExporters } from '../../exporters/registry';
import { splitProgress } from '../../utils/splitProgress';
import { sumBy } from '../../utils/sumBy';
import { UserError } from '../../utils/UserError';
import { prepareReportPhotos } from '../photos/repairPhotos';
import { runExportJob } from '../runExportJob';
import { describeFormatOmissions } from './describeFormatOmissions';
import { loadExportDocuments } from './loadReportDocument';
import { estimateSmallPhotos, writeSmallPhotos } from './smallPhotos';

/**
 * Writes the report `reportId` in `format`, then in the formats of its mapping toggles.
 * `onProgress` receives a fraction from 0 to 1. After a rejection no file remains.
 *
 * Returns `{ files, source, skippedFormats }`. A file is
 * `{ uri, name, mimeType, byteCount, format, omissions }`, where the first file of a format has the
 * messages about what that format lacks. `source` is the exported result of loadReportSource. A skipped
 * format is `{ format, reason }`: a mapping format that rejected this report, with its message.
 */
export async function exportReport(
  runtime,
  { reportId, format, options = {}, onProgress, signal },
) {
  const exporter = getExporter(format);
  await prepareReportPhotos(runtime, reportId, signal);
  const { source, reportDocument, geoDocument } = await loadExportDocuments(
    runtime,
    reportId,
    signal,
  );
  const document = isGeoFormat(format) ? geoDocument : reportDocument;
  if (document.items.length === 0) {
    throw new UserError('This report has no cards. Add a card, then export it.');
  }
  const { report } = document.content;
  const hasSmallPhotos = exporter.usesPhotoSize && report.photoSize === 'small';
  const estimatedDocument = hasSmallPhotos ? estimateSmallPhotos(document) : document;
  exporter.assertExportable?.(estimatedDocument);

  const { mappingExporters, skippedFormats } = checkMappingFormats(format, geoDocument);
  const byteCounts = [
    exporter.estimateByteCount(estimatedDocument, options),
    ...mappingExporters.map((mappingExporter) =>
      mappingExporter.estimateByteCount(geoDocument, options),
    ),
  ];
  const [onMainProgress, ...mappingProgressHandlers] = splitProgress(onProgress, byteCounts);
  const estimatedByteCount = sumBy(byteCounts, (byteCount) => byteCount);

  async function writeFiles(outputDirectory) {
    const request = { document, options, adapters: runtime, outputDirectory, signal };
    const writeMainFormat = hasSmallPhotos ? writeFormatWithSmallPhotos : writeFormat;
    const writtenFiles = await writeMainFormat(exporter, {
      ...request,
      onProgress: onMainProgress,
    });
    for (const [index, mappingExporter] of mappingExporters.entries()) {
      const mappingRequest = {
        ...request,
        document: geoDocument,
        onProgress: mappingProgressHandlers[index],
      };
      writtenFiles.push(...(await writeFormat(mappingExporter, mappingRequest)));
    }
    return writtenFiles;
  }

  const files = await runExportJob(runtime, { estimatedByteCount, signal }, writeFiles);
  onProgress?.(1);
  return {
    files,
    source,

    skippedFormats,
  };
}

/** Splits the formats that are written with `format` into those that accept `document` and the rest. */
function checkMappingFormats(format, document) {
  const mappingExporters = [];
  const skippedFormats = [];
  for (const exporter of listMappingExporters(format, document.content.report)) {
    try {
      exporter.assertExportable(document);
      mappingExporters.push(exporter);
    } catch (error) {
      if (!(error instanceof UserError)) {
        throw error;
      }
      skippedFormats.push({ format: exporter.format, reason: error.message });
    }
  }
  return { mappingExporters, skippedFormats };
}

async function writeFormat(exporter, request) {
  const files = await exporter.writeFiles(request);
  const omissions = await describeFormatOmissions(exporter, request);
  return files.map((file, index) => ({
    ...file,
    format: exporter.format,
    omissions: index === 0 ? omissions : [],
  }));
}

async function writeFormatWithSmallPhotos(exporter, request) {
  const { adapters } = request;
  const photoDirectory = `${request.outputDirectory}small-photos/`;
  const [onPhotoProgress, onProgress] = splitProgress(request.onProgress, [1, 1]);
  const document = await writeSmallPhotos(adapters, {
    ...request,
    outputDirectory: photoDirectory,
    onProgress: onPhotoProgress,
  });
  const files = await writeFormat(exporter, { ...request, document, onProgress });
  await adapters.fileSystem.deleteEntry(photoDirectory);
  return files;
}
