/** Returns `activityIds`, plus the running ones of `activities` if the packet holds cards. */
export function proposeActivityIds(activities, { cardIds, activityIds }) {
  const hasCards = cardIds.length > 0;
  return activities
    .filter(({ id, state }) => activityIds.includes(id) || (hasCards && state === 'running'))
    .map((activity) => activity.id);
}
