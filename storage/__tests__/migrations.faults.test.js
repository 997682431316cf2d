import { createNodeAdapters } from '../../dev/fakes/createNodeAdapters';
import { corruptRootPage } from '../../dev/testing/corruptRootPage';
import { createReleaseAdapters } from '../../dev/testing/createReleaseAdapters';
import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { createFaultInjector } from '../../dev/testing/faults/createFaultInjector';
import { assertIntegrity, readStoredState } from '../../dev/testing/faults/readStoredState';
import { relaunchApp } from '../../dev/testing/relaunchApp';
import { searchIds } from '../../dev/testing/searchIds';
import { storeCollidingNames } from '../../dev/testing/storeCollidingNames';
import { storeCard } from '../../dev/testing/storeEntities';
import { openRuntime } from '../../services/openRuntime';

/** Upgrades from release 1.0.0 with `fault`, and returns the state after the next launch. */
async function upgradeAndRelaunch(fault) {
  const fakes = await createReleaseAdapters('1.0.0');
  await storeCollidingNames(fakes.database);
  const injector = createFaultInjector(fakes);
  injector.injectFault(fault);
  await injector.runUntilKilled(openRuntime(injector.adapters));

  await createTestRuntime(fakes);
  const { runtime } = await relaunchApp(fakes);
  await assertIntegrity(runtime);
  return { state: await readStoredState(runtime), writeNames: injector.getWriteNames() };
}

/** Searches the database file `databaseBytes` with `fault`, and again after the next launch. */
async function searchAndRelaunch(databaseBytes, query, fault) {
  const fakes = await createNodeAdapters({ databaseBytes });
  const injector = createFaultInjector(fakes);
  const runtime = await openRuntime(injector.adapters);
  injector.injectFault(fault);
  await injector.runUntilKilled(searchIds(runtime, query));

  const ids = await searchIds(await createTestRuntime(fakes), query);
  return { ids, writeNames: injector.getWriteNames() };
}

afterEach(() => jest.restoreAllMocks());

describe.each(['kill', 'reject'])('with mode=%s at each write', (mode) => {
  it('migrates release 1.0.0 to the same data as without a fault', async () => {
    const { state: expectedState, writeNames } = await upgradeAndRelaunch(null);
    expect(writeNames).toContain('DELETE FROM groups');

    for (const writeIndex of writeNames.keys()) {
      const { state } = await upgradeAndRelaunch({ mode, writeIndex });

      expect({ writeIndex, state }).toEqual({ writeIndex, state: expectedState });
    }
  });

  it('completes an interrupted rebuild of the search index', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const source = await createTestRuntime();
    const card = await storeCard(source, { text: 'Turbine' });
    const databaseBytes = await corruptRootPage(source.adapters.database, 'search_index_data');
    const { writeNames } = await searchAndRelaunch(databaseBytes, 'turbine', null);
    expect(writeNames).toContain('VACUUM');

    for (const writeIndex of writeNames.keys()) {
      const { ids } = await searchAndRelaunch(databaseBytes, 'turbine', { mode, writeIndex });

      expect({ writeIndex, ids }).toEqual({ writeIndex, ids: [card.id] });
    }
  });
});
