import { normalizeSpaces } from '../names';
import { foldSearchText } from './searchText';

// A range is `{ start, end }`: string indexes, with `end` exclusive. `terms` are already folded.

const LEADING_CONTEXT_LENGTH = 24;
const TRAILING_CONTEXT_LENGTH = 40;

/** Splits `text` into `{ text, isMatch }` segments, where a match is an occurrence of any of `terms`. */
export function splitByMatches(text, terms) {
  const foldedText = foldSearchText(text);
  const foldedRanges = terms.flatMap((term) => findOccurrences(foldedText, term));
  const ranges = mergeRanges(foldedRanges.map((range) => getOriginalRange(text, range)));
  const boundaries = [0, ...ranges.flatMap(({ start, end }) => [start, end])];
  return boundaries
    .map((start, index) => ({
      text: text.slice(start, boundaries[index + 1]),
      isMatch: index % 2 === 1,
    }))
    .filter((segment) => segment.text !== '');
}

/**
 * Returns one line with the first match of each of `terms` in its context, and "…" for omitted text.
 * Returns null if `fullText` has no match.
 */
export function getSnippet(fullText, terms) {
  const text = normalizeSpaces(fullText);
  const foldedText = foldSearchText(text);
  const ranges = mergeRanges(
    terms
      .flatMap((term) => findOccurrence(foldedText, term, 0) ?? [])
      .map((range) => addContext(text, getOriginalRange(text, range))),
  );
  if (ranges.length === 0) {
    return null;
  }
  const prefix = ranges[0].start > 0 ? '…' : '';
  const suffix = ranges.at(-1).end < text.length ? '…' : '';
  return (
    prefix + ranges.map(({ start, end }) => text.slice(start, end).trim()).join(' … ') + suffix
  );
}

function findOccurrence(foldedText, term, fromIndex) {
  const start = foldedText.indexOf(term, fromIndex);
  return start === -1 ? null : { start, end: start + term.length };
}

function findOccurrences(foldedText, term) {
  const ranges = [];
  let range = findOccurrence(foldedText, term, 0);
  while (range) {
    ranges.push(range);
    range = findOccurrence(foldedText, term, range.end);
  }
  return ranges;
}

/** Returns `ranges` sorted, with those that overlap or touch joined. */
function mergeRanges(ranges) {
  const mergedRanges = [];
  for (const range of [...ranges].sort((first, second) => first.start - second.start)) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && range.start <= lastRange.end) {
      lastRange.end = Math.max(lastRange.end, range.end);
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges;
}

/**
 * Maps a range of `foldSearchText(text)` to the whole characters of `text` that produced it, with
 * their accents. The indexes differ because folding changes lengths: ß becomes SS.
 */
function getOriginalRange(text, foldedRange) {
  const lastCharacterIndex = findLongestPrefixLength(text, foldedRange.end - 1);
  return {
    start: findLongestPrefixLength(text, foldedRange.start),
    end: findLongestPrefixLength(text, getFoldedPrefixLength(text, lastCharacterIndex + 1)),
  };
}

/**
 * Returns the length of the longest prefix of `text` that folds to at most `maxFoldedLength`. A
 * binary search takes 16 steps for the longest card text, where a scan would fold each character.
 */
function findLongestPrefixLength(text, maxFoldedLength) {
  let lowerBound = 0;
  let upperBound = text.length;
  while (lowerBound < upperBound) {
    const prefixLength = Math.ceil((lowerBound + upperBound) / 2);
    if (getFoldedPrefixLength(text, prefixLength) <= maxFoldedLength) {
      lowerBound = prefixLength;
    } else {
      upperBound = prefixLength - 1;
    }
  }
  return lowerBound;
}

function getFoldedPrefixLength(text, prefixLength) {
  return foldSearchText(text.slice(0, alignToCodePoint(text, prefixLength))).length;
}

/** Widens `range` by its context, without a partial word at either end if the script has spaces. */
function addContext(text, range) {
  const start = alignToCodePoint(text, Math.max(0, range.start - LEADING_CONTEXT_LENGTH));
  const end = alignToCodePoint(text, Math.min(text.length, range.end + TRAILING_CONTEXT_LENGTH));
  const firstSpaceOffset = start > 0 ? text.slice(start, range.start).indexOf(' ') : -1;
  const lastSpaceOffset = end < text.length ? text.slice(range.end, end).lastIndexOf(' ') : -1;
  return {
    start: firstSpaceOffset === -1 ? start : start + firstSpaceOffset,
    end: lastSpaceOffset === -1 ? end : range.end + lastSpaceOffset,
  };
}

/** Returns `index`, or the next index if `index` is inside a surrogate pair. */
function alignToCodePoint(text, index) {
  return text.codePointAt(index - 1) > 0xffff ? index + 1 : index;
}

/**
 * Describes where the folded `terms` occur in a search entry. `titleSnippet` is null unless the title
 * has a match. `fields` holds the `{ label, snippet }` of each other field that has one.
 */
export function describeMatches({ card, activity, event }, terms, labels) {
  const { groupName, subgroupName, tags = [] } = card ?? activity;
  const [title, ...bodyLines] = card ? card.text.trim().split('\n') : [activity.title];
  const photos = (card ?? event)?.photos ?? [];
  const fields = [
    { label: null, text: bodyLines.join('\n') },
    { label: 'Note', text: event?.note },
    ...photos.map(({ shortId, caption }) => ({ label: `Photo P${shortId}`, text: caption })),
    { label: labels.group, text: groupName },
    { label: labels.subgroup, text: subgroupName },
    { label: 'Tags', text: tags.join(', '), isTagList: true },
  ];
  return {
    titleSnippet: getSnippet(title, terms),
    fields: fields
      .map(({ text, ...field }) => ({ ...field, snippet: getSnippet(text ?? '', terms) }))
      .filter(({ snippet }) => snippet !== null),
  };
}
