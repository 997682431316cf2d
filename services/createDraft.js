import { v4 as createUuid } from 'uuid';
import { getUtcOffsetMinutes } from '../models/captureTime';
import { NO_LOCATION, pickLocation } from '../models/location';
import { getLatestCard, getStoredCards } from '../storage/cards';
import { insertDraft } from '../storage/draft';
import { UserError } from '../utils/UserError';
import { requestAutomaticFix } from './draftLocation';
import { runTransactionWithReserve } from './spaceReserve';

const MAX_DEFAULTS_AGE_MS = 2 * 60 * 60_000;

/** Creates the draft of a new card, starts its GPS request, and returns the card's id. */
export async function createNewCardDraft(runtime) {
  const now = new Date();
  const previousCard = await getRecentCard(runtime, now);
  const cardId = createUuid();
  await insertDraft(runtime.database, {
    cardId,
    isNew: true,
    text: '',
    tags: [],
    groupId: previousCard?.groupId ?? null,
    subgroupId: previousCard?.subgroupId ?? null,
    previousLat: previousCard?.lat ?? null,
    previousLon: previousCard?.lon ?? null,
    ...NO_LOCATION,
    createdAt: now.toISOString(),
    utcOffsetMinutes: getUtcOffsetMinutes(now),
    nextShortId: 1,
  });
  requestAutomaticFix(runtime).then(runtime.dataChanges.emit, runtime.backgroundErrors.emit);
  return cardId;
}

/** Creates a draft that holds a copy of the saved card `cardId`, and returns `cardId`. */
export function createExistingCardDraft(runtime, cardId) {
  return runTransactionWithReserve(runtime, async (transaction) => {
    const [card] = await getStoredCards(transaction, [cardId]);
    if (!card) {
      throw new UserError('This card was deleted');
    }
    await insertDraft(transaction, {
      cardId,
      isNew: false,
      text: card.text,
      tags: card.tags,
      groupId: card.groupId,
      subgroupId: card.subgroupId,
      ...pickLocation(card),
      isLocationOff: card.isLocationOff,
      createdAt: card.createdAt,
      utcOffsetMinutes: card.utcOffsetMinutes,
      nextShortId: card.nextShortId,
    });
    return cardId;
  });
}

/** Returns the previous card made on this phone if it is under 2 h old at `now`, otherwise null. */
async function getRecentCard(runtime, now) {
  const card = await getLatestCard(runtime.database, runtime.deviceId, now);
  return card && now.getTime() - Date.parse(card.createdAt) < MAX_DEFAULTS_AGE_MS ? card : null;
}
