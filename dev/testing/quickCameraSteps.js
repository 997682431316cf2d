import { listStoredCards } from './captureCard';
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

export async function listPhotoCounts(runtime) {
  return (await listStoredCards(runtime)).map((card) => card.photos.length);
}
