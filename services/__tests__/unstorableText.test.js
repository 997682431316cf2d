import { captureCard, readCard } from '../../dev/testing/captureCard';
import { createTestRuntime } from '../../dev/testing/createTestRuntime';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

describe.each([
  ['U+0000', '\0'],
  ['a lone high surrogate', '\uD83D'],
  ['a lone low surrogate', '\uDD27'],
])('%s', (name, character) => {
  it('is stored as a space in card text', async () => {
    const cardId = await captureCard(runtime, { text: `Seal${character}leaks 🔧` });

    expect(await readCard(runtime, cardId)).toMatchObject({ text: 'Seal leaks 🔧' });
  });

  it('is bound as a space in an array for json_each', async () => {
    const rows = await runtime.database.getRows('SELECT value ->> 0 AS text FROM json_each(?)', [
      [[`Seal${character}leaks 🔧 \\u0000`]],
    ]);

    expect(rows).toEqual([{ text: 'Seal leaks 🔧 \\u0000' }]);
  });

  it('equals a space in the uniqueness of tags', async () => {
    const cardId = await captureCard(runtime, { tagInput: `oil leak, oil${character}leak` });

    expect(await readCard(runtime, cardId)).toMatchObject({ tags: ['oil leak'] });
  });

  it('does not count as the text of a card', async () => {
    await expect(captureCard(runtime, { text: character })).rejects.toThrow('Add some text');
  });
});
