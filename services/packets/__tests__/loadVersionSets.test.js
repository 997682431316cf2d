import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import {
  exportEntityPacket,
  openEntityPacket,
  transferEntities,
} from '../../../dev/testing/packets';
import { storeCard, storeRunningActivity } from '../../../dev/testing/storeEntities';
import {
  addCardPhoto,
  editCard,
  keepOnlyVersion,
  returnEditedCard,
} from '../../../dev/testing/versions';
import { insertKeptVersionIds } from '../../../storage/versionRecords';
import { listOlderVersions } from '../../../storage/versions';
import { recordEvent } from '../../activities/activityTransitions';
import { openDraft } from '../../cards/drafts';
import { importPacket } from '../importPacket';
import { loadVersionSets } from '../loadVersionSets';

let author;
let colleague;
let card;

beforeEach(async () => {
  author = await createTestRuntime();
  colleague = await createTestRuntime();
  card = await storeCard(author, { text: 'Width 2 mm' });
  await transferEntities(author, colleague, [card]);
});

async function returnCorrection(changes) {
  await editCard(colleague, card.id, { text: 'Width 9 mm', ...changes });
  const { cardIds } = await transferEntities(colleague, author, [card]);
  return cardIds[0];
}

async function getSuccessorText(runtime) {
  const [{ successor }] = await loadVersionSets(runtime);
  return successor && successor.card.text;
}

describe('the successor of a version set', () => {
  it('is the returned version if the card is unchanged since it was sent', async () => {
    await returnCorrection();

    expect(await getSuccessorText(author)).toBe('Width 9 mm');
  });

  it('is the author’s update if the card is unchanged since it was imported', async () => {
    await editCard(author, card.id, { text: 'Width 3 mm' });

    await transferEntities(author, colleague, [card]);

    expect(await getSuccessorText(colleague)).toBe('Width 3 mm');
  });

  it('is the second of two consecutive corrections', async () => {
    await returnCorrection();
    await returnCorrection({ text: 'Width 10 mm' });

    expect(await getSuccessorText(author)).toBe('Width 10 mm');
  });

  it('is the version that the other phone kept instead of this one', async () => {
    await editCard(author, card.id, { text: 'Width 3 mm' });
    await returnCorrection();
    await keepOnlyVersion(author, card.id);

    await transferEntities(author, colleague, [card]);

    expect(await getSuccessorText(colleague)).toBe('Width 3 mm');
  });

  it('is a version from release 1.0.0 if only one version was sent', async () => {
    await importPacket(author, await openEntityPacket(author, [{ ...card, text: 'Width 9 mm' }]));

    expect(await getSuccessorText(author)).toBe('Width 9 mm');
  });

  it('is null if the card was edited since it was sent', async () => {
    await editCard(author, card.id, { tags: ['urgent'] });

    await returnCorrection();

    expect(await getSuccessorText(author)).toBeNull();
  });

  it('is null if that edit was sent, but not to this colleague', async () => {
    await editCard(author, card.id, { tags: ['urgent'] });
    await exportEntityPacket(author, [card]);

    await returnCorrection();

    expect(await getSuccessorText(author)).toBeNull();
  });

  it('is null if a sent edit was undone', async () => {
    await editCard(author, card.id, { tags: ['urgent'] });
    await exportEntityPacket(author, [card]);
    await editCard(author, card.id, { tags: [] });

    await returnCorrection();

    expect(await getSuccessorText(author)).toBeNull();
  });

  it('is null if the card has gained a photo that is not converted yet', async () => {
    await addCardPhoto(author, card.id, { status: 'pending' });

    await returnCorrection();

    expect(await getSuccessorText(author)).toBeNull();
  });

  it('is null while the card is open in the editor', async () => {
    await returnCorrection();

    await openDraft(author, card.id);

    expect(await getSuccessorText(author)).toBeNull();
  });

  it('is null if the user kept two earlier versions', async () => {
    await insertKeptVersionIds(author.database, [card.id, await returnCorrection()]);

    await returnCorrection({ text: 'Width 10 mm' });

    expect(await getSuccessorText(author)).toBeNull();
  });
});

describe('loadVersionSets', () => {
  it('omits versions that the user kept both of', async () => {
    await insertKeptVersionIds(author.database, [card.id, await returnCorrection()]);

    expect(await loadVersionSets(author)).toEqual([]);
  });

  it('returns only the sets of itemIds', async () => {
    const copyId = await returnCorrection();
    await returnEditedCard(author, colleague, await storeCard(author), { text: 'Another' });

    expect(await loadVersionSets(author, [copyId])).toMatchObject([
      { versions: [{ itemId: card.id }, { itemId: copyId }] },
    ]);
  });
});

describe('listOlderVersions', () => {
  function listOlderAmong(itemIds) {
    const items = itemIds.map((itemId) => ({ itemId }));
    return listOlderVersions(author.database, items);
  }

  it('returns the original even if the colleague’s clock is behind', async () => {
    const copyId = await returnCorrection({ updatedAt: '2020-01-01T00:00:00.000Z' });

    expect(await listOlderAmong([card.id, copyId])).toEqual([
      { itemId: card.id, newerItemId: copyId },
    ]);
  });

  it('returns the copy if the original was edited later', async () => {
    const copyId = await returnCorrection();
    await editCard(author, card.id, { text: 'Width 3 mm', updatedAt: '2099-01-01T00:00:00.000Z' });

    expect(await listOlderAmong([card.id, copyId])).toEqual([
      { itemId: copyId, newerItemId: card.id },
    ]);
  });

  it('returns the running version of an activity that the colleague stopped', async () => {
    const activity = await storeRunningActivity(author);
    await transferEntities(author, colleague, [activity]);
    await recordEvent(colleague, activity.id, 'stop');

    const { activityIds } = await transferEntities(colleague, author, [activity]);

    expect(await listOlderAmong([activity.id, ...activityIds])).toMatchObject([
      { itemId: activity.id },
    ]);
  });

  it('returns nothing if items holds only the older version', async () => {
    await returnCorrection();

    expect(await listOlderAmong([card.id])).toEqual([]);
  });
});
