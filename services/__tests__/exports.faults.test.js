import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { assertRecoveryFromEachFault } from '../../dev/testing/faults/assertRecoveryFromEachFault';
import { storeSiteVisit } from '../../dev/testing/faults/storeSiteVisit';
import { listCacheFiles } from '../../dev/testing/listCacheFiles';
import { EXPORTERS } from '../../exporters/registry';
import { updateReport } from '../../storage/reports';
import { exportPacket } from '../packets/exportPacket';
import { exportReport } from '../reports/exportReport';
import { exportAllData } from '../settings/exportAllData';

jest.setTimeout(180_000);

let source;
let visit;

beforeEach(async () => {
  source = await createTestRuntime();
  visit = await storeSiteVisit(source);
});

describe.each(['reject', 'kill'])('with mode=%s at each write', (mode) => {
  /** The operation resolves to the file sizes, so an export that returns a partial file fails. */
  async function assertNoPartialExport(runExport, request) {
    // The next launch empties the cache, so the files of a failed export are listed before it.
    const remainingUris = [];
    await assertRecoveryFromEachFault(source, mode, async (runtime, fakes) => {
      const { files } = await runExport(runtime, request).catch(async (error) => {
        remainingUris.push(...(await listCacheFiles(fakes.fileSystem)));
        throw error;
      });
      return files.map((file) => runtime.fileSystem.getFileSize(file.uri));
    });
    // The image converter's temporary files can be in use by a conversion, and stay until a launch.
    expect(remainingUris.filter((uri) => !uri.includes('/ImageManipulator/'))).toEqual([]);
  }

  it.each(EXPORTERS)('leaves no partial $format export', async ({ format }) => {
    await assertNoPartialExport(exportReport, { reportId: visit.report.id, format });
  });

  it('leaves no partial JSON export with photos', async () => {
    await assertNoPartialExport(exportReport, {
      reportId: visit.report.id,
      format: 'json',
      options: { includePhotos: true },
    });
  });

  it('leaves no partial PDF export with Small photos and a KMZ', async () => {
    await updateReport(source.database, visit.report.id, { photoSize: 'small', kmz: true });

    await assertNoPartialExport(exportReport, { reportId: visit.report.id, format: 'pdf' });
  });

  it('leaves no partial packet', async () => {
    await assertNoPartialExport(exportPacket, {
      cardIds: [visit.cards[0].id],
      activityIds: [visit.activity.id],
    });
  });

  it.each([false, true])(
    'leaves no partial export of all data with includePhotos=%s',
    async (includePhotos) => {
      await assertNoPartialExport(exportAllData, { includePhotos });
    },
  );
});
