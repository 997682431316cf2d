import { act, screen } from '@testing-library/react-native';
import { buildCard, buildPhotos } from '../../dev/testing/builders';
import { readCard } from '../../dev/testing/captureCard';
import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import {
  emitUrl,
  enterText,
  flushUpdates,
  pressBack,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';
import { storeActivity, storeCard } from '../../dev/testing/storeEntities';
import { openDraft } from '../../services/cards/drafts';
import { saveCard } from '../../services/cards/saveCard';
import { removeDraftPhoto } from '../../services/photos/draftPhotos';
import { deleteEventPhoto } from '../../services/photos/eventPhotos';
import { getDraft } from '../../storage/draft';

const CAMERA_URL = 'app://capture?mode=camera';

let runtime;
let card;

beforeEach(async () => {
  runtime = await createTestRuntime();
  card = await storeCard(runtime, { text: 'Seal leaks', photos: buildPhotos(1) });
});

describe('a link while "Remove photo P1?" is open', () => {
  beforeEach(async () => {
    await renderApp(runtime);
    await pressControl('Seal leaks');
    await pressControl('Open photo P1');
    await pressControl(/^Remove/);
    await emitUrl(runtime, CAMERA_URL);
  });

  it('leaves the card of the dialog open', async () => {
    expect(await getDraft(runtime.database)).toMatchObject({ cardId: card.id });
  });

  it('deletes no photo unless the user saves that card', async () => {
    runtime.dialogs.queueButtonPress('Remove');
    runtime.dialogs.queueButtonPress('Discard');
    await flushUpdates();
    await flushUpdates();
    expect(await getDraft(runtime.database)).toMatchObject({ isNew: true });

    await enterText('Card text', 'Gate is rusty');
    await pressControl('Done');

    expect((await readCard(runtime, card.id)).photos).toHaveLength(1);
  });
});

describe('a link while the library is open', () => {
  it('waits until the photos have joined the open card', async () => {
    const { pickPhotos } = runtime.imagePicker;
    let closePicker;
    const pickerClosure = new Promise((resolve) => {
      closePicker = resolve;
    });
    runtime.imagePicker.pickPhotos = (limit) => pickerClosure.then(() => pickPhotos(limit));
    await renderApp(runtime);
    await pressControl('New card');
    await pressControl('Library');
    await emitUrl(runtime, 'app://capture?mode=compose');

    await act(async () => closePicker());
    await flushUpdates();

    expect(await screen.findByLabelText('Open photo P2')).toBeVisible();
  });
});

describe('a capture link that an unsaved form prevents', () => {
  it('leaves a working editor underneath', async () => {
    await renderApp(runtime);
    await pressControl('New card');
    await emitUrl(runtime, 'app://activities/new');
    await enterText('Activity title', 'Pump test');
    runtime.dialogs.queueButtonPress('Keep editing');
    await emitUrl(runtime, CAMERA_URL);
    await pressControl('Start later');

    await pressBack();

    expect(await screen.findByLabelText('Card text')).toBeVisible();
  });
});

describe('a service that is called for another owner', () => {
  it('removes no photo from a card', async () => {
    const newCardId = await openDraft(runtime, null);

    await expect(removeDraftPhoto(runtime, newCardId, card.photos[0].id)).rejects.toThrow(
      'not on the open card',
    );
  });

  it('deletes no photo from an event', async () => {
    const { events } = await storeActivity(runtime);

    await expect(deleteEventPhoto(runtime, events[0].id, card.photos[0].id)).rejects.toThrow(
      'not on the open event',
    );
  });

  it('saves no text into the open draft', async () => {
    await openDraft(runtime, card.id);

    await saveCard(runtime, { cardId: buildCard().id, text: 'Gate is rusty', isEdited: true });

    expect(await readCard(runtime, card.id)).toMatchObject({ text: 'Seal leaks' });
  });
});
