import { screen } from '@testing-library/react-native';
import { buildPhotos } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { readDocx } from '../../../dev/testing/readDocx';
import {
  enterText,
  flushUpdates,
  pressBack,
  pressControl,
  restartApp,
} from '../../../dev/testing/renderApp';
import {
  dropItem,
  exportFormat,
  getLastSharedUri,
  listItemTitles,
  openReport,
  openStoredReport,
} from '../../../dev/testing/reportSteps';
import { storeCard } from '../../../dev/testing/storeEntities';
import { EMPTY_FILTER } from '../../../models/search/cardFilter';
import { listCardIds } from '../../../storage/cards';
import { getReport } from '../../../storage/reports';

let runtime;
let report;

function storePhotoCard(title, groupName, hour) {
  return storeCard(runtime, {
    text: `${title}\n${title} photo: [P1]`,
    groupName,
    createdAt: `2027-03-01T${hour}:00:00.000Z`,
    photos: buildPhotos(1),
  });
}

beforeEach(async () => {
  runtime = await createTestRuntime();
  report = await openStoredReport(runtime, [
    await storePhotoCard('Pump', 'Northside', 16),
    await storePhotoCard('Roof', 'Harbor', 17),
    await storePhotoCard('Valve', 'Northside', 15),
  ]);
});

describe('dragging', () => {
  it('acceptance check 6: reorders the DOCX and renumbers its photo IDs', async () => {
    dropItem(3, 1);
    await pressControl('Export');
    await exportFormat('DOCX');

    const { paragraphs } = await readDocx(runtime.fileSystem, getLastSharedUri(runtime));
    const references = new Set(paragraphs.join('\n').match(/\w+ photo: C\d-P\d/g));
    expect([...references]).toEqual([
      'Valve photo: C1-P1',
      'Pump photo: C2-P1',
      'Roof photo: C3-P1',
    ]);
  });

  it('shows the new order before it is saved', async () => {
    dropItem(3, 1);

    expect(listItemTitles()).toEqual(['Valve', 'Pump', 'Roof']);
    await flushUpdates();
  });

  it('saves two drops in quick succession', async () => {
    dropItem(3, 1);
    dropItem(3, 1);

    await restartApp(runtime);
    await openReport(report.title);

    expect(listItemTitles()).toEqual(['Roof', 'Valve', 'Pump']);
  });

  it('keeps the new order, with a message, if the disk is full', async () => {
    runtime.fileSystem.setAvailableBytes(0);
    await runtime.database.executeScript('PRAGMA query_only = ON');

    dropItem(3, 1);
    await flushUpdates();

    expect(await screen.findByText('This change is not saved. Not enough space')).toBeOnTheScreen();
    expect(listItemTitles()).toEqual(['Valve', 'Pump', 'Roof']);
  });
});

describe('sorting', () => {
  it.each([
    ['Sort by time', ['Valve', 'Pump', 'Roof']],
    ['Sort by Group', ['Roof', 'Valve', 'Pump']],
  ])('applies "%s"', async (buttonName, expectedTitles) => {
    await pressControl(buttonName);

    expect(listItemTitles()).toEqual(expectedTitles);
  });

  it('can be undone', async () => {
    await pressControl('Sort by time');

    await pressControl('Undo');

    expect(listItemTitles()).toEqual(['Pump', 'Roof', 'Valve']);
  });
});

describe('Remove all', () => {
  beforeEach(() => pressControl('Remove all'));

  it('empties the report', () => {
    expect(screen.getByText('No cards in this report yet')).toBeVisible();
  });

  it('can be undone', async () => {
    await pressControl('Undo');

    expect(listItemTitles()).toEqual(['Pump', 'Roof', 'Valve']);
  });
});

describe('the actions on an item', () => {
  beforeEach(() => pressControl('Pump'));

  it('move it to a typed position', async () => {
    await enterText('Move to position', '2');
    await pressControl('Move');

    expect(listItemTitles()).toEqual(['Roof', 'Pump', 'Valve']);
  });

  it('reject a position outside the report', async () => {
    await enterText('Move to position', '4');
    await pressControl('Move');

    expect(screen.getByText('Enter a number from 1 to 3')).toBeVisible();
  });

  it('move it to the end', async () => {
    await pressControl('Move to end');

    expect(listItemTitles()).toEqual(['Roof', 'Valve', 'Pump']);
  });

  it('remove it from the report', async () => {
    await pressControl('Remove from report');

    expect(listItemTitles()).toEqual(['Roof', 'Valve']);
  });

  it('open its card, whose edit then shows in the report', async () => {
    await pressControl('Open card');
    await enterText('Card text', 'Pump 2');
    await pressControl('Done');

    await screen.findByText('Pump 2');
    expect(listItemTitles()).toEqual(['Pump 2', 'Roof', 'Valve']);
  });
});

describe('the title', () => {
  it('is saved while it is typed', async () => {
    await enterText('Report title', ' Unit 3/4:  roof ');

    expect((await getReport(runtime.database, report.id)).title).toBe('Unit 3/4: roof');
  });

  it('changes in the Reports tab', async () => {
    await enterText('Report title', 'Roof survey');

    await pressBack();

    expect(await screen.findByRole('button', { name: 'Roof survey' })).toBeVisible();
  });

  it('keeps its previous value when it is deleted character by character', async () => {
    await enterText('Report title', 'P');
    await enterText('Report title', '');

    expect((await getReport(runtime.database, report.id)).title).toBe(report.title);
  });
});

describe('deleting the report', () => {
  it('keeps its cards', async () => {
    runtime.dialogs.queueButtonPress('Delete');

    await pressControl('Delete report');

    expect(await screen.findByText('No reports yet')).toBeVisible();
    expect(await listCardIds(runtime.database, EMPTY_FILTER)).toHaveLength(3);
  });

  it('does nothing when cancelled', async () => {
    runtime.dialogs.queueButtonPress('Cancel');

    await pressControl('Delete report');

    expect(await getReport(runtime.database, report.id)).toEqual(report);
  });
});
