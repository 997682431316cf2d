import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { buildActivity, buildCard } from '../../dev/testing/builders';
import { buildInspectionCards } from '../../dev/testing/buildInspectionCards';
import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { exportEntities } from '../../dev/testing/exportEntities';
import { readZipEntries } from '../../dev/testing/readZipEntries';
import { docxExporter } from '../../exporters/docx';
import { LAYOUTS } from '../../exporters/layout/registry';
import { itWithTestData, TEST_DATA_DIRECTORY } from './programs';
import { storeLetterhead } from './storeLetterhead';

const SCHEMAS = [
  { namePattern: /^word\/.*\.xml$/, schemaName: 'wml-entry.xsd', partCount: 7 },
  { namePattern: /\.rels$/, schemaName: 'opc-relationships.xsd', partCount: 2 },
  { namePattern: /Content_Types/, schemaName: 'opc-contentTypes.xsd', partCount: 1 },
];

itWithTestData.each(LAYOUTS)(
  'a $key DOCX with every kind of content is valid against the ECMA-376 schemas',
  async ({ key: layout }) => {
    const runtime = await createTestRuntime();
    const { files } = await exportEntities(runtime, docxExporter, {
      entities: [
        buildActivity(),
        buildCard({ text: 'تسرب pump\tone\vtwo\fthree\uD83D <b>' }),
        ...buildInspectionCards(2),
      ],
      letterhead: await storeLetterhead(runtime),
      report: { layout, aiOverview: true, preparedBy: 'Smith & Sons', photosPerRow: 3 },
      summary: { text: 'Findings\n- Leak C3-P1' },
      missingReferences: ['C3-P2'],
    });
    const entries = await readZipEntries(runtime.fileSystem, files[0].uri);

    for (const { namePattern, schemaName, partCount } of SCHEMAS) {
      const args = [
        '--nonet',
        '--noout',
        '--schema',
        path.join(TEST_DATA_DIRECTORY, 'ooxml-xsd', schemaName),
        '-',
      ];
      const messages = Object.keys(entries)
        .filter((name) => namePattern.test(name))
        .map(
          (name) => spawnSync('xmllint', args, { input: entries[name], encoding: 'utf8' }).stderr,
        );
      expect(messages).toEqual(Array(partCount).fill(expect.stringMatching(/^- validates$/m)));
    }
  },
);
