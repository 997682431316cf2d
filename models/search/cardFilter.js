/** `startDate` and `endDate` are inclusive `YYYY-MM-DD` dates, local to where an item was captured. */
export const EMPTY_FILTER = {
  groupId: null,
  subgroupId: null,
  tag: null,
  startDate: null,
  endDate: null,
};

export function isFilterEmpty(filter) {
  return Object.values(filter).every((value) => value === null);
}

/** Returns `filter`, with its dates swapped if `startDate` is after `endDate`. */
export function normalizeDateRange(filter) {
  const { startDate, endDate } = filter;
  const isReversed = startDate !== null && endDate !== null && startDate > endDate;
  return isReversed ? { ...filter, startDate: endDate, endDate: startDate } : filter;
}
