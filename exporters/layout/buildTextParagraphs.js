import { replaceForbiddenCharacters } from '../../utils/escapeXml';
import { normalizeLineBreaks } from '../resolveReferences';

const LINE_SPACE_PT = 2;

/** Returns the lines of `text`. A blank line is ''. */
export function splitIntoLines(text) {
  return replaceForbiddenCharacters(normalizeLineBreaks(text))
    .split('\n')
    .map((line) => line.trimEnd());
}

/**
 * Returns `buildParagraph(line)` for each of `lines` that is not blank. Each line is a paragraph
 * so that it has its own direction. Any number of blank lines prints as one gap, never a blank page.
 */
export function buildTextParagraphs(lines, buildParagraph) {
  return lines.flatMap((line, index) => {
    if (line === '') {
      return [];
    }
    const paragraph = buildParagraph(line);
    const isContinuation = Boolean(lines[index - 1]) && paragraph.style === 'BodyText';
    return isContinuation ? { ...paragraph, spaceBeforePt: LINE_SPACE_PT } : paragraph;
  });
}
