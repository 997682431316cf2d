import fs from 'node:fs';
import { createNodeAdapters } from '../../fakes/createNodeAdapters';
import { createFaultInjector } from '../faults/createFaultInjector';
import { trackPendingCalls, waitForPendingCalls } from '../trackPendingCalls';

/**
 * Like assertRecoveryFromEachFault, for an operation that is resumable instead of atomic. Each run
 * calls the optional `prepareFakes(fakes)` on new fakes, then `runOperation` with the result of the
 * optional `startProcess(adapters)`, and last `assertResult(fakes, outcome)`.
 */
export async function runWithEachFault(mode, scenario, assertResult) {
  const { prepareFakes, startProcess = (adapters) => adapters, runOperation } = scenario;

  async function runWithFault(fault) {
    const fakes = await createNodeAdapters();
    trackPendingCalls(fakes);
    try {
      await prepareFakes?.(fakes);
      const injector = createFaultInjector(fakes);
      const subject = await startProcess(injector.adapters);
      injector.injectFault(fault);
      const outcome = await injector.runUntilKilled(runOperation(subject));
      await assertResult(fakes, outcome);
      return { outcome, writeNames: injector.getWriteNames() };
    } catch (error) {
      throw new Error(`Invalid result: writeIndex=${fault?.writeIndex}`, { cause: error });
    } finally {
      await waitForPendingCalls();
      await fakes.dispose();
    }
  }

  const { outcome, writeNames } = await runWithFault(null);
  expect(outcome.status).toBe('fulfilled');
  for (const [writeIndex, writeName] of writeNames.entries()) {
    await runWithFault({ mode, writeIndex });
    if (process.env.FAULT_LOG_PATH) {
      fs.appendFileSync(
        process.env.FAULT_LOG_PATH,
        `${expect.getState().currentTestName}: ${writeName}\n`,
      );
    }
  }
}
