import { buildReportDocument } from '../../exporters/buildReportDocument';
import { DEFAULT_LABELS } from '../../models/names';
import { listReportPhotos } from '../../models/reports/summaryCitations';
import { buildReportContent } from './builders';
import { writePhotoFiles } from './writePhotoFiles';

/** Noon on 2 March 2027 in the time zone of the process. */
export const EXPORT_DATE = new Date(2027, 2, 2, 12);

/**
 * Returns the ReportDocument for the options of buildReportContent, after writing the files of its
 * photos, except for the photo IDs in `missingReferences`.
 */
export async function createReportDocument(
  fileSystem,
  {
    labels = DEFAULT_LABELS,
    letterhead,
    now = EXPORT_DATE,
    missingReferences = [],
    ...contentOptions
  } = {},
) {
  const content = buildReportContent(contentOptions);
  for (const photo of listReportPhotos(content.items)) {
    if (!missingReferences.includes(photo.reference)) {
      await writePhotoFiles(fileSystem, photo);
    }
  }
  return buildReportDocument({ content, labels, letterhead, fileSystem, now });
}
