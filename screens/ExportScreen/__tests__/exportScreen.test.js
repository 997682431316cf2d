import { screen } from '@testing-library/react-native';
import { buildPhotos, DEVICE_LOCATION } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { listCacheFiles } from '../../../dev/testing/listCacheFiles';
import { readZipEntries } from '../../../dev/testing/readZipEntries';
import { advanceTime, pressBack, pressControl } from '../../../dev/testing/renderApp';
import {
  exportFormat,
  getLastSharedUri,
  openStoredReport,
  setSwitch,
} from '../../../dev/testing/reportSteps';
import { storeCard } from '../../../dev/testing/storeEntities';
import { getPhotoDirectoryUri, getPhotoUri } from '../../../models/photos/photo';
import { getReport } from '../../../storage/reports';
import { updateSettings } from '../../../storage/settings';

const JPEG_END_MARKER = Buffer.from([0xff, 0xd9]);
const ADVISORY_PATTERN = /Auto-Attach GPS is off/;

let runtime;
let card;

beforeEach(async () => {
  runtime = await createTestRuntime();
  card = await storeCard(runtime, { ...DEVICE_LOCATION, photos: buildPhotos(1) });
});

async function openExportScreen(overrides, entities = [card]) {
  const reportFields = { title: 'Roof', includeTimestamps: false, ...overrides };
  const report = await openStoredReport(runtime, entities, reportFields);
  await pressControl('Export');
  return report;
}

function getReportRenditionUri() {
  return getPhotoUri(runtime.fileSystem, card.photos[0].id, 'report');
}

describe('a finished export', () => {
  it('lists the file with its size', async () => {
    await openExportScreen();

    await exportFormat('DOCX');

    expect(screen.getByText('Roof.docx')).toBeVisible();
    expect(screen.getByText(/^\d+ kB$/)).toBeVisible();
  });

  it('previews the file that it shared', async () => {
    await openExportScreen();
    await exportFormat('DOCX');

    await pressControl('Preview Roof.docx');

    expect(runtime.sharing.getPreviewedFiles()).toMatchObject([{ uri: getLastSharedUri(runtime) }]);
  });

  it('shares one of several files only on request', async () => {
    await openExportScreen({ kmz: true });
    await exportFormat('DOCX');

    await pressControl('Share Roof.kmz');

    expect(runtime.sharing.getSharedFiles()).toMatchObject([
      { uri: expect.stringMatching(/\.kmz$/) },
    ]);
  });

  it('holds the photos of a JSON export with "Include photos"', async () => {
    await openExportScreen();
    await pressControl('JSON', 'radio');
    await setSwitch('Include photos', true);

    await exportFormat('JSON');

    const entries = await readZipEntries(runtime.fileSystem, getLastSharedUri(runtime));
    expect(Object.keys(entries)).toContain(`photos/${card.photos[0].id}.jpg`);
  });

  it('names a missing photo in a notice that stays', async () => {
    await runtime.fileSystem.deleteEntry(
      getPhotoDirectoryUri(runtime.fileSystem, card.photos[0].id),
    );
    await openExportScreen();

    await exportFormat('DOCX');
    await advanceTime(60_000);

    expect(screen.getByText(/^1 photo is missing.*C1-P1/)).toBeVisible();
  });

  it('holds a photo whose report rendition was missing', async () => {
    await runtime.fileSystem.deleteEntry(getReportRenditionUri());
    await openExportScreen();

    await exportFormat('DOCX');

    const entries = await readZipEntries(runtime.fileSystem, getLastSharedUri(runtime));
    expect(Object.keys(entries)).toContain('word/media/C1-P1.jpg');
  });

  it('shows why it skipped a mapping format', async () => {
    await openExportScreen({ kmz: true }, [await storeCard(runtime)]);

    await exportFormat('DOCX');

    expect(screen.getByText(/No card in this report has GPS/)).toBeVisible();
  });
});

describe('a failed export', () => {
  it('keeps "Not enough space" on screen', async () => {
    await openExportScreen();
    runtime.fileSystem.setAvailableBytes(0);

    await exportFormat('DOCX');
    await advanceTime(60_000);

    expect(screen.getByRole('alert', { name: 'Not enough space' })).toBeVisible();
  });

  it('shows an error when the report has no cards', async () => {
    await openExportScreen({}, []);

    await exportFormat('PDF');

    expect(screen.getByText(/This report has no cards/)).toBeVisible();
  });
});

describe('a running export', () => {
  beforeEach(async () => {
    runtime.pdfRenderer.renderPdf = () => new Promise(() => {});
    await openExportScreen();
    await pressControl('Export PDF');
    await screen.findByRole('progressbar');
  });

  it('ends on Cancel without a file', async () => {
    await pressControl('Cancel');

    expect(screen.queryByRole('progressbar')).toBeNull();
    expect(await listCacheFiles(runtime.fileSystem)).toEqual([]);
  });

  it('ends when the screen closes', async () => {
    const releaseWakeLock = jest.spyOn(runtime.wakeLock, 'releaseWakeLock');

    await pressBack();

    expect(releaseWakeLock).toHaveBeenCalledTimes(1);
  });
});

describe('an estimate above 18 MB', () => {
  it('offers Small photos with their estimate, in one tap', async () => {
    card = await storeCard(runtime, { photos: buildPhotos(1, { width: 1280, height: 960 }) });
    await runtime.fileSystem.deleteEntry(getReportRenditionUri());
    const bytes = Buffer.concat([Buffer.alloc(19_000_000), JPEG_END_MARKER]);
    await runtime.fileSystem.writeBytes(getReportRenditionUri(), bytes);
    const report = await openExportScreen();
    await screen.findByText('This file may be too large to e-mail.');

    await pressControl(/^Use Small photos \(about \d\.\d MB\)$/);

    expect((await getReport(runtime.database, report.id)).photoSize).toBe('small');
    expect(screen.queryByText(/too large to e-mail/)).toBeNull();
  });
});

describe('a geo-export', () => {
  it('shows a notice that it holds cards only', async () => {
    await openExportScreen();

    await pressControl('GIS bundle', 'radio');

    expect(screen.getByText('Geo-exports hold cards only.')).toBeVisible();
  });

  it('has no advisory with Auto-Attach GPS on', async () => {
    await openExportScreen();

    await exportFormat('KMZ');

    expect(screen.queryByText(ADVISORY_PATTERN)).toBeNull();
  });

  describe('with Auto-Attach GPS off', () => {
    beforeEach(async () => {
      await updateSettings(runtime.database, { autoAttachGps: false });
      await openExportScreen();
      await exportFormat('JSON');
      await exportFormat('KMZ');
    });

    it('is followed by an advisory', () => {
      expect(screen.getByText(ADVISORY_PATTERN)).toBeVisible();
    });

    it('links to Settings', async () => {
      await pressControl('Open Settings');

      expect(await screen.findByLabelText('Auto-Attach GPS')).toBeVisible();
    });

    it('has no advisory the second time', async () => {
      await exportFormat('GIS bundle');

      expect(screen.queryByText(ADVISORY_PATTERN)).toBeNull();
    });
  });
});
