import fs from 'node:fs';
import path from 'node:path';
import { replaceDatabaseFile } from '../../dev/testing/backups/backupSteps';
import { buildCard, buildPhotos } from '../../dev/testing/builders';
import { captureCard } from '../../dev/testing/captureCard';
import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { openEntityPacket, writeInboxFile } from '../../dev/testing/packets';
import { relaunchApp } from '../../dev/testing/relaunchApp';
import { waitForPendingCalls } from '../../dev/testing/trackPendingCalls';
import { getPhotoUri } from '../../models/photos/photo';
import { countCards } from '../../storage/cards';
import { getDraft } from '../../storage/draft';
import { openDraft } from '../cards/drafts';
import { launchApp } from '../launchApp';
import { importPacket } from '../packets/importPacket';
import { addDraftPhotos } from '../photos/draftPhotos';
import { createSpaceReserve } from '../spaceReserve';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

afterEach(() => jest.restoreAllMocks());

describe('a second launch in the same process', () => {
  const launchInSameProcess = () => launchApp(runtime.adapters, runtime.backgroundErrors.emit);

  it('reuses the connection of a launch that failed', async () => {
    const openConnection = jest.spyOn(runtime.adapters.database, 'openConnection');
    jest.spyOn(runtime.linking, 'getInitialUrl').mockRejectedValueOnce(new Error('No activity'));
    await expect(launchInSameProcess()).rejects.toThrow('No activity');

    const { launchTasks } = await launchInSameProcess();
    await launchTasks;

    expect(openConnection).toHaveBeenCalledTimes(1);
  });

  it('keeps the photos of an import that is running', async () => {
    const { runtime: firstRuntime } = await launchInSameProcess();
    const photos = buildPhotos(1);
    const packet = await openEntityPacket(firstRuntime, [buildCard({ photos })]);
    const { writeJpeg } = runtime.imageProcessor;
    let secondLaunch;
    jest.spyOn(runtime.imageProcessor, 'writeJpeg').mockImplementationOnce(async (request) => {
      secondLaunch = await launchInSameProcess();
      return writeJpeg(request);
    });

    await importPacket(firstRuntime, packet);
    await secondLaunch.launchTasks;

    const uri = getPhotoUri(runtime.fileSystem, photos[0].id, 'full');
    expect(runtime.fileSystem.getFileSize(uri)).toBeGreaterThan(0);
  });
});

describe('a failing launch task', () => {
  it('is logged and not shown', async () => {
    const error = new Error('Permission denied');
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(runtime.fileSystem, 'deleteEntry').mockRejectedValue(error);

    const { errorMessages } = await relaunchApp(runtime.adapters);

    expect(errorMessages).toEqual([]);
    expect(logError).toHaveBeenCalledWith(error);
  });

  it('does not repeat the message about a camera photo that cannot be decoded', async () => {
    runtime.imagePicker.queuePhotos([{ bytes: new Uint8Array([1, 2, 3]) }]);
    await captureCard(runtime, { photoCount: 1 });
    await waitForPendingCalls();

    expect(await relaunchApp(runtime.adapters)).toMatchObject({ errorMessages: [] });
  });
});

describe('camera recovery', () => {
  beforeEach(async () => {
    const cardId = await openDraft(runtime, null);
    runtime.imagePicker.keepCameraOpen();
    addDraftPhotos(runtime, cardId, 'camera');
    await waitForPendingCalls();
  });

  it('succeeds at the next launch after it failed', async () => {
    jest.spyOn(runtime.fileSystem, 'copyFile').mockRejectedValueOnce(new Error('I/O error'));
    expect(await relaunchApp(runtime.adapters)).toMatchObject({ errorMessages: ['I/O error'] });

    await relaunchApp(runtime.adapters);

    expect(await getDraft(runtime.database)).toMatchObject({ photos: [{ status: 'ready' }] });
  });

  it('dates a photo without EXIF at cameraLaunchedAt', async () => {
    const { cameraLaunchedAt } = await getDraft(runtime.database);

    await relaunchApp(runtime.adapters);

    expect(await getDraft(runtime.database)).toMatchObject({
      photos: [{ takenAt: cameraLaunchedAt }],
    });
  });
});

it('keeps the Inbox file that launched the app', async () => {
  const uri = await writeInboxFile(runtime, new Uint8Array(1));
  jest.spyOn(runtime.linking, 'getInitialUrl').mockResolvedValue(uri);

  await relaunchApp(runtime.adapters);

  expect(runtime.fileSystem.getFileSize(uri)).toBe(1);
});

describe('a launch whose migration needs space', () => {
  it('releases the reserve file on a full disk', async () => {
    const { adapters, fileSystem } = await createTestRuntime();
    await createSpaceReserve(adapters);
    await replaceDatabaseFile(
      adapters,
      fs.readFileSync(path.join(__dirname, '../../dev/testing/releases/1.0.0/field-notes.db')),
    );
    const connection = await adapters.database.openConnection();
    const executeScript = async (sql) => {
      if (sql === 'COMMIT' && fileSystem.getAvailableBytes() === 0) {
        throw new Error('database or disk is full');
      }
      await connection.executeScript(sql);
    };
    adapters.database.openConnection = async () => ({ ...connection, executeScript });
    fileSystem.setAvailableBytes(0);

    const { runtime: newRuntime } = await relaunchApp(adapters);

    expect(await countCards(newRuntime.database)).toBe(3);
  });
});
