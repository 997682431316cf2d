import fs from 'node:fs';
import { PDFDocument } from '@cantoo/pdf-lib';
import { cancelAllLocationRequests } from '../../../services/location/locationRequests';
import { createNodeAdapters } from '../../fakes/createNodeAdapters';
import { createFakePdfRenderer } from '../../fakes/shared/createFakePdfRenderer';
import { relaunchApp } from '../relaunchApp';
import { waitForPendingCalls } from '../trackPendingCalls';
import { createFaultInjector } from './createFaultInjector';
import { assertIntegrity, maskNewValues, readStoredState } from './readStoredState';

/**
 * Runs `operation(runtime, fakes)` on a copy of the data of `source`, a test runtime, once for each
 * write that it makes, with that write failing in `mode`. Each run ends with a new launch.
 *
 * Asserts that the data is then intact, and equal to that before or after a run without a fault. If
 * `operation` resolved, both its value and the data must be those of the run without a fault.
 * Returns `{ writeName, isApplied }` for each run.
 */
export async function assertRecoveryFromEachFault(source, mode, operation) {
  await waitForPendingCalls();
  const initialState = await readStoredState(source);
  const runOnCopy = async (runOperation, fault) => {
    const run = await runAndRelaunch(source, runOperation, fault);
    return { ...run, state: maskNewValues(run.state, initialState) };
  };
  const idleRun = await runOnCopy(async () => {}, null);
  const successfulRun = await runOnCopy(operation, null);
  expect(idleRun.state).toEqual(maskNewValues(initialState, initialState));
  expect(successfulRun.outcome).toEqual({
    status: 'fulfilled',
    value: successfulRun.outcome.value,
  });

  const results = [];
  for (const [writeIndex, writeName] of successfulRun.writeNames.entries()) {
    try {
      const { outcome, state, writeNames } = await runOnCopy(operation, { mode, writeIndex });
      const isApplied = JSON.stringify(state) === JSON.stringify(successfulRun.state);
      expect(writeNames.length).toBeGreaterThan(writeIndex);
      if (outcome?.status === 'fulfilled') {
        expect({ outcome, state }).toEqual({
          outcome: successfulRun.outcome,
          state: successfulRun.state,
        });
      } else if (!isApplied) {
        expect(state).toEqual(idleRun.state);
      }
      results.push({ writeName, isApplied });
    } catch (error) {
      throw new Error(`Invalid result: writeIndex=${writeIndex}, writeName=${writeName}`, {
        cause: error,
      });
    }
  }
  if (process.env.FAULT_LOG_PATH) {
    const lines = results.map(
      ({ writeName }) => `${expect.getState().currentTestName}: ${writeName}\n`,
    );
    fs.appendFileSync(process.env.FAULT_LOG_PATH, lines.join(''));
  }
  return results;
}

async function runAndRelaunch(source, operation, fault) {
  const fakes = await copyFakes(source);
  try {
    const injector = createFaultInjector(fakes);
    const { runtime } = await relaunchApp(injector.adapters);
    injector.injectFault(fault);
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
    const outcome = await injector.runUntilKilled(operation(runtime, fakes));
    cancelAllLocationRequests(runtime);
    // The timers of a killed process never fire.
    setTimeoutSpy.mock.results.forEach(({ value }) => clearTimeout(value));
    setTimeoutSpy.mockRestore();

    const { runtime: nextRuntime, errorMessages } = await relaunchApp(fakes);
    expect(errorMessages).toEqual([]);
    await assertIntegrity(nextRuntime);
    const state = await readStoredState(nextRuntime);
    return { outcome, state, writeNames: injector.getWriteNames() };
  } finally {
    await fakes.dispose();
  }
}

async function copyFakes({ adapters, fileSystem }) {
  const fakes = await createNodeAdapters({ databaseBytes: adapters.database.exportBytes() });
  fs.cpSync(new URL(fileSystem.documentDirectory), new URL(fakes.fileSystem.documentDirectory), {
    recursive: true,
  });
  return { ...fakes, pdfRenderer: createFakePdfRenderer(fakes.fileSystem, printPlaceholders) };
}

/** Replaces Chromium, which is too slow for one run per write. It draws only the placeholders. */
async function printPlaceholders({ html }) {
  const pdf = await PDFDocument.create();
  html.match(/<aside>/g).forEach(() => pdf.addPage().drawRectangle());
  const page = pdf.addPage();
  for (const [, uri] of html.matchAll(/src="(.*?)"/g)) {
    page.drawImage(await pdf.embedPng(uri), { x: 100, y: 100 });
  }
  return pdf.save();
}
