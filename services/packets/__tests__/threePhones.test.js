// Every edit appends a unique word to a card's text or an activity's note, so that text identifies a
// version, and its words are the edits that the version holds. Its first word names the item.
import fc from 'fast-check';
import { buildEvent } from '../../../dev/testing/builders';
import { listStoredCards } from '../../../dev/testing/captureCard';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { exportEntityPacket } from '../../../dev/testing/packets';
import { storeActivity, storeCard } from '../../../dev/testing/storeEntities';
import { editCard } from '../../../dev/testing/versions';
import { listSuccessorChoices } from '../../../models/packets/versions';
import { getActivities, listActivityIds } from '../../../storage/activities';
import { updateEventNote } from '../../../storage/activityEvents';
import { eraseDatabase } from '../../../storage/database';
import { insertKeptVersionIds } from '../../../storage/versionRecords';
import { importPacket } from '../importPacket';
import { keepVersions } from '../keepVersions';
import { loadVersionSets } from '../loadVersionSets';
import { openPacket } from '../openPacket';

jest.setTimeout(180_000);

const getText = (entity) => entity.text ?? entity.events[0].note;
const getItemText = (item) => getText(item.card ?? item.activity);
const listWords = (texts) => texts.flatMap((text) => text.split(' '));
const selectByIndex = (values, index) => values[index % values.length];

async function listEntities({ runtime }) {
  const { database } = runtime;
  const activities = await getActivities(database, await listActivityIds(database));
  const entities = [...(await listStoredCards(runtime)), ...activities];
  // Ids are random, so an order by id would differ between runs with one seed.
  return entities.sort((a, b) => getText(a).localeCompare(getText(b)));
}

async function listTexts(phone) {
  return (await listEntities(phone)).map(getText);
}

async function selectVersions({ runtime }, index) {
  const versionSets = await loadVersionSets(runtime);
  return selectByIndex(versionSets, index)?.versions ?? [];
}

/** Returns the words of `texts` that `heldTexts` lack and that no user chose to discard. */
function listLostWords(model, texts, heldTexts) {
  const heldWords = listWords(heldTexts);
  return listWords(texts).filter(
    (word) => !heldWords.includes(word) && !model.discardedWords.has(word),
  );
}

async function assertInvariants(model) {
  for (const phone of model.phones) {
    const texts = await listTexts(phone);
    expect(texts).toEqual([...new Set(texts)]);
    expect(listLostWords(model, phone.previousTexts, texts)).toEqual([]);
    phone.previousTexts = texts;
  }
}

async function editItem(model, phone, index) {
  const entity = selectByIndex(await listEntities(phone), index);
  model.editCount += 1;
  const text = `${getText(entity)} edit${model.editCount}`;
  await (entity.events
    ? updateEventNote(phone.runtime.database, entity.events[0].id, text)
    : editCard(phone.runtime, entity.id, { text }));
}

async function sendItems(model, phone, index) {
  const allEntities = await listEntities(phone);
  const entities = allEntities.slice(index % allEntities.length);
  model.packetUris.unshift(await exportEntityPacket(phone.runtime, entities));
  phone.exchangedTexts.push(...entities.map(getText));
}

async function receivePacket(model, phone, index) {
  const packet = await openPacket(phone.runtime, selectByIndex(model.packetUris, index));
  const packetTexts = packet.items.map(getItemText);
  const heldTexts = await listTexts(phone);
  const knownTexts = [...heldTexts, ...phone.exchangedTexts];
  const unknownTexts = packetTexts.filter((text) => !knownTexts.includes(text));

  await importPacket(phone.runtime, packet);

  const texts = await listTexts(phone);
  expect(texts.sort()).toEqual([...heldTexts, ...unknownTexts].sort());
  expect(listLostWords(model, packetTexts, texts)).toEqual([]);
  phone.exchangedTexts.push(...unknownTexts);
}

/** Edits an item and sends it to another phone, whose user then presses Use theirs. */
async function deliverEdit(model, phone, index) {
  await editItem(model, phone, index);
  await sendItems(model, phone, 0);
  const receivers = model.phones.filter((otherPhone) => otherPhone !== phone);
  const receiver = selectByIndex(receivers, Math.floor(index / 10));
  await receivePacket(model, receiver, 0);
  await keepSuccessors(model, receiver);
}

async function keepSuccessors(model, { runtime }) {
  const choices = listSuccessorChoices(await loadVersionSets(runtime));
  await keepVersions(runtime, choices);
  model.successorCount += choices.length;
}

async function keepOneVersion(model, phone, index) {
  const versions = await selectVersions(phone, index);
  const keptVersion = selectByIndex(versions, Math.floor(index / 10));
  await keepVersions(phone.runtime, [{ versions, keptVersion }]);
  for (const word of listWords(versions.map(getItemText))) {
    if (!listWords([getItemText(keptVersion)]).includes(word)) {
      model.discardedWords.add(word);
    }
  }
}

async function keepAllVersions(model, phone, index) {
  const itemIds = (await selectVersions(phone, index)).map((version) => version.itemId);
  await insertKeptVersionIds(phone.runtime.database, itemIds);
}

const command = fc.record({
  runCommand: fc.constantFrom(
    editItem,
    sendItems,
    receivePacket,
    deliverEdit,
    keepSuccessors,
    keepOneVersion,
    keepAllVersions,
  ),
  phoneIndex: fc.nat(2),
  index: fc.nat(99),
});

/** Erases `runtimes`, and gives each one item of its own, which it has sent. Returns the model. */
async function createModel(runtimes) {
  const phones = runtimes.map((runtime) => ({ runtime, exchangedTexts: [], previousTexts: [] }));
  const model = {
    phones,
    packetUris: [],
    discardedWords: new Set(),
    editCount: 0,
    successorCount: 0,
  };
  await Promise.all(runtimes.map((runtime) => eraseDatabase(runtime.database)));
  await storeCard(runtimes[0], { text: 'crack' });
  await storeCard(runtimes[1], { text: 'seal' });
  await storeActivity(runtimes[2], { events: [buildEvent({ note: 'valve' })] });
  for (const phone of phones) {
    await sendItems(model, phone, 0);
  }
  return model;
}

describe('edits and packets among three phones', () => {
  it('never lose an edit or store a version twice', async () => {
    const runtimes = [
      await createTestRuntime(),
      await createTestRuntime(),
      await createTestRuntime(),
    ];
    const commands = fc.noBias(fc.array(command, { minLength: 30, maxLength: 30 }));
    let successorCount = 0;

    const property = fc.asyncProperty(commands, async (steps) => {
      const model = await createModel(runtimes);
      for (const { runCommand, phoneIndex, index } of steps) {
        await runCommand(model, model.phones[phoneIndex], index);
        await assertInvariants(model);
      }
      successorCount += model.successorCount;
    });

    await fc.assert(property, { seed: 1, numRuns: 20, endOnFailure: true });
    expect(successorCount).toBeGreaterThan(20);
  });
});
