import fc from 'fast-check';
import { buildPhoto } from '../../../dev/testing/builders';
import {
  decodeCitations,
  encodeCitations,
  listCitedReferences,
  retainCitations,
  splitByCitations,
} from '../summaryCitations';

const REFERENCES = new Set(['C1-P1', 'C1-P2']);
const PROPERTY_OPTIONS = { seed: 6, numRuns: 300 };

describe('listCitedReferences', () => {
  it.each([
    ['lowercase', 'c3-p1'],
    ['square brackets', '[C3-P1]'],
    ['a non-breaking hyphen', 'C3\u2011P1'],
    ['an en dash', 'C3–P1'],
    ['spaces around the dash', 'C3 - P1'],
    ['leading zeros', 'C03-P01'],
    ['Markdown underscores', '_C3-P1_'],
    ['adjacent CJK text', '漏水C3-P1を確認'],
  ])('reads an ID with %s', (_, text) => {
    expect(listCitedReferences(text)).toEqual(['C3-P1']);
  });

  it('ignores an ID inside a longer name', () => {
    expect(listCitedReferences('MCC3-P1 and C3-P1A')).toEqual([]);
  });
});

describe('splitByCitations', () => {
  it('keeps the typed text of a citation beside its canonical ID', () => {
    expect(splitByCitations('Leak c3–p1.')).toEqual([
      { text: 'Leak ', reference: null },
      { text: 'c3–p1', reference: 'C3-P1' },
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
    expect(retainCitations(text, REFERENCES)).toBe(expected);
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

        expect(retainCitations(formatSentence(text, ids, joiner), REFERENCES)).toBe(
          formatSentence(text, retainedIds, joiner),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('decodeCitations', () => {
  const photo = buildPhoto({ reference: 'C3-P1' });
  const storedText = encodeCitations('Seal leaks (c3–p1).', [photo]);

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

  it('keeps typed text that resembles a stored citation', () => {
    expect(decodeCitations('Add {photo:here}', [photo])).toBe('Add {photo:here}');
  });
});
