import { EMPTY_FILTER } from '../../models/search/cardFilter';
import { getCards, listCardIds } from '../../storage/cards';
import { pressControl, renderApp } from './renderApp';

export async function openCamera(runtime) {
  await renderApp(runtime);
  await pressControl('Quick camera');
}

export async function pressShutter(photoCount) {
  for (let index = 0; index < photoCount; index += 1) {
    await pressControl('Take photo');
  }
}

export async function listStoredCards(runtime) {
  return getCards(runtime.database, await listCardIds(runtime.database, EMPTY_FILTER));
}

export async function listPhotoCounts(runtime) {
  return (await listStoredCards(runtime)).map((card) => card.photos.length);
}
