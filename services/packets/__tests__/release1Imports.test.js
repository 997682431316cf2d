import { createNodeAdapters } from '../../../dev/fakes/createNodeAdapters';
import { buildCard } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { openEntityPacket } from '../../../dev/testing/packets';
import { getContentHash } from '../../../models/packets/contentHash';
import { MIGRATIONS } from '../../../storage/migrations';
import { insertRow } from '../../../storage/rows';
import { serializeConnection } from '../../../storage/serializeConnection';
import { listUnresolvedVersions } from '../../../storage/versions';
import { pickFields } from '../../../utils/pickFields';

const CARD_COLUMNS = [
  'id',
  'text',
  'gpsSource',
  'createdAt',
  'updatedAt',
  'utcOffsetMinutes',
  'deviceId',
  'originDeviceId',
  'nextShortId',
];

// Each stored card has been edited since its import, so only the import record can match.
const storedCards = ['Original', 'Copy', 'Copy of the copy'].map((text) => buildCard({ text }));
const packetCards = [
  { ...storedCards[0], text: 'First', groupName: 'O’Neill', tags: ['Urgent'] },
  { ...storedCards[0], text: 'Conflict with the original' },
  { ...storedCards[1], text: 'Conflict with the copy' },
];

/** Opens a database in which release 1.0.0 has imported `packetCards` as `storedCards`. */
async function openUpgradedRuntime() {
  const adapters = await createNodeAdapters();
  const database = serializeConnection(await adapters.database.openConnection());
  await database.executeScript(`${MIGRATIONS[0]} PRAGMA user_version = 1;`);
  for (const [index, card] of storedCards.entries()) {
    await insertRow(database, 'cards', pickFields(card, CARD_COLUMNS));
    await insertRow(database, 'imported_items', {
      sourceId: packetCards[index].id,
      contentHash: getContentHash({ card: packetCards[index] }),
      cardId: card.id,
    });
  }
  return createTestRuntime(adapters);
}

describe('the imports of release 1.0.0', () => {
  it.each(packetCards)('make the card $text a duplicate', async (card) => {
    const { items } = await openEntityPacket(await openUpgradedRuntime(), [card]);

    expect(items[0].status).toBe('duplicate');
  });

  it('become versions of one card', async () => {
    const { database } = await openUpgradedRuntime();

    expect(await listUnresolvedVersions(database)).toMatchObject([
      storedCards.map((card) => ({ itemId: card.id })),
    ]);
  });
});
