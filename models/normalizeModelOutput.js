import { retainCitations } from './summaryCitations';

const MARKDOWN_PREFIX_PATTERN = /^(?:[-*+•–]|\d{1,2}[.)]|#{1,6})(?:\s+|$)/;
const MARKDOWN_EMPHASIS_PATTERN = /\*\*|`/g;

/**
 * Converts the model's `output` to plain text in `style`, which cites only the Set `references`.
 * The model writes Markdown even when instructed not to.
 */
export function normalizeModelOutput(output, style, references) {
  const plainText = output
    .replace(MARKDOWN_EMPHASIS_PATTERN, '')
    .split('\n')
    .map((line) => line.trim().replace(MARKDOWN_PREFIX_PATTERN, ''))
    .join('\n');
  const lines = retainCitations(plainText, references).split('\n').filter(Boolean);
  return style === 'bullets'
    ? lines.map((line) => (line.endsWith(':') ? line : `- ${line}`)).join('\n')
    : lines.join('\n\n');
}
