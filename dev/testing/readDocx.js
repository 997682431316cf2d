import { listElements, parseXml } from './parseXml';
import { readZipEntries } from './readZipEntries';

/**
 * Returns the zip `entries` of the DOCX at `uri`, the root element of each XML part in `parts`, that
 * of word/document.xml as `body`, and the text of its `paragraphs`.
 */
export async function readDocx(fileSystem, uri) {
  const entries = await readZipEntries(fileSystem, uri);
  const partNames = Object.keys(entries).filter((name) => /\.(xml|rels)$/.test(name));
  const parts = Object.fromEntries(
    partNames.map((name) => [name, parseXml(entries[name].toString().replaceAll('<w:br/>', '\n'))]),
  );
  const body = parts['word/document.xml'];
  const paragraphs = listElements(body, 'w:p').map((paragraph) => paragraph.textContent);
  return { entries, parts, body, paragraphs };
}
