/** Every report format, in the order of the Export screen. */
export const EXPORTERS = [
  // One line for each format.
];

export function getExporter(format) {
  const exporter = EXPORTERS.find((candidate) => candidate.format === format);
  if (!exporter) {
    throw new Error(`Unknown export format: format=${format}`);
  }
  return exporter;
}
