import { buildCard, buildPhotos } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { openEntityPacket, sendPacket, transferEntities } from '../../../dev/testing/packets';
import { storeActivity, storeCard } from '../../../dev/testing/storeEntities';
import {
  editCard,
  keepOnlyVersion,
  listCardTexts,
  returnEditedCard,
} from '../../../dev/testing/versions';
import { deleteCardRows, getCards } from '../../../storage/cards';
import { renameGroup } from '../../../storage/groups';
import { addTagsToCards } from '../../../storage/tags';
import { listVersionRecords } from '../../../storage/versionRecords';
import { deleteActivities } from '../../activities/deleteActivities';
import { importPacket } from '../importPacket';

let author;
let colleague;

beforeEach(async () => {
  author = await createTestRuntime();
  colleague = await createTestRuntime();
});

function listStatuses(packet) {
  return packet.items.map((item) => item.status);
}

describe('cards that return unchanged', () => {
  async function sendCards(cardCount) {
    const cards = [];
    for (let index = 0; index < cardCount; index += 1) {
      cards.push(await storeCard(author, { text: `Card ${index}`, groupName: 'Northside' }));
    }
    await transferEntities(author, colleague, cards);
    return cards;
  }

  it('are duplicates after the author tagged them', async () => {
    const cards = await sendCards(14);
    const cardIds = cards.map((card) => card.id);
    await addTagsToCards(author.database, cardIds, ['sent'], author.deviceId);

    const packet = await sendPacket(colleague, author, cards);

    expect(listStatuses(packet)).toEqual(Array(14).fill('duplicate'));
  });

  it('are duplicates after the author renamed their group', async () => {
    const cards = await sendCards(14);
    await renameGroup(author.database, cards[0].groupId, 'Northside Water');

    const packet = await sendPacket(colleague, author, cards);

    expect(listStatuses(packet)).toEqual(Array(14).fill('duplicate'));
  });

  it('are duplicates if the colleague spells their group and tag differently', async () => {
    await storeCard(colleague, { groupName: "o'neill", tags: ['Urgent'] });
    const card = await storeCard(author, { groupName: 'O’Neill', tags: ['urgent'] });
    await transferEntities(author, colleague, [card]);

    expect(listStatuses(await sendPacket(colleague, author, [card]))).toEqual(['duplicate']);
  });
});

describe('a card that came back edited', () => {
  let card;
  let copy;

  beforeEach(async () => {
    card = await storeCard(author, {
      text: 'Width 2 mm',
      enteredAt: '2027-03-02T09:00:00.000Z',
      photos: buildPhotos(1),
    });
    const copyId = await returnEditedCard(author, colleague, card, { text: 'Width 9 mm' });
    [copy] = await getCards(author.database, [copyId]);
  });

  it('is linked to the original by originId', () => {
    expect(copy).toMatchObject({ text: 'Width 9 mm', originId: card.id });
  });

  it('has the time at which the original was entered', () => {
    expect(copy.enteredAt).toBe('2027-03-02T09:00:00.000Z');
  });

  it('is a duplicate for the phone that edited it', async () => {
    expect(listStatuses(await sendPacket(author, colleague, [copy]))).toEqual(['duplicate']);
  });

  it('is a conflict for that phone after another edit', async () => {
    await editCard(author, copy.id, { text: 'Width 10 mm' });

    expect(listStatuses(await sendPacket(author, colleague, [copy]))).toEqual(['conflict']);
  });

  it('stays a duplicate after the author kept the original', async () => {
    await keepOnlyVersion(author, card.id);

    expect(listStatuses(await sendPacket(colleague, author, [card]))).toEqual(['duplicate']);
  });

  it('is new after the author deleted both versions', async () => {
    await deleteCardRows(author.database, [card.id, copy.id]);

    expect(listStatuses(await sendPacket(colleague, author, [card]))).toEqual(['new']);
  });

  it('stays linked if release 1.0.0 returns it without originId', async () => {
    const packet = await openEntityPacket(author, [{ ...copy, originId: null, text: 'Wider' }]);

    const { cardIds } = await importPacket(author, packet);

    expect(await getCards(author.database, cardIds)).toMatchObject([{ originId: card.id }]);
  });
});

describe('a packet with two versions of one card', () => {
  it.each([
    ['Width 9 mm', ['Width 2 mm', 'Width 9 mm']],
    ['Width 2 mm', ['Width 2 mm']],
  ])('stores each distinct version once if the copy states "%s"', async (text, expected) => {
    const card = buildCard({ text: 'Width 2 mm' });
    const packet = await openEntityPacket(author, [card, buildCard({ text, originId: card.id })]);

    await importPacket(author, packet);

    expect(await listCardTexts(author)).toEqual(expected);
  });
});

describe('version records', () => {
  it('are deleted with the last version of their item', async () => {
    const [card, activity] = [await storeCard(author), await storeActivity(author)];
    await sendPacket(author, colleague, [card, activity]);

    await deleteCardRows(author.database, [card.id]);
    await deleteActivities(author, [activity.id]);

    expect(await listVersionRecords(author.database)).toEqual([]);
  });
});
