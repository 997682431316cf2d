import { getExporter } from '../../exporters/registry';

// An exported file is current for as long as both functions return what they did at its export.

/** Serializes a result of loadReportSource, without the fields that the Export screen writes. */
export function serializeReportSource({ content, ...settings }) {
  const report = { ...content.report, photoSize: null, isPristine: null };
  return JSON.stringify([{ ...content, report }, settings]);
}

/** Serializes those choices of the Export screen that affect `format`. */
export function serializeFormatOptions(format, { photoSize, options }) {
  const exporter = getExporter(format);
  return JSON.stringify([
    exporter.usesPhotoSize && photoSize,
    exporter.options?.map(({ key }) => Boolean(options[key])),
  ]);
}
