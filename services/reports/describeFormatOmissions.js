import { listDocumentPhotos } from '../../exporters/buildReportDocument';
import {
  describeTruncatedOriginals,
  describeExportOmissions,
} from '../../models/reports/exportNotices';
import { createYielder } from '../../utils/createYielder';
import { isCompleteJpeg } from '../../utils/imageFiles';

/** Returns the messages about what the files of `exporter` lack, for the request of its writeFiles. */
export async function describeFormatOmissions(exporter, request) {
  const { document, options } = request;
  const messages = describeExportOmissions(document.items, exporter.getOmissionReason);
  const references = exporter.usesOriginals?.(options)
    ? await listTruncatedReferences(request)
    : [];
  return references.length > 0 ? [...messages, describeTruncatedOriginals(references)] : messages;
}

async function listTruncatedReferences({ document, adapters, signal }) {
  const yieldIfDue = createYielder(signal);
  const references = [];
  for (const { files, reference } of listDocumentPhotos(document)) {
    if (files && !(await isCompleteJpeg(adapters.fileSystem, files.full.uri))) {
      references.push(reference);
    }
    await yieldIfDue();
  }
  return references;
}
