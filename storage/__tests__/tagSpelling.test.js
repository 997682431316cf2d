import { buildCard } from '../../dev/testing/builders';
import { captureCard, readCard } from '../../dev/testing/captureCard';
import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { storeCard } from '../../dev/testing/storeEntities';
import { insertCards, updateCardContent } from '../cards';
import { addTagsToCards } from '../tags';

const EXISTING_TAGS = ['Urgent', 'O’Neill'];
const TYPED_TAGS = ['urgent', "o'neill"];

let runtime;
let existingCard;

beforeEach(async () => {
  runtime = await createTestRuntime();
  existingCard = await storeCard(runtime, { tags: EXISTING_TAGS });
});

async function readTags(cardId) {
  return (await readCard(runtime, cardId)).tags;
}

it('gives the tags of a saved draft their existing spelling', async () => {
  const cardId = await captureCard(runtime, { tags: TYPED_TAGS });

  expect(await readTags(cardId)).toEqual(EXISTING_TAGS);
});

it('gives tags added in bulk their existing spelling', async () => {
  const card = await storeCard(runtime);

  await addTagsToCards(runtime.database, [card.id], TYPED_TAGS, runtime.deviceId);

  expect(await readTags(card.id)).toEqual(EXISTING_TAGS);
});

it('gives a new tag its first spelling among cards that are inserted together', async () => {
  const cards = [buildCard({ tags: ['roof'] }), buildCard({ tags: ['ROOF'] })];

  await insertCards(runtime.database, cards);

  expect(await readTags(cards[1].id)).toEqual(['roof']);
});

it('stores two spellings on one card as one tag', async () => {
  const card = await storeCard(runtime, { tags: ['P–101', 'roof', 'P-101'] });

  expect(await readTags(card.id)).toEqual(['P–101', 'roof']);
});

it('accepts a new spelling on the only card with the tag', async () => {
  await updateCardContent(runtime.database, { ...existingCard, tags: TYPED_TAGS });

  expect(await readTags(existingCard.id)).toEqual(TYPED_TAGS);
});
