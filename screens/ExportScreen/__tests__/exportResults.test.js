import { screen } from '@testing-library/react-native';
import { buildPhotos, DEVICE_LOCATION } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { enterText, pressControl } from '../../../dev/testing/renderApp';
import {
  dropItem,
  exportFormat,
  openStoredReport,
  setSwitch,
} from '../../../dev/testing/reportSteps';
import { storeActivity, storeCard } from '../../../dev/testing/storeEntities';
import { saveSummary } from '../../../services/reports/saveSummary';

let runtime;
let card;

beforeEach(async () => {
  runtime = await createTestRuntime();
  card = await storeCard(runtime, { ...DEVICE_LOCATION, photos: buildPhotos(1) });
});

function openRoofReport(entities) {
  return openStoredReport(runtime, entities, { title: 'Roof', includeTimestamps: false });
}

async function exportEntities(entities, label) {
  await openRoofReport(entities);
  await pressControl('Export');
  await exportFormat(label);
}

function listFileNames() {
  return screen.queryAllByText(/^Roof.*\.\w+$/).map((name) => name.props.children);
}

describe('the results of a DOCX and a JSON export', () => {
  beforeEach(async () => {
    await exportEntities([card], 'DOCX');
    await exportFormat('JSON');
  });

  it('list each format once, newest first', async () => {
    await exportFormat('DOCX');

    expect(listFileNames()).toEqual(['Roof.docx', 'Roof.json']);
  });

  it('lose only the DOCX when Small is chosen', async () => {
    await pressControl('DOCX', 'radio');

    await pressControl('Small', 'radio');

    expect(listFileNames()).toEqual(['Roof.json']);
  });

  it('keep the JSON beside a new DOCX with Small photos', async () => {
    await pressControl('DOCX', 'radio');
    await pressControl('Small', 'radio');

    await exportFormat('DOCX');

    expect(listFileNames()).toEqual(['Roof.docx', 'Roof.json']);
  });

  it('lose only the JSON when Include photos is chosen', async () => {
    await setSwitch('Include photos', true);

    expect(listFileNames()).toEqual(['Roof.docx']);
  });
});

describe('a result', () => {
  it('names the cards that a KMZ left out', async () => {
    await exportEntities([card, await storeCard(runtime)], 'KMZ');

    expect(screen.getByText('Left out (no GPS): card 2.')).toBeVisible();
  });

  it('names the activities that a GIS bundle left out', async () => {
    await exportEntities([card, await storeActivity(runtime)], 'GIS bundle');

    expect(screen.getByText('Left out (cards only): activity 2.')).toBeVisible();
  });

  it('names a removed photo that a card cites', async () => {
    await exportEntities([card, await storeCard(runtime, { text: 'Crack [P2]' })], 'DOCX');

    expect(screen.getByText('Printed as typed (no such photo): [P2] in card 2.')).toBeVisible();
  });
});

describe('with a summary saved before a reorder', () => {
  beforeEach(async () => {
    const report = await openRoofReport([card, await storeCard(runtime)]);
    await saveSummary(runtime, report.id, 'The first card is urgent.');
    dropItem(2, 1);
    await pressControl('Export');
    await exportFormat('DOCX');
  });

  it('Export shows that the summary is outdated', () => {
    expect(screen.getByText(/^The summary is outdated/)).toBeVisible();
  });

  it('saving the summary unchanged removes the notice', async () => {
    await pressControl('Open summary');
    await pressControl('Save');

    await screen.findByText('Format');
    expect(screen.queryByText(/^The summary is outdated/)).toBeNull();
  });

  it('correcting the summary removes the result', async () => {
    await pressControl('Open summary');
    await pressControl('Edit');
    await enterText('Summary text', 'The last card is urgent.');
    await pressControl('Save');

    await screen.findByText('Format');
    expect(listFileNames()).toEqual([]);
  });
});
