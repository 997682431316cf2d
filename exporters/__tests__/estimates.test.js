import { createNodeAdapters } from '../../dev/fakes/createNodeAdapters';
import { buildCard, DEVICE_LOCATION } from '../../dev/testing/builders';
import { createReportDocument } from '../../dev/testing/createReportDocument';
import { exportEntities } from '../../dev/testing/exportEntities';
import { getExporter } from '../registry';

let adapters;

beforeEach(async () => {
  adapters = await createNodeAdapters();
});
afterEach(() => adapters.dispose());

describe.each(['json', 'kmz', 'gis'].map(getExporter))('the $format estimate', (exporter) => {
  it.each([
    ['short', 'Seal leaks at the flange.'],
    ['long', 'Seal leaks at the flange. '.repeat(200)],
    ['CJK', '下部フランジから漏水。'.repeat(200)],
  ])('is within 20%% of the file for %s texts', async (_, text) => {
    const entities = Array.from({ length: 50 }, () => buildCard({ ...DEVICE_LOCATION, text }));

    const { document, files } = await exportEntities(adapters, exporter, { entities });

    const ratio =
      exporter.estimateByteCount(document) / adapters.fileSystem.getFileSize(files[0].uri);
    expect(Math.abs(ratio - 1)).toBeLessThan(0.2);
  });

  it('renders no card', async () => {
    const card = buildCard(DEVICE_LOCATION);
    const document = await createReportDocument(adapters.fileSystem, { entities: [card] });
    // Each format writes the tags of each card.
    const getTags = jest.fn(() => []);
    [card, document.items[0]].forEach((entity) =>
      Object.defineProperty(entity, 'tags', { get: getTags }),
    );

    exporter.estimateByteCount(document);

    expect(getTags).not.toHaveBeenCalled();
  });
});
