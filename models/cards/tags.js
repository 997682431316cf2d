import { formatCount } from '../../utils/formatCount';
import { UserError } from '../../utils/UserError';
import { getNameKey, normalizeSpaces } from '../names';

export const MAX_TAG_COUNT = 24;
export const MAX_TAG_LENGTH = 40;

// Includes the commas of Chinese, Japanese and Arabic keyboards.
const TAG_SEPARATOR = /[,|\n\r，、،]/;
const MAX_SUGGESTION_COUNT = 12;

/** Returns `tags` followed by those of `addedTags` that it lacks, ignoring case. */
function mergeTags(tags, addedTags) {
  const tagsByKey = new Map();
  for (const tag of [...tags, ...addedTags]) {
    const key = getNameKey(tag);
    tagsByKey.set(key, tagsByKey.get(key) ?? tag);
  }
  return [...tagsByKey.values()];
}

/** Returns `tags` plus the tags typed in `input`, or throws a UserError if a limit is exceeded. */
export function appendTags(tags, input) {
  const addedTags = input.split(TAG_SEPARATOR).map(normalizeSpaces).filter(Boolean);
  if (addedTags.some((tag) => tag.length > MAX_TAG_LENGTH)) {
    throw new UserError(`A tag can have at most ${MAX_TAG_LENGTH} characters`);
  }
  const mergedTags = mergeTags(tags, addedTags);
  if (mergedTags.length > MAX_TAG_COUNT) {
    throw new UserError(`Maximum ${MAX_TAG_COUNT} tags`);
  }
  return mergedTags;
}

/** Splits `input` after its last separator: the tags that are complete, and the one being typed. */
export function splitTagInput(input) {
  const partialTag = input.split(TAG_SEPARATOR).at(-1);
  return { completedInput: input.slice(0, input.length - partialTag.length), partialTag };
}

/**
 * Returns `{ tag, isSelected }` for the first of `knownTags` that contain `input`, then for the other
 * `tags`. Selecting a suggestion leaves every suggestion at its index.
 */
export function listTagOptions(knownTags, tags, input) {
  const inputKey = getNameKey(input);
  const suggestions = knownTags
    .filter((tag) => getNameKey(tag).includes(inputKey))
    .slice(0, MAX_SUGGESTION_COUNT);
  const selectedKeys = new Set(tags.map(getNameKey));
  return mergeTags(suggestions, tags).map((tag) => ({
    tag,
    isSelected: selectedKeys.has(getNameKey(tag)),
  }));
}

export function removeTag(tags, removedTag) {
  return tags.filter((tag) => getNameKey(tag) !== getNameKey(removedTag));
}

/** Describes adding `tagCount` tags to `cardCount` cards, `fullCardCount` of which are at the tag limit. */
export function describeTaggingResult({ cardCount, fullCardCount, tagCount }) {
  const summary = `Tagged ${formatCount(cardCount - fullCardCount, 'card')}`;
  if (fullCardCount === 0) {
    return summary;
  }
  const fullCards = formatCount(fullCardCount, 'card');
  return tagCount === 1
    ? `${summary}. ${fullCards} already had ${MAX_TAG_COUNT} tags.`
    : `${summary}. ${fullCards} reached ${MAX_TAG_COUNT} tags before all were added.`;
}
