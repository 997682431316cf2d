import { buildPhoto } from '../../../dev/testing/builders';
import { readCard } from '../../../dev/testing/captureCard';
import { createTestRuntime, waitForPhotoTasks } from '../../../dev/testing/createTestRuntime';
import { readPixels } from '../../../dev/testing/readPixels';
import { storeCard } from '../../../dev/testing/storeEntities';
import { getPhotoUri } from '../../../models/photos/photo';
import { getDraft, updateDraft } from '../../../storage/draft';
import { storePhotoEdits } from '../../../storage/photos';
import { discardDraft, openDraft } from '../../cards/drafts';
import { saveCard } from '../../cards/saveCard';
import { addDraftPhotos } from '../draftPhotos';
import { redrawOutdatedPhotos } from '../repairPhotos';

const ARROW = { type: 'arrow', x1: 0.1, y1: 0.4, x2: 0.7, y2: 0.4 };
const ELLIPSE = { type: 'ellipse', x1: 0.8, y1: 0.9, x2: 0.2, y2: 0.5 };

let runtime;
let photo;
let card;

async function storePhoto(size) {
  photo = buildPhoto(size);
  card = await storeCard(runtime, { photos: [photo] });
}

async function saveEdit(edit) {
  await openDraft(runtime, card.id);
  await saveCard(runtime, { photoEdits: { [photo.id]: edit }, isEdited: true });
  await waitForPhotoTasks(runtime);
}

const readBytes = (rendition) =>
  runtime.fileSystem.readBytes(getPhotoUri(runtime.fileSystem, photo.id, rendition));

async function readColor(rendition, x, y) {
  return (await readPixels(await readBytes(rendition))).getColor(x, y);
}

beforeEach(async () => {
  runtime = await createTestRuntime();
  await storePhoto({ width: 800, height: 600 });
});

describe('a saved caption', () => {
  it.each([
    ['  North\nwall ', 'North wall'],
    ['  ', null],
  ])('typed as %j is stored as %j', async (caption, expectedCaption) => {
    await saveEdit({ caption });

    expect((await readCard(runtime, card.id)).photos[0].caption).toBe(expectedCaption);
  });

  it('leaves the markup unchanged', async () => {
    await saveEdit({ markup: [ARROW] });

    await saveEdit({ caption: 'Crack' });

    expect((await readCard(runtime, card.id)).photos[0].markup).toEqual([ARROW]);
  });

  it('of a removed photo does not block the save', async () => {
    await openDraft(runtime, card.id);
    const photoEdits = { [photo.id]: { caption: 'Crack' } };

    await saveCard(runtime, { photoEdits, removedPhotoIds: [photo.id], isEdited: true });

    expect((await readCard(runtime, card.id)).photos).toEqual([]);
  });
});

describe('saved markup', () => {
  it.each([
    ['report', 1600, 1200],
    ['report', 1200, 1600],
    ['thumbnail', 800, 600],
  ])('points at the same spot in the %s of a %i × %i photo', async (rendition, width, height) => {
    await storePhoto({ width, height });

    await saveEdit({ markup: [ARROW] });

    expect(await readColor(rendition, 0.695, 0.4)).toBe('red');
    expect(await readColor(rendition, 0.72, 0.4)).not.toBe('red');
  });

  it('has the arrowhead at the end of the drag', async () => {
    await saveEdit({ markup: [ARROW] });

    expect(await readColor('report', 0.66, 0.42)).toBe('red');
    expect(await readColor('report', 0.14, 0.42)).not.toBe('red');
  });

  it('has a white outline', async () => {
    await saveEdit({ markup: [ARROW] });

    expect(await readColor('report', 0.3, 0.411)).toBe('white');
  });

  it('draws an ellipse that touches each side of its box and is not filled', async () => {
    await saveEdit({ markup: [ELLIPSE] });

    const { getColor } = await readPixels(await readBytes('report'));
    expect([getColor(0.2, 0.7), getColor(0.8, 0.7)]).toEqual(['red', 'red']);
    expect([getColor(0.5, 0.5), getColor(0.5, 0.9)]).toEqual(['red', 'red']);
    expect(getColor(0.5, 0.7)).not.toBe('red');
  });

  it('draws an ellipse from a vertical drag', async () => {
    await saveEdit({ markup: [{ ...ELLIPSE, x1: 0.5, x2: 0.5 }] });

    expect(await readColor('report', 0.5, 0.5)).toBe('red');
  });

  it('does not alter the original', async () => {
    const originalBytes = await readBytes('full');

    await saveEdit({ markup: [ARROW] });

    expect(await readBytes('full')).toEqual(originalBytes);
  });

  it('can be removed', async () => {
    await saveEdit({ markup: [ARROW] });

    await saveEdit({ markup: [] });

    expect(await readColor('report', 0.69, 0.4)).not.toBe('red');
  });

  it('is drawn once', async () => {
    await saveEdit({ markup: [ARROW] });
    const writeJpeg = jest.spyOn(runtime.imageProcessor, 'writeJpeg');

    await saveEdit({ markup: [ARROW] });

    expect(writeJpeg).not.toHaveBeenCalled();
  });

  it('is drawn again if it changes while it is being drawn', async () => {
    const { writeJpeg } = runtime.imageProcessor;
    jest.spyOn(runtime.imageProcessor, 'writeJpeg').mockImplementationOnce(async (request) => {
      await storePhotoEdits(runtime.database, { [photo.id]: { markup: [ELLIPSE] } });
      return writeJpeg(request);
    });
    await saveEdit({ markup: [ARROW] });

    await redrawOutdatedPhotos(runtime);

    expect(await readColor('report', 0.2, 0.7)).toBe('red');
  });

  it('is drawn on a photo that was saved before its conversion ended', async () => {
    await addDraftPhotos(runtime, await openDraft(runtime, null), 'camera');
    [photo] = (await getDraft(runtime.database)).photos;

    await saveCard(runtime, { photoEdits: { [photo.id]: { markup: [ARROW] } } });
    await waitForPhotoTasks(runtime);

    expect(photo.status).toBe('pending');
    expect(await readColor('report', 0.68, 0.4)).toBe('red');
  });
});

describe('discardDraft', () => {
  it('undoes a caption and markup', async () => {
    await openDraft(runtime, card.id);
    const photoEdits = { [photo.id]: { caption: 'Crack', markup: [ARROW] } };
    await updateDraft(runtime.database, card.id, { photoEdits, isEdited: true });

    await discardDraft(runtime, card.id);

    const { photos } = await readCard(runtime, card.id);
    expect(photos).toMatchObject([{ caption: null, markup: [] }]);
  });
});
