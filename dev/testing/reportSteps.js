import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates, openTab, pressControl, renderApp } from './renderApp';
import { storeReport } from './storeEntities';

// An export alternates between real file work and fake timers, and one flush covers one of each.
const MAX_EXPORT_FLUSH_COUNT = 500;

/** Stores a report of `entities`, launches the app and opens the builder. Returns the report. */
export async function openStoredReport(runtime, entities, overrides) {
  const report = await storeReport(runtime, entities, overrides);
  await renderApp(runtime);
  await openReport(report.title);
  return report;
}

export async function openReport(title) {
  await openTab('Reports');
  await pressControl(title);
  await screen.findByLabelText('Report order');
}

/** Returns the titles of the builder's rows, in order. */
export function listItemTitles() {
  return screen.queryAllByTestId('item-title').map((title) => title.props.children);
}

/** Emits the event with which the list ends a drag. The gesture itself runs in Playwright. */
export function dropItem(fromPosition, toPosition) {
  const event = { from: fromPosition - 1, to: toPosition - 1 };
  fireEvent(screen.getByLabelText('Report order'), 'reorder', event);
}

export async function setSwitch(label, value) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', value);
  await flushUpdates();
}

/** On the Export screen, exports the format named `label` and waits until the job has ended. */
export async function exportFormat(label) {
  await pressControl(label, 'radio');
  await pressControl(`Export ${label}`);
  await waitForExport();
}

export async function waitForExport() {
  for (let flushCount = 0; screen.queryByRole('progressbar'); flushCount += 1) {
    if (flushCount === MAX_EXPORT_FLUSH_COUNT) {
      throw new Error(`The export did not end: flushCount=${flushCount}`);
    }
    await flushUpdates();
  }
  await flushUpdates();
}

export function getLastSharedUri({ sharing }) {
  return sharing.getSharedFiles().at(-1).uri;
}
