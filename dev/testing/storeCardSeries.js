import { storeCard } from './storeEntities';

/**
 * Stores `cardCount` cards one second apart, with the texts "Card 0" (the newest), "Card 1" and so
 * on. Returns them newest first.
 */
export async function storeCardSeries(runtime, cardCount) {
  const newestTimeMs = Date.parse('2027-03-01T18:00:00.000Z');
  const cards = [];
  for (let index = 0; index < cardCount; index += 1) {
    const createdAt = new Date(newestTimeMs - index * 1000).toISOString();
    cards.push(await storeCard(runtime, { text: `Card ${index}`, createdAt }));
  }
  return cards;
}
