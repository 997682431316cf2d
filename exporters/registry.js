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

/** The formats that a switch in Report Settings adds to every export. */
export const GEO_EXPORTERS = EXPORTERS.filter((exporter) => exporter.mappingToggle);

export function isGeoFormat(format) {
  return GEO_EXPORTERS.includes(getExporter(format));
}

/** Returns the exporters that also run when `report` is exported in `format`. */
export function listMappingExporters(format, report) {
  return isGeoFormat(format)
    ? []
    : GEO_EXPORTERS.filter(({ mappingToggle }) => report[mappingToggle.reportField]);
}
