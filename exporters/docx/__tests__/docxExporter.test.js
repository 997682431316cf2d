import { buildCard, buildPhotos } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { exportEntities } from '../../../dev/testing/exportEntities';
import { listAttributeValues, listElements } from '../../../dev/testing/parseXml';
import { readDocx } from '../../../dev/testing/readDocx';
import { LAYOUTS } from '../../layout/registry';
import { docxExporter } from '../index';

async function exportDocx({ text = 'It leaks [P1], badly [P1].', ...options } = {}) {
  const runtime = await createTestRuntime();
  const entities = [buildCard({ text, photos: buildPhotos(2) })];
  const { files } = await exportEntities(runtime, docxExporter, { entities, ...options });
  return readDocx(runtime.fileSystem, files[0].uri);
}

describe('docxExporter', () => {
  it('links references to the photo, and its ID back to the first reference or the card', async () => {
    const { body } = await exportDocx();

    expect(listAttributeValues(body, 'w:hyperlink', 'w:anchor')).toEqual([
      'Photo_C1_P1',
      'Photo_C1_P1',
      'Text_C1_P1',
      'Item_1',
    ]);
  });

  it('has a bookmark for the card, its first reference and each photo', async () => {
    const { body } = await exportDocx();

    expect(listAttributeValues(body, 'w:bookmarkStart', 'w:name')).toEqual([
      'Item_1',
      'Text_C1_P1',
      'Photo_C1_P1',
      'Photo_C1_P2',
    ]);
  });

  it('gives every bookmark and drawing its own ID', async () => {
    const { body } = await exportDocx();

    const ids = [
      ...listAttributeValues(body, 'w:bookmarkStart', 'w:id'),
      ...listAttributeValues(body, 'wp:docPr', 'id'),
    ];
    expect(new Set(ids).size).toBe(6);
  });

  it('defines every style that the document uses', async () => {
    const { body, parts } = await exportDocx({
      report: { aiOverview: true },
      summary: { text: '- A' },
    });

    const usedIds = ['w:pStyle', 'w:rStyle', 'w:tblStyle'].flatMap((tagName) =>
      listAttributeValues(body, tagName, 'w:val'),
    );
    expect(listAttributeValues(parts['word/styles.xml'], 'w:style', 'w:styleId')).toEqual(
      expect.arrayContaining(usedIds),
    );
  });

  it("names its heading and caption styles as Word's built-in ones", async () => {
    const { parts } = await exportDocx();

    expect(listAttributeValues(parts['word/styles.xml'], 'w:name', 'w:val')).toEqual(
      expect.arrayContaining(['Title', 'heading 1', 'heading 2', 'heading 3', 'caption']),
    );
  });

  it.each(LAYOUTS)(
    'ends each cell with a paragraph in the $key layout, as Word requires',
    async ({ key }) => {
      const { body } = await exportDocx({
        entities: [buildCard({ photos: buildPhotos(4) })],
        report: { layout: key },
        missingReferences: ['C1-P1'],
      });

      const lastTagNames = listElements(body, 'w:tc').map((cell) => cell.lastChild.tagName);
      expect(new Set(lastTagNames)).toEqual(new Set(['w:p']));
    },
  );

  it('holds the target of every relationship', async () => {
    const { entries, parts } = await exportDocx({ missingReferences: ['C1-P1'] });

    const targets = listAttributeValues(
      parts['word/_rels/document.xml.rels'],
      'Relationship',
      'Target',
    );
    expect(targets.filter((target) => !entries[`word/${target}`])).toEqual([]);
    expect(targets).toContain('media/C1-P2.jpg');
  });

  it('describes each photo in its alt text', async () => {
    const { body } = await exportDocx({ text: 'A "leak" [P1]' });

    expect(listAttributeValues(body, 'wp:docPr', 'descr')).toEqual([
      'Photo C1-P1: A "leak" C1-P1',
      'Photo C1-P2',
    ]);
  });

  it('writes the title, the author and the export date as core properties', async () => {
    const { parts } = await exportDocx({ report: { title: 'Unit 3/4: roof', preparedBy: 'Dana' } });

    const values = ['dc:title', 'dc:creator', 'dcterms:created'].map(
      (tagName) => listElements(parts['docProps/core.xml'], tagName)[0].textContent,
    );
    expect(values).toEqual([
      'Unit 3/4: roof',
      'Dana',
      expect.stringMatching(/^2027-03-0\dT[\d:]{8}Z$/),
    ]);
  });

  it('acceptance check 11: holds no date in any part with timestamps off', async () => {
    const { parts } = await exportDocx({ report: { includeTimestamps: false, aiOverview: true } });

    expect(
      Object.values(parts)
        .map((part) => part.textContent)
        .join(),
    ).not.toMatch(/20\d\d|\d:\d\d/);
  });

  it('keeps the words around U+000B, U+000C and a lone surrogate', async () => {
    const { paragraphs } = await exportDocx({ text: 'one\vtwo\fthree\uD83Dfour' });

    expect(paragraphs.join('|')).toContain('|1. one|two|three four|');
  });
});
