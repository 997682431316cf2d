import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { buildEvent, buildPhoto } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { readPixels } from '../../../dev/testing/readPixels';
import { storeActivity, storeCard, storeReport } from '../../../dev/testing/storeEntities';
import { getPhotoUri } from '../../../models/photos/photo';
import { storePhotoEdits } from '../../../storage/photos';
import { prepareReportPhotos } from '../repairPhotos';

const ARROW = { type: 'arrow', x1: 0.1, y1: 0.1, x2: 0.7, y2: 0.4 };

let runtime;
let photo;
let report;

beforeEach(async () => {
  runtime = await createTestRuntime();
  photo = buildPhoto();
  report = await storeReport(runtime, [await storeCard(runtime, { photos: [photo] })]);
});

const getPath = (rendition) => fileURLToPath(getPhotoUri(runtime.fileSystem, photo.id, rendition));
const truncateFile = (path) => fs.truncateSync(path, Math.floor(fs.statSync(path).size / 2));
const storeArrow = () => storePhotoEdits(runtime.database, { [photo.id]: { markup: [ARROW] } });

describe('prepareReportPhotos', () => {
  it.each([
    ['missing', 'thumbnail', fs.rmSync],
    ['missing', 'report', fs.rmSync],
    ['truncated', 'thumbnail', truncateFile],
    ['truncated', 'report', truncateFile],
  ])('rebuilds a %s %s rendition', async (name, rendition, corruptFile) => {
    corruptFile(getPath(rendition));

    await prepareReportPhotos(runtime, report.id);

    expect(await readPixels(getPath(rendition))).toMatchObject({ width: 320, height: 240 });
  });

  it('rebuilds a rendition of an event photo', async () => {
    photo = buildPhoto();
    const activity = await storeActivity(runtime, { events: [buildEvent({ photos: [photo] })] });
    report = await storeReport(runtime, [activity]);
    fs.rmSync(getPath('report'));

    await prepareReportPhotos(runtime, report.id);

    expect(fs.existsSync(getPath('report'))).toBe(true);
  });

  it('decodes no intact photo', async () => {
    const writeJpeg = jest.spyOn(runtime.imageProcessor, 'writeJpeg');

    await prepareReportPhotos(runtime, report.id);

    expect(writeJpeg).not.toHaveBeenCalled();
  });

  it('draws markup that a killed process stored but did not draw', async () => {
    await storeArrow();

    await prepareReportPhotos(runtime, report.id);

    expect((await readPixels(getPath('report'))).getColor(0.68, 0.39)).toBe('red');
  });

  it('rejects on a full disk, so that no export shows outdated markup', async () => {
    await storeArrow();
    runtime.fileSystem.setAvailableBytes(0);

    await expect(prepareReportPhotos(runtime, report.id)).rejects.toThrow('Not enough space');
  });

  it.each([
    ['is truncated', () => truncateFile(getPath('full'))],
    ['cannot be decoded', () => runtime.imageProcessor.failNextDecodes(Infinity)],
  ])('deletes a truncated rendition if the original %s', async (name, corruptOriginal) => {
    truncateFile(getPath('report'));
    corruptOriginal();
    jest.spyOn(console, 'error').mockImplementation();

    await prepareReportPhotos(runtime, report.id);

    expect(fs.existsSync(getPath('report'))).toBe(false);
  });

  describe('with new markup on a truncated original', () => {
    beforeEach(async () => {
      truncateFile(getPath('full'));
      await storeArrow();
    });

    it('keeps the last complete copy', async () => {
      const reportBytes = fs.readFileSync(getPath('report'));

      await prepareReportPhotos(runtime, report.id);

      expect(fs.readFileSync(getPath('report'))).toEqual(reportBytes);
    });

    it('reports that the markup is not drawn', async () => {
      const onError = jest.fn();
      runtime.backgroundErrors.addListener(onError);

      await prepareReportPhotos(runtime, report.id);

      expect(onError.mock.lastCall[0].message).toContain('original of photo P1 is damaged');
    });
  });
});
