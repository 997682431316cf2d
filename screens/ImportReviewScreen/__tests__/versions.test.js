import { screen, waitFor } from '@testing-library/react-native';
import { buildPhotos } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { exportEntityPacket, transferEntities } from '../../../dev/testing/packets';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';
import { storeCard } from '../../../dev/testing/storeEntities';
import { addCardPhoto, editCard, listCardTexts } from '../../../dev/testing/versions';
import { deletePhotoRows } from '../../../storage/photos';

let runtime;
let colleague;
let card;

beforeEach(async () => {
  runtime = await createTestRuntime();
  colleague = await createTestRuntime();
  card = await storeCard(runtime, { text: 'Width 2 mm' });
  await transferEntities(runtime, colleague, [card]);
  await editCard(colleague, card.id, { text: 'Width 9 mm' });
});

async function importReturnedCard() {
  runtime.linking.emitUrl(await exportEntityPacket(colleague, [card]));
  await renderApp(runtime);
  await pressControl('Import all');
  await screen.findByText('Imported 1 card');
}

describe('the result of importing a card that is unchanged here', () => {
  it('replaces the card with Use theirs', async () => {
    await importReturnedCard();

    await pressControl('Use theirs');

    expect(await screen.findByText('Updated 1 card')).toBeOnTheScreen();
    expect(await listCardTexts(runtime)).toEqual(['Width 9 mm']);
  });

  it('asks before Use theirs removes a photo that the colleague deleted', async () => {
    card = await storeCard(runtime, { text: 'Gate', photos: buildPhotos(1) });
    await transferEntities(runtime, colleague, [card]);
    await deletePhotoRows(colleague.database, [card.photos[0].id]);
    await importReturnedCard();
    const showDialog = jest.spyOn(runtime.dialogs, 'showDialog');
    runtime.dialogs.queueButtonPress('Cancel');

    await pressControl('Use theirs');

    expect(showDialog.mock.lastCall[0].message).toContain('P1 of “Gate”');
    expect(await listCardTexts(runtime)).toEqual(['Gate', 'Gate', 'Width 2 mm']);
  });
});

describe('the result of importing a card that gained a photo here', () => {
  beforeEach(async () => {
    await addCardPhoto(runtime, card.id);
    await importReturnedCard();
  });

  it('does not offer Use theirs', () => {
    expect(screen.queryByRole('button', { name: 'Use theirs' })).not.toBeOnTheScreen();
  });

  it('shows both versions', () => {
    expect(screen.getByText('Text: Width 2 mm')).toBeVisible();
    expect(screen.getByText('Text: Width 9 mm')).toBeVisible();
  });

  it('names the photo that their version would remove', () => {
    expect(screen.getByText('Keeping this removes your photo P1.')).toBeVisible();
  });

  it.each([
    [/^Keep yours/, 'Keep only this', ['Width 2 mm']],
    [/^Keep theirs/, 'Keep only this', ['Width 9 mm']],
    [/^Keep theirs/, 'Cancel', ['Width 2 mm', 'Width 9 mm']],
  ])('applies %s followed by %s', async (buttonName, dialogButton, expected) => {
    runtime.dialogs.queueButtonPress(dialogButton);

    await pressControl(buttonName);

    expect(await listCardTexts(runtime)).toEqual(expected);
  });
});

describe('the Timeline with two unresolved versions', () => {
  beforeEach(async () => {
    await transferEntities(colleague, runtime, [card]);
    await renderApp(runtime);
    await screen.findByText('1 card has two versions.');
  });

  it.each([
    ['Width 2 mm', /Older version/],
    ['Width 9 mm', /Newer version/],
  ])('marks "%s" with %s', async (name, expected) => {
    expect(await screen.findByRole('button', { name })).toHaveTextContent(expected);
  });

  it('leads to the choice', async () => {
    await pressControl('Compare versions');

    await pressControl('Use theirs');

    expect(await listCardTexts(runtime)).toEqual(['Width 9 mm']);
  });

  it('shows both without a mark after Keep both', async () => {
    await pressControl('Compare versions');

    await pressControl(/^Keep both/);
    await pressControl('Done');

    await waitFor(() => expect(screen.queryAllByText(/version/)).toEqual([]));
    expect(screen.getAllByText(/^Width/)).toHaveLength(2);
  });
});
