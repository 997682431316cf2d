import { buildEvent, buildPhotos, DEVICE_LOCATION } from '../../dev/testing/builders';
import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { listCacheFiles } from '../../dev/testing/listCacheFiles';
import { storeActivity, storeCard, storeReport } from '../../dev/testing/storeEntities';
import { getPhotoDirectoryUri } from '../../models/photos/photo';
import { estimateReportExport } from '../../services/reports/estimateReportExport';
import { exportReport } from '../../services/reports/exportReport';
import { EXPORTERS, getExporter } from '../registry';

describe('getExporter', () => {
  it('throws for an unknown format', () => {
    expect(() => getExporter('xls')).toThrow('format=xls');
  });
});

describe.each(EXPORTERS)('the contract of the $format exporter', (exporter) => {
  let runtime;
  let card;
  let request;

  beforeEach(async () => {
    runtime = await createTestRuntime();
    card = await storeCard(runtime, { ...DEVICE_LOCATION, photos: buildPhotos(2) });
    const activity = await storeActivity(runtime, {
      events: [buildEvent({ photos: buildPhotos(1) })],
    });
    const report = await storeReport(runtime, [card, activity], { title: 'Unit 3/4: roof #2 50%' });
    request = { reportId: report.id, format: exporter.format, options: { includePhotos: true } };
  });

  it('is found by its format', () => {
    expect(getExporter(exporter.format)).toBe(exporter);
  });

  it('has a label and a description', () => {
    expect(exporter).toMatchObject({ label: expect.any(String), description: expect.any(String) });
  });

  it('returns files with a safe, dated name and a MIME type', async () => {
    const { files } = await exportReport(runtime, request);

    expect(files).toMatchObject([
      {
        name: expect.stringMatching(/^Unit 3-4 roof #2 50% \d{4}-\d\d-\d\d[\w ]*\.\w+$/),
        mimeType: expect.stringMatching(/^application\//),
      },
    ]);
  });

  it('leaves only the files that it returns', async () => {
    const { files } = await exportReport(runtime, request);

    expect(await listCacheFiles(runtime.fileSystem)).toEqual(files.map((file) => file.uri));
  });

  it('estimates its size within a factor of 2', async () => {
    const { formats } = await estimateReportExport(runtime, request);
    const { files } = await exportReport(runtime, request);

    const ratio = formats[exporter.format].byteCount / files[0].byteCount;
    expect(ratio).toBeGreaterThan(0.5);
    expect(ratio).toBeLessThan(2);
  });

  it('reports progress that never decreases and ends at 1', async () => {
    const fractions = [];

    await exportReport(runtime, { ...request, onProgress: (fraction) => fractions.push(fraction) });

    expect(fractions).toEqual(fractions.toSorted((left, right) => left - right));
    expect(fractions[0]).toBeLessThan(1);
    expect(fractions.at(-1)).toBe(1);
  });

  it('leaves no file when it is cancelled', async () => {
    const controller = new AbortController();

    const result = exportReport(runtime, {
      ...request,
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
    expect(await listCacheFiles(runtime.fileSystem)).toEqual([]);
  });

  it.each([0, 0.5, 0.99])(
    'leaves no file when the disk fills up at %d of its size',
    async (fraction) => {
      const { fileSystem } = runtime;
      const [file] = (await exportReport(runtime, request)).files;
      await fileSystem.deleteEntry(file.uri);
      fileSystem.setAvailableBytes(Math.floor(file.byteCount * fraction));
      // The check before the first write passes.
      jest.spyOn(fileSystem, 'getAvailableBytes').mockReturnValueOnce(Infinity);

      await expect(exportReport(runtime, request)).rejects.toThrow('Not enough space');
      expect(await listCacheFiles(fileSystem)).toEqual([]);
    },
  );

  it('exports without a missing photo, and names it', async () => {
    await runtime.fileSystem.deleteEntry(
      getPhotoDirectoryUri(runtime.fileSystem, card.photos[1].id),
    );

    const { files } = await exportReport(runtime, request);

    expect(files).toHaveLength(1);
    expect(files[0].omissions).toContain(
      '1 photo is missing or not ready, and can’t be exported: C1-P2.',
    );
  });

  it('rejects a report with no cards, and writes no file', async () => {
    const { id: reportId } = await storeReport(runtime, []);

    await expect(exportReport(runtime, { ...request, reportId })).rejects.toThrow('has no cards');
    expect(await listCacheFiles(runtime.fileSystem)).toEqual([]);
  });
});
