import fc from 'fast-check';
import { createNodeAdapters } from '../../dev/fakes/createNodeAdapters';
import {
  buildActivity,
  buildCard,
  buildEvent,
  buildPhotos,
  DEVICE_LOCATION,
} from '../../dev/testing/builders';
import { exportEntities } from '../../dev/testing/exportEntities';
import { listElements, parseXml } from '../../dev/testing/parseXml';
import { readDocx } from '../../dev/testing/readDocx';
import { readJsonFile } from '../../dev/testing/readFiles';
import { readKmz } from '../../dev/testing/readKmz';
import { readZipEntries } from '../../dev/testing/readZipEntries';
import { EXPORTERS } from '../registry';

jest.setTimeout(180_000);

const SPECIAL_FRAGMENTS = [
  '&',
  '<b>',
  '"',
  "'",
  ']]>',
  '&amp;',
  '$&',
  '</w:t>',
  '<!--',
  '/',
  '%',
  '\r\n',
  '\t',
  '\v',
  '\f',
  '\0',
  '\uD83D',
  '\uDD27',
  '\uFFFF',
  'تسرب',
  '漏水',
  '🔧',
  ' ',
];

const arbitraryText = fc
  .array(
    fc.oneof(fc.constantFrom(...SPECIAL_FRAGMENTS), fc.string({ unit: 'grapheme', maxLength: 4 })),
    { minLength: 8, maxLength: 20 },
  )
  .map((fragments) => fragments.join(''));

let adapters;

// Each returns the text of the first card, possibly with surrounding text.
const TEXT_READERS = {
  // The text of the PDF itself depends on the installed fonts. e2e/readers checks it with poppler.
  async pdf() {
    const { html } = adapters.pdfRenderer.renderPdf.mock.lastCall[0];
    return listElements(parseXml(html), 'main')[0].textContent;
  },
  docx: async (uri) => (await readDocx(adapters.fileSystem, uri)).paragraphs.join(''),
  json: async (uri) => (await readJsonFile(adapters.fileSystem, uri)).cards[0].text,
  kmz: async (uri) => (await readKmz(adapters.fileSystem, uri)).placemarks[0].data.text,
  async gis(uri) {
    const entries = await readZipEntries(adapters.fileSystem, uri);
    return JSON.parse(entries['observations.geojson']).features[0].properties.text;
  },
};

beforeAll(async () => {
  adapters = await createNodeAdapters();
  jest.spyOn(adapters.pdfRenderer, 'renderPdf');
});
afterAll(() => adapters.dispose());

function removeInvisibleCharacters(text) {
  return Array.from(text)
    .filter((character) => !/[\s\p{C}]/u.test(character))
    .join('');
}

/** Returns the options of exportEntities with `text` in every text field and label. */
function buildOptions(text) {
  const names = { groupName: text, subgroupName: text };
  return {
    entities: [
      buildCard({
        ...names,
        ...DEVICE_LOCATION,
        text: `start${text}end [P1]`,
        tags: [text],
        photos: buildPhotos(1),
      }),
      buildActivity({ ...names, title: text, events: [buildEvent({ note: text })] }),
    ],
    report: { title: text, preparedBy: text, preparedFor: text, aiOverview: true },
    summary: { text },
    labels: { group: text, subgroup: text },
  };
}

it.each(EXPORTERS)(
  '$format stays well-formed and keeps the characters of any text',
  async (exporter) => {
    const property = fc.asyncProperty(arbitraryText, async (text) => {
      const [{ uri }] = (await exportEntities(adapters, exporter, buildOptions(text))).files;
      const exportedText = await TEXT_READERS[exporter.format](uri).finally(() =>
        adapters.fileSystem.deleteEntry(uri),
      );

      expect(removeInvisibleCharacters(exportedText)).toContain(
        removeInvisibleCharacters(`start${text}end`),
      );
    });

    await fc.assert(property, { seed: 20270301, numRuns: exporter.format === 'pdf' ? 12 : 40 });
  },
);
