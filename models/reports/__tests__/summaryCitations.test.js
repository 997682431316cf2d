import fc from 'fast-check';
import { buildPhoto } from '../../../dev/testing/builders';
import {
  decodeCitations,
  encodeCitations,
  listCitablePhotos,
  listCitedReferences,
  listRemovedCitations,
  retainCitations,
  splitByCitations,
} from '../summaryCitations';

const REFERENCES = new Set(['C1-P1', 'C1-P2']);
const PROMPT = 'Photos: C1-P1, C1-P2';
const PROPERTY_OPTIONS = { seed: 6, numRuns: 300 };

const INEXACT_IDS = [
  ['lowercase', 'c1-p1'],
  ['a non-breaking hyphen', 'C1\u2011P1'],
  ['an en dash', 'C1–P1'],
  ['spaces around the dash', 'C1 - P1'],
  ['leading zeros', 'C01-P01'],
];

describe('listCitedReferences', () => {
  it.each([
    ['square brackets', '[C3-P1]'],
    ['Markdown underscores', '_C3-P1_'],
    ['adjacent CJK text', '漏水C3-P1を確認'],
  ])('reads an ID with %s', (_, text) => {
    expect(listCitedReferences(text)).toEqual(['C3-P1']);
  });

  it('reads two IDs that a hyphen joins', () => {
    expect(listCitedReferences('C3-P1-C3-P4')).toEqual(['C3-P1', 'C3-P4']);
  });

  it.each(INEXACT_IDS)('ignores an ID with %s', (_, text) => {
    expect(listCitedReferences(text)).toEqual([]);
  });

  it.each(['MCC3-P1', 'C3-P1A', 'MCC-C3-P1', 'C3-P1-A', 'C3-P12.2'])(
    'ignores the ID inside the name %s',
    (name) => {
      expect(listCitedReferences(name)).toEqual([]);
    },
  );
});

describe('splitByCitations', () => {
  it('gives only an exact ID a reference', () => {
    expect(splitByCitations('Column C2 - P1: C3-P1.')).toEqual([
      { text: 'Column C2 - P1: ', reference: null },
      { text: 'C3-P1', reference: 'C3-P1' },
      { text: '.', reference: null },
    ]);
  });
});

describe('retainCitations', () => {
  it.each([
    ['Seal leaks (c1–p1).', 'Seal leaks (C1-P1).'],
    ['Seal leaks (C9-P1).', 'Seal leaks.'],
    ['Seal leaks C9-P1.', 'Seal leaks.'],
    ['Seal [C9-P1] leaks.', 'Seal leaks.'],
    ['Seal(C9-P1)leaks.', 'Seal leaks.'],
    ['Seal leaks ( C9-P1 ).', 'Seal leaks.'],
    ['Seal leaks ([C9-P1], [C9-P2]).', 'Seal leaks.'],
    ['Seal leaks (see photos C9-P1 and C9-P2).', 'Seal leaks.'],
    ['Seal leaks (C9-P1–C9-P3).', 'Seal leaks.'],
    ['Seal leaks (C9-P1, C1-P1).', 'Seal leaks (C1-P1).'],
    ['Seal leaks (C1-P1, C9-P1, C1-P2).', 'Seal leaks (C1-P1, C1-P2).'],
    ['Seal leaks (C1-P1, C9-P1, and C9-P2).', 'Seal leaks (C1-P1).'],
    ['Seal leaks [C1-P1], [C9-P1].', 'Seal leaks [C1-P1].'],
    ['Seal leaks (north side, C9-P1).', 'Seal leaks (north side).'],
    ['Seal leaks (C9-P1, north side).', 'Seal leaks (north side).'],
    ['Roof needs tiles, see C9-P1.', 'Roof needs tiles.'],
    ['Roof needs tiles - see C9-P1.', 'Roof needs tiles.'],
    ['Roof needs tiles: see C9-P1.', 'Roof needs tiles.'],
    ['Roof needs tiles. See photo C9-P1.', 'Roof needs tiles.'],
    ['The seal, C9-P1, leaks.', 'The seal, leaks.'],
    ['Seal leaks (C9-P1), and C1-P1 shows rust.', 'Seal leaks, and C1-P1 shows rust.'],
    ['Seal leaks. (C9-P1). Bolts hold.', 'Seal leaks. Bolts hold.'],
    ['C9-P1: Seal leaks.', 'Seal leaks.'],
    ['- C9-P1 Seal leaks', '- Seal leaks'],
    ['- Seal\n- (C9-P1)\n- Bolts', '- Seal\n- Bolts'],
    ['Seal C9-P1\n\nBolts', 'Seal\n\nBolts'],
    ['Fuite (C9-P1) !', 'Fuite !'],
    ['漏水（C9-P1、C9-P2）。', '漏水。'],
    ['reset()  failed , , [ ] (C9-P1).', 'reset()  failed , , [ ].'],
  ])('turns %j into %j', (text, expected) => {
    expect(retainCitations(text, PROMPT)).toBe(expected);
  });

  it.each(INEXACT_IDS)('corrects an ID with %s', (_, text) => {
    expect(retainCitations(text, PROMPT)).toBe('C1-P1');
  });

  it('leaves a name from the prompt as it is, although it resembles an ID', () => {
    expect(retainCitations('Column C1 - P1', `${PROMPT}\nColumn C1 - P1`)).toBe('Column C1 - P1');
  });

  it('gives the text that would have been written without the removed IDs', () => {
    const citations = fc.array(fc.constantFrom('C1-P1', 'C1-P2', 'C9-P1', 'C1-P12'));
    const words = fc.stringMatching(/^[a-z][a-z (),.[\]\n]*x$/);
    const separator = fc.constantFrom(', ', ',', '; ', ' and ', ' ', '/');
    const formatSentence = (text, ids, joiner) =>
      ids.length > 0 ? `${text} (${ids.join(joiner)}).` : `${text}.`;

    fc.assert(
      fc.property(words, citations, separator, (text, ids, joiner) => {
        const retainedIds = ids.filter((id) => REFERENCES.has(id));

        expect(retainCitations(formatSentence(text, ids, joiner), PROMPT)).toBe(
          formatSentence(text, retainedIds, joiner),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('decodeCitations', () => {
  const photo = buildPhoto({ reference: 'C3-P1' });
  const storedText = encodeCitations('Seal leaks (C3-P1).', [photo]);

  it('cites a photo by its current ID', () => {
    expect(decodeCitations(storedText, [{ ...photo, reference: 'C1-P1' }])).toBe(
      'Seal leaks (C1-P1).',
    );
  });

  it('drops a photo that left the report, although another photo has its ID', () => {
    expect(decodeCitations(storedText, [buildPhoto({ reference: 'C3-P1' })])).toBe('Seal leaks.');
  });

  it('leaves no blank line in place of a last line that held only a dropped photo', () => {
    expect(decodeCitations(encodeCitations('Seal leaks.\nC3-P1', [photo]), [])).toBe('Seal leaks.');
  });

  it('reads a citation that release 1.0.0 stored', () => {
    expect(decodeCitations(`Seal {photo:${photo.id}}`, [photo])).toBe('Seal C3-P1');
  });

  it('keeps typed text that resembles a stored citation', () => {
    expect(decodeCitations('Add {photo:here}', [photo])).toBe('Add {photo:here}');
  });
});

describe('listCitablePhotos', () => {
  const photo = buildPhoto({ reference: 'C7-P4' });

  it('excludes a photo whose ID was stored as text', () => {
    expect(listCitablePhotos(encodeCitations('Breaker C7-P4', []), [photo])).toEqual([]);
  });

  it('includes a photo that has the former ID of a cited one', () => {
    const storedText = encodeCitations('Leak C7-P4', [buildPhoto({ reference: 'C7-P4' })]);

    expect(listCitablePhotos(storedText, [photo])).toEqual([photo]);
  });
});

describe('listRemovedCitations', () => {
  const photos = ['C1-P1', 'C2-P1'].map((reference) => buildPhoto({ reference }));

  it('returns the former ID and the sentence of each removed photo', () => {
    const storedText = encodeCitations('Seal leaks (C1-P1). Roof needs tiles, see C2-P1.', photos);

    expect(listRemovedCitations(storedText, [photos[0]])).toEqual([
      { reference: 'C2-P1', sentence: 'Roof needs tiles.' },
    ]);
  });

  it('returns no ID for a citation that release 1.0.0 stored', () => {
    expect(listRemovedCitations(`Seal {photo:${photos[0].id}}`, [])).toEqual([
      { reference: null, sentence: 'Seal' },
    ]);
  });
});
