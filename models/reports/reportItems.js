import { formatCount } from '../../utils/formatCount';
import { sumBy } from '../../utils/sumBy';
import { getCardTitle } from '../cards/card';
import { compareNames } from '../names';

// The functions take item rows; see storage/reportItems.js.

export function getItemKey({ itemType, itemId }) {
  return `${itemType}:${itemId}`;
}

/** Returns the first line of the item's text, or "Photos only" for a card without text. */
export function getItemTitle({ excerpt }) {
  return getCardTitle({ text: excerpt });
}

/** Returns a copy of `items` with the item at `fromIndex` moved to `toIndex`. */
export function moveItem(items, fromIndex, toIndex) {
  const otherItems = items.filter((_, index) => index !== fromIndex);
  return [...otherItems.slice(0, toIndex), items[fromIndex], ...otherItems.slice(toIndex)];
}

/** Returns a copy of `items`, oldest first. */
export function sortItemsByTime(items) {
  return [...items].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

/** Returns a copy of `items` by group name, subgroup name and time. "Unit 2" precedes "Unit 10". */
export function sortItemsByGroup(items) {
  return sortItemsByTime(items).sort(
    (a, b) =>
      compareOptionalNames(a.groupName, b.groupName) ||
      compareOptionalNames(a.subgroupName, b.subgroupName),
  );
}

function compareOptionalNames(a, b) {
  return a === b ? 0 : compareNames(a ?? '', b ?? '');
}

/** Returns the typed `input` as a position from 1 to `itemCount`, or null if it is not one. */
export function parsePosition(input, itemCount) {
  // NFKC converts the full-width digits of East Asian keyboards.
  const digits = input.normalize('NFKC').trim();
  const position = Number(digits);
  return /^\d+$/.test(digits) && position >= 1 && position <= itemCount ? position : null;
}

export function countItems(items) {
  const cardCount = items.filter((item) => item.itemType === 'card').length;
  return { cardCount, activityCount: items.length - cardCount };
}

export function countItemsAndPhotos(items) {
  return { ...countItems(items), photoCount: sumBy(items, (item) => item.photoCount) };
}

/** Formats the counts that are not 0: "12 cards · 1 activity · 30 photos". */
export function formatItemCounts(counts, separator = ' · ') {
  return listCountTexts(counts).join(separator) || 'No cards';
}

export function listCountTexts({ cardCount, activityCount, reportCount, photoCount }) {
  return [
    cardCount > 0 && formatCount(cardCount, 'card'),
    activityCount > 0 && formatCount(activityCount, 'activity', 'activities'),
    reportCount > 0 && formatCount(reportCount, 'report'),
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ].filter(Boolean);
}

/** Names `items` inside a sentence: "2 cards and 1 activity". */
export function describeItems(items) {
  return formatItemCounts(countItems(items), ' and ');
}

/** Returns the confirmation that `addedItems`, of `selectedCount` selected items, were added. */
export function describeAddition(addedItems, selectedCount) {
  if (addedItems.length === 0) {
    return 'Already in that report';
  }
  const skippedCount = selectedCount - addedItems.length;
  const message = `Added ${describeItems(addedItems)} to the report`;
  return skippedCount === 0
    ? message
    : `${message}. ${formatCount(skippedCount, 'was', 'were')} already in it.`;
}

/**
 * Returns a title for a report whose items have `groupNames`, each a name or null. It has no date,
 * because timestamps can be turned off.
 */
export function proposeTitle(groupNames) {
  const names = [...new Set(groupNames.filter(Boolean))];
  return names.length === 1 ? `${names[0]} field report` : 'Field report';
}

/**
 * Splits `todayItems` into `proposedItems` and `omittedItems`, both oldest first. The proposal holds
 * the items of the group that the device `deviceId` used last, and activities without a group.
 */
export function proposeItems(todayItems, deviceId) {
  const items = sortItemsByTime(todayItems);
  const groupName = findLastGroupName(items, deviceId);
  const isProposed = (item) =>
    item.groupName === groupName || (item.itemType === 'activity' && item.groupName === null);
  return {
    proposedItems: items.filter(isProposed),
    omittedItems: items.filter((item) => !isProposed(item)),
  };
}

/** Returns the sentence that states what a new report left out. */
export function describeOmissions({ todayItems, otherDayCardCount }) {
  const parts = [
    todayItems.length > 0 && `${describeItems(todayItems)} from today`,
    otherDayCardCount > 0 && `${formatCount(otherDayCardCount, 'card')} from other days`,
  ].filter(Boolean);
  return `Left out: ${parts.join(', and ')}.`;
}

function findLastGroupName(items, deviceId) {
  const ownCards = items.filter((item) => item.originDeviceId === deviceId);
  const candidates = ownCards.length > 0 ? ownCards : items;
  return candidates.findLast((item) => item.groupName !== null)?.groupName ?? null;
}
