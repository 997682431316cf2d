import { createReportDocument } from './createReportDocument';

/** Runs `exporter` on the result of createReportDocument, and returns `{ document, files }`. */
export async function exportEntities(adapters, exporter, { options = {}, ...documentOptions }) {
  const document = await createReportDocument(adapters.fileSystem, documentOptions);
  exporter.assertExportable?.(document);
  const outputDirectory = adapters.fileSystem.cacheDirectory;
  const files = await exporter.writeFiles({ document, options, adapters, outputDirectory });
  return { document, files };
}
