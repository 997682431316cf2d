// A site is a group and subgroup. `previousLat` and `previousLon` are where the user last chose or
// confirmed it.
import { getEntryTime, isRecentlyEntered } from '../../models/cards/card';
import { SITE_CONFIRMED } from '../../models/cards/draft';
import { getFirstFixSince, getLatestCard } from '../../storage/cards';

/** Returns the site of the previous card made on this phone, if that is recent at `now`. */
export async function getSiteDefaults({ database, deviceId }, now) {
  const card = await getLatestCard(database, deviceId, now);
  if (!card || !isRecentlyEntered(card, now)) {
    return { groupId: null, subgroupId: null, ...SITE_CONFIRMED };
  }
  const siteConfirmedAt = card.siteConfirmedAt ?? getEntryTime(card);
  const point = await getFirstFixSince(database, deviceId, siteConfirmedAt);
  return {
    groupId: card.groupId,
    subgroupId: card.subgroupId,
    siteConfirmedAt,
    previousLat: point?.lat ?? null,
    previousLon: point?.lon ?? null,
  };
}
