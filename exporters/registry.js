import { isGeoFormat } from '../models/reports/exportNotices';
import { docxExporter } from './docx';
import { gisExporter } from './gis';
import { jsonExporter } from './json';
import { kmzExporter } from './kmz';
import { pdfExporter } from './pdf';

/** Every report format, in the order of the Export screen. */
export const EXPORTERS = [pdfExporter, docxExporter, jsonExporter, kmzExporter, gisExporter];

export function getExporter(format) {
  const exporter = EXPORTERS.find((candidate) => candidate.format === format);
  if (!exporter) {
    throw new Error(`Unknown export format: format=${format}`);
  }
  return exporter;
}

// The formats that a report's mapping toggles add to an export, by the name of the toggle.
const MAPPING_FORMATS = { kmz: 'kmz', gisBundle: 'gis' };

/** Returns the exporters that also run when `report` is exported in `format`. */
export function listMappingExporters(format, report) {
  if (isGeoFormat(format)) {
    return [];
  }
  return Object.keys(MAPPING_FORMATS)
    .filter((toggleName) => report[toggleName])
    .map((toggleName) => getExporter(MAPPING_FORMATS[toggleName]));
}
