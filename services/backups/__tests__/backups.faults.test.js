import fs from 'node:fs';
import {
  backUpToDrive,
  replaceDatabaseFile,
  restoreFromPaths,
} from '../../../dev/testing/backups/backupSteps';
import { readRestorableState } from '../../../dev/testing/backups/restorableState';
import { runWithEachFault } from '../../../dev/testing/backups/runWithEachFault';
import { storeEveryField } from '../../../dev/testing/backups/storeEveryField';
import { buildPhotos } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { relaunchApp } from '../../../dev/testing/relaunchApp';
import { storeCard } from '../../../dev/testing/storeEntities';
import { getBackupState } from '../../../storage/backupState';
import { launchAfterRecovery, launchApp } from '../../launchApp';
import { openRuntime } from '../../openRuntime';
import { addRecoveredPhotos, listRecoveredPhotos } from '../recoveredPhotos';

jest.setTimeout(180_000);

const PHOTO_SIZE = { width: 64, height: 48 };

let source;

beforeEach(async () => {
  source = await createTestRuntime();
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

/** Gives `fakes` the files and labels of `source`, with `databaseBytes` as the database file. */
async function copySource(fakes, databaseBytes = source.adapters.database.exportBytes()) {
  await replaceDatabaseFile(fakes, databaseBytes);
  fs.cpSync(
    new URL(source.fileSystem.documentDirectory),
    new URL(fakes.fileSystem.documentDirectory),
    { recursive: true },
  );
  fakes.keyValueStore = source.keyValueStore;
}

describe.each(['reject', 'kill'])('with mode=%s at each write', (mode) => {
  describe('of a second backup', () => {
    let previousState;
    let currentState;
    let drivePath;
    let scenario;

    beforeEach(async () => {
      const firstDrivePath = source.externalStorage.createDrive();
      await storeEveryField(source);
      await backUpToDrive(source, firstDrivePath);
      previousState = await readRestorableState(source);
      await storeCard(source, { photos: buildPhotos(1, PHOTO_SIZE) });
      currentState = await readRestorableState(source);
      scenario = {
        async prepareFakes(fakes) {
          await copySource(fakes);
          drivePath = fakes.externalStorage.createDrive();
          fs.cpSync(firstDrivePath, drivePath, { recursive: true });
        },
        startProcess: openRuntime,
        runOperation: (runtime) => backUpToDrive(runtime, drivePath),
      };
    });

    async function restoreOnNewPhone() {
      const runtime = await createTestRuntime();
      await restoreFromPaths(runtime, [drivePath]);
      return readRestorableState(runtime);
    }

    it('leaves the previous or the new backup restorable, and records only a complete one', async () => {
      await runWithEachFault(mode, scenario, async (fakes) => {
        const { changedCardCount } = await getBackupState((await openRuntime(fakes)).database);
        const expectedStates =
          changedCardCount === 0 ? [currentState] : [previousState, currentState];

        expect(expectedStates).toContainEqual(await restoreOnNewPhone());
      });
    });

    it('is completed by the next backup', async () => {
      await runWithEachFault(mode, scenario, async (fakes) => {
        await backUpToDrive(await openRuntime(fakes), drivePath);

        expect(await restoreOnNewPhone()).toEqual(currentState);
      });
    });
  });

  it('completes an interrupted restore with the next one', async () => {
    const drivePath = source.externalStorage.createDrive();
    await storeEveryField(source);
    await backUpToDrive(source, drivePath);
    const expectedState = await readRestorableState(source);
    const scenario = {
      startProcess: openRuntime,
      runOperation: (runtime) => restoreFromPaths(runtime, [drivePath]),
    };

    await runWithEachFault(mode, scenario, async (fakes, outcome) => {
      const { runtime } = await relaunchApp(fakes);
      if (outcome?.status !== 'fulfilled') {
        await restoreFromPaths(runtime, [drivePath]);
      }

      expect(await readRestorableState(runtime)).toEqual(expectedState);
    });
  });

  describe('of a database recovery', () => {
    beforeEach(() => storeCard(source, { photos: buildPhotos(2, PHOTO_SIZE) }));

    it.each([
      ['a zero-byte database', new Uint8Array(0), launchApp],
      ['a database that cannot be opened', new Uint8Array(8192).fill(7), launchAfterRecovery],
    ])('loses no photo of %s', async (_, databaseBytes, launch) => {
      const scenario = {
        prepareFakes: (fakes) => copySource(fakes, databaseBytes),
        runOperation: (adapters) => launch(adapters, jest.fn()),
      };

      await runWithEachFault(mode, scenario, async (fakes) => {
        const { launchTasks } = await relaunchApp(fakes).catch(() =>
          launchAfterRecovery(fakes, jest.fn()),
        );
        await launchTasks;

        expect(await listRecoveredPhotos(fakes.fileSystem)).toHaveLength(2);
      });
    });

    it('adds each recovered photo exactly once', async () => {
      const scenario = {
        prepareFakes: (fakes) => copySource(fakes, new Uint8Array(0)),
        startProcess: async (adapters) => (await relaunchApp(adapters)).runtime,
        runOperation: (runtime) => addRecoveredPhotos(runtime),
      };

      await runWithEachFault(mode, scenario, async (fakes) => {
        const { runtime } = await relaunchApp(fakes);
        await addRecoveredPhotos(runtime);

        const { rows, hashesByPath } = await readRestorableState(runtime);
        expect(rows.photos).toMatchObject([{ status: 'ready' }, { status: 'ready' }]);
        expect(Object.keys(hashesByPath).sort()).toEqual(
          rows.photos.map(({ id }) => `photos/${id}/full.jpg`),
        );
      });
    });
  });
});
