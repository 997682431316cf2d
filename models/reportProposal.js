// The functions take item summaries; see storage/itemSummaries.js.
import { formatCount } from '../utils/formatCount';
import { describeItems, sortItemsByTime } from './reportItems';

/** Returns a title for a report of `items`. It has no date, because timestamps can be turned off. */
export function proposeTitle(items) {
  const groupNames = [...new Set(items.flatMap((item) => item.groupName ?? []))];
  return groupNames.length === 1 ? `${groupNames[0]} field report` : 'Field report';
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

/** Returns the sentence that says what a new report left out. */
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
