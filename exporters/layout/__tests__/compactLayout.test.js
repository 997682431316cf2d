import { buildCard, buildPhoto, buildPhotos } from '../../../dev/testing/builders';
import { buildTestLayout, listPrintedTexts } from '../../../dev/testing/buildTestLayout';

const report = { layout: 'compact' };

/** Returns the blocks under the heading of `buildCard(overrides)`. */
async function listCardBlocks(overrides) {
  const { blocks } = await buildTestLayout([buildCard(overrides)], { report });
  return blocks.slice(blocks.findIndex((block) => block.style === 'Heading3') + 1);
}

describe('compactLayout', () => {
  it.each([1, 2, 3, 4])('puts short text beside %i photos in one row', async (photoCount) => {
    const blocks = await listCardBlocks({
      text: 'Leak\nReplace it.',
      photos: buildPhotos(photoCount),
    });

    expect(blocks.map((row) => row.cells[0].blocks[0].style)).toEqual(['BodyText']);
  });

  it('continues twelve photos in rows below the text', async () => {
    const [, ...photoRows] = await listCardBlocks({ photos: buildPhotos(12) });

    expect(photoRows.map((row) => row.cells.length)).toEqual([3, 3, 3, 1]);
  });

  it('puts long text above its photos, where a page break can split it', async () => {
    const blocks = await listCardBlocks({ text: 'word '.repeat(1000), photos: buildPhotos(1) });

    expect(blocks.map((block) => block.style)).toEqual(['BodyText', 'Details', 'CompactRows']);
  });

  it('prints the ID and the caption under a photo, and no span', async () => {
    const photos = [buildPhoto(), buildPhoto({ shortId: 2, caption: 'From below' })];
    const card = buildCard({ text: 'Leak\nIt drips [P1].', photos });

    expect(await listPrintedTexts(/Caption/, [card], { report })).toEqual([
      'C1-P1',
      'C1-P2  From below',
    ]);
  });
});
