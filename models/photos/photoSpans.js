// A photo's span is the line that references it, divided where the line passes from one photo's
// sentence to another's. A part is `{ text, shortIds }`: some text and the photos that it references.
import { findPhotoReferences, getReferencedShortIds } from './photoReferences';
import { splitSentences } from './splitSentences';

const LINE_BREAK_PATTERN = /[\n\r\v\f\u0085\u2028\u2029]/;
const REFERENCE_SEPARATOR_PATTERN = /^[\s(),]*$/;
const WORD_PATTERN = /[\p{L}\p{N}]/u;
const PREDICATE_PATTERN = /^\s*[\p{Ll}:\-–—]/u;

/** Returns a Map from each photo number that `text` references to its spans, in linear time. */
export function getSpansByShortId(text) {
  const spansByShortId = new Map();
  for (const part of text.split(LINE_BREAK_PATTERN).flatMap(divideLine)) {
    const span = part.text.trim();
    for (const shortId of part.shortIds) {
      if (!spansByShortId.has(shortId)) {
        spansByShortId.set(shortId, []);
      }
      spansByShortId.get(shortId).push(span);
    }
  }
  return spansByShortId;
}

function buildPart(text) {
  return { text, shortIds: getReferencedShortIds(text) };
}

function hasReference(text) {
  return findPhotoReferences(text).length > 0;
}

function divideLine(line) {
  const wholeLine = buildPart(line);
  if (wholeLine.shortIds.length < 2) {
    return [wholeLine];
  }
  const sentences = splitSentences(line).map(splitHead);
  return mergeParts(assignHeads(sentences).map(buildPart), hasTrailingReferences(sentences));
}

function isClosedByReference(sentences) {
  const { head, body } = sentences.at(-1);
  return head !== '' && !WORD_PATTERN.test(body);
}

/** Returns whether each reference of a line ends its photo's text, as in "Leak. Fix it [P1]." */
function hasTrailingReferences(sentences) {
  const { head, body } = sentences[0];
  return (
    isClosedByReference(sentences) ||
    (!hasReference(head + body) && hasReference(sentences.at(-1).body))
  );
}

/** Splits `sentence` into `head`, the references before its first word, and the remaining `body`. */
function splitHead(sentence) {
  let headLength = 0;
  for (const { start, end } of findPhotoReferences(sentence)) {
    if (!REFERENCE_SEPARATOR_PATTERN.test(sentence.slice(headLength, start))) {
      break;
    }
    headLength = sentence[end] === ')' ? end + 1 : end;
  }
  return { head: sentence.slice(0, headLength), body: sentence.slice(headLength) };
}

/** Returns the texts of `sentences`, with each head joined to the sentence that it belongs to. */
function assignHeads(sentences) {
  const texts = [];
  sentences.forEach(({ head, body }, index) => {
    const owner = index > 0 && head !== '' ? getHeadOwner(sentences, index) : 'next';
    if (owner === 'next') {
      texts.push(head + body);
    } else if (owner === 'previous') {
      texts.push(texts.pop() + head, body);
    } else {
      texts.push(texts.pop() + head + body);
    }
  });
  return texts;
}

/**
 * A head stands between two sentences, as in "Sound. [P2] Cracked." Returns which of them it belongs
 * to: 'previous', 'next', or 'both' if the line does not tell.
 */
function getHeadOwner(sentences, index) {
  const { head, body } = sentences[index];
  if (!WORD_PATTERN.test(body)) {
    return 'both';
  }
  if (sentences[0].head !== '') {
    return 'next';
  }
  if (isClosedByReference(sentences) || head.startsWith('(')) {
    return 'previous';
  }
  if (PREDICATE_PATTERN.test(body) || hasReference(sentences[index - 1].body)) {
    return 'next';
  }
  return hasReference(body) ? 'previous' : 'both';
}

/**
 * Merges consecutive `parts` until they reference other photos. A part without a reference joins the
 * next part if `shouldJoinNext`, and otherwise the previous one.
 */
function mergeParts(parts, shouldJoinNext) {
  const texts = [''];
  let currentKey = null;
  let pendingText = '';
  for (const { text, shortIds } of parts) {
    pendingText += text;
    if (shortIds.length > 0) {
      const key = [...shortIds].sort().join();
      if (currentKey !== null && key !== currentKey) {
        texts.push('');
      }
      currentKey = key;
    }
    if (shortIds.length > 0 || !shouldJoinNext) {
      texts.push(texts.pop() + pendingText);
      pendingText = '';
    }
  }
  return texts.map(buildPart);
}
