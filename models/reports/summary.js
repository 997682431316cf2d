import { retainCitations } from './summaryCitations';

const BULLET_PATTERN = /^\s*[-*•] +/;

/** Returns `line` as `{ text, isBullet }`, without its bullet marker. */
export function parseSummaryLine(line) {
  return { text: line.replace(BULLET_PATTERN, ''), isBullet: BULLET_PATTERN.test(line) };
}

/** Returns the result of parseSummaryLine for each line of `text` that is not blank. */
export function splitIntoParagraphs(text) {
  return text
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map(parseSummaryLine);
}

/** Returns 'bullets' if a line of `text` is a bullet, otherwise 'narrative'. */
export function detectSummaryStyle(text) {
  return splitIntoParagraphs(text).some(({ isBullet }) => isBullet) ? 'bullets' : 'narrative';
}

const MARKDOWN_PREFIX_PATTERN = /^(?:[-*+•–]|\d{1,2}[.)]|#{1,6})(?:\s+|$)/;
const MARKDOWN_EMPHASIS_PATTERN = /\*\*|`/g;

/**
 * Converts the model's `output` to plain text in `style`, with only the IDs in `prompt`.
 * The model writes Markdown even when instructed not to.
 */
export function normalizeModelOutput(output, style, prompt) {
  const plainText = output
    .replace(MARKDOWN_EMPHASIS_PATTERN, '')
    .split('\n')
    .map((line) => line.trim().replace(MARKDOWN_PREFIX_PATTERN, ''))
    .join('\n');
  const lines = retainCitations(plainText, prompt).split('\n').filter(Boolean);
  return style === 'bullets'
    ? lines.map((line) => (line.endsWith(':') ? line : `- ${line}`)).join('\n')
    : lines.join('\n\n');
}
