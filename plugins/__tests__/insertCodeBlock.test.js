const { insertCodeBlock } = require('../insertCodeBlock');

const CONFIG = { modResults: { contents: 'first()\nlast()' } };
const BLOCK = { tag: 'example', anchor: /last/, code: 'inserted()' };

it('inserts the code above the anchor', () => {
  expect(insertCodeBlock(CONFIG, BLOCK).modResults.contents).toMatch(/first.*inserted.*last/s);
});

it('inserts the code once when prebuild runs twice', () => {
  const firstResult = insertCodeBlock(CONFIG, BLOCK);

  expect(insertCodeBlock(firstResult, BLOCK)).toEqual(firstResult);
});

it('throws when the template has no line that matches the anchor', () => {
  expect(() => insertCodeBlock(CONFIG, { ...BLOCK, anchor: /missing/ })).toThrow('missing');
});
