import sanitize from 'sanitize-filename';
import { replaceForbiddenCharacters } from './escapeXml';
import { getUtf8ByteCount } from './getUtf8ByteCount';

// File systems allow 255 bytes. The remainder is for a date, a volume number and the extension.
const MAX_BYTE_COUNT = 180;

/** Returns `text` as a file name, without extension, that every platform accepts. May return ''. */
export function sanitizeFileName(text) {
  const safeText = sanitize(replaceForbiddenCharacters(text), {
    // A hyphen keeps "3/4" readable.
    replacement: (match) => (match === '/' ? '-' : ' '),
  });
  const characters = Array.from(safeText.replace(/\s+/g, ' '));
  while (getUtf8ByteCount(characters.join('')) > MAX_BYTE_COUNT) {
    characters.pop();
  }
  // A leading dot would hide the file.
  return characters.join('').replace(/^[. ]+|[. ]+$/g, '');
}
