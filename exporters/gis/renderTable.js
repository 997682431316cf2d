import Papa from 'papaparse';

// Excel reads a CSV file as UTF-8 only if it starts with this.
const BYTE_ORDER_MARK = '\uFEFF';

// Papa Parse's default pattern misses a formula that contains a line break. It tests strings only,
// so a negative number stays a number.
const FORMULA_PATTERN = /^\s*[=+\-@]/;

// A spreadsheet whose list separator is ";" ignores the quotes around a field, so it starts a cell
// after each semicolon and line break in the text.
const EMBEDDED_FORMULA_PATTERN = /[;\r\n](?=(?:[^\S\r\n]|")*[=+\-@])/g;

function escapeEmbeddedFormulas(value) {
  return typeof value === 'string' ? value.replace(EMBEDDED_FORMULA_PATTERN, "$&'") : value;
}

export function renderCsv({ fields, records }) {
  const header = fields.map((field) => field.name);
  const rows = records.map((record) =>
    fields.map((field) => escapeEmbeddedFormulas(field.getValue(record))),
  );
  const csv = Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

/** Points have no height: RFC 7946 measures it from the ellipsoid, and iOS from sea level. */
export function renderGeoJson({ fields, records }) {
  const features = records.map((record) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [record.location.lon, record.location.lat] },
    properties: Object.fromEntries(fields.map((field) => [field.name, field.getValue(record)])),
  }));
  return `${JSON.stringify({ type: 'FeatureCollection', features }, null, 2)}\n`;
}
