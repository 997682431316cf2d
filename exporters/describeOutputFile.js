/** Returns the `{ uri, name, mimeType }` of the export file `name` in `outputDirectory`. */
export function describeOutputFile(outputDirectory, name, mimeType) {
  return { uri: `${outputDirectory}${encodeURIComponent(name)}`, name, mimeType };
}
