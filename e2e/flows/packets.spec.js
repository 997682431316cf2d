import { expect, test } from './fixtures';
import {
  captureCard,
  downloadExport,
  downloadSharedFile,
  openTab,
  pressButton,
  pressDestructiveButton,
  selectCard,
} from './steps';

const START_TIME = new Date('2027-03-01T10:00:00Z');
const STOP_TIME = new Date('2027-03-01T10:42:00Z');

/** Captures a card, starts a stopwatch at START_TIME, and returns the path of a packet of both. */
async function sharePacket(page, text = 'Seal leaks') {
  await page.clock.setFixedTime(START_TIME);
  await page.goto('/');
  await captureCard(page, { text, photoCount: 1 });
  await openTab(page, 'Activities');
  await pressButton(page, 'New activity');
  await page.getByLabel('Activity title').fill('Pump test');
  await pressButton(page, 'Start');
  await expect(page.getByLabel('Event note')).toBeAttached();
  return shareCardAndActivity(page, text);
}

async function shareCardAndActivity(page, text) {
  await page.reload();
  await selectCard(page, text);
  await pressButton(page, 'Share packet');
  await expect(page.getByText('1 card · 1 activity · 1 photo')).toBeVisible();
  return downloadSharedFile(page, 'Share');
}

async function openPacket(page, packetPath) {
  await page.goto('/');
  await openTab(page, 'Settings');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Import packet/);
  await (await fileChooser).setFiles(packetPath);
}

async function importPacket(page, packetPath) {
  await openPacket(page, packetPath);
  await pressButton(page, 'Import all');
  await pressButton(page, 'Open Timeline');
}

test('acceptance check 10: a running activity continues on a second phone', async ({
  page,
  secondPage,
}) => {
  const packetPath = await sharePacket(page);
  await secondPage.clock.setFixedTime(new Date('2027-03-01T10:05:00Z'));

  await importPacket(secondPage, packetPath);
  await openTab(secondPage, 'Activities');

  await expect(secondPage.getByRole('timer')).toHaveText('05:00');
  await secondPage.clock.setFixedTime(new Date('2027-03-01T10:07:30Z'));
  await expect(secondPage.getByRole('timer')).toHaveText('07:30');
});

test('a card arrives on a second phone with its photo', async ({ page, secondPage }) => {
  await importPacket(secondPage, await sharePacket(page));

  const row = secondPage.getByRole('button', { name: /Seal leaks/ });
  await expect(row.getByRole('img', { name: 'Photo P1' })).toHaveJSProperty('naturalWidth', 400);
});

test('a packet that is opened again holds only duplicates', async ({ page, secondPage }) => {
  const packetPath = await sharePacket(page);
  await importPacket(secondPage, packetPath);

  await openPacket(secondPage, packetPath);

  await expect(secondPage.getByText('Duplicates (2)')).toBeVisible();
});

/** Imports `packetPath`, corrects its card, stops its timer, and returns the path of a packet of both. */
async function correctAndReturn(page, packetPath) {
  await page.clock.setFixedTime(STOP_TIME);
  await importPacket(page, packetPath);
  await pressButton(page, /Width 2 mm/);
  await page.getByLabel('Card text').fill('Width 9 mm');
  await pressButton(page, 'Done');
  await openTab(page, 'Activities');
  await pressButton(page, /Pump test.*Running/);
  await page.clock.setSystemTime(STOP_TIME);
  await pressDestructiveButton(page, 'Stop');
  await expect(page.getByLabel('Event note')).toBeAttached();
  return shareCardAndActivity(page, 'Width 9 mm');
}

test('work that a colleague sends back replaces the original in its report', async ({
  page,
  secondPage,
}) => {
  const packetPath = await sharePacket(page, 'Width 2 mm');
  await page.reload();
  await openTab(page, 'Reports');
  await pressButton(page, 'New report');
  await downloadExport(page, 'JSON');
  const returnedPath = await correctAndReturn(secondPage, packetPath);
  await page.clock.setSystemTime(new Date('2027-03-01T11:00:00Z'));

  await openPacket(page, returnedPath);
  await expect(page.getByText('Text: Width 2 mm → Width 9 mm')).toBeVisible();
  await pressButton(page, 'Import all');
  await pressDestructiveButton(page, 'Use theirs');
  await expect(page.getByText('Updated 1 card and 1 activity')).toBeVisible();

  await page.reload();
  await openTab(page, 'Reports');
  await pressButton(page, /Field report/);
  expect(JSON.parse(await downloadExport(page, 'JSON'))).toMatchObject({
    cards: [{ text: 'Width 9 mm', photos: [{ shortId: 1 }] }],
    activities: [{ state: 'stopped' }],
  });
});

test('Import Review shows the photo of a card that is not stored yet', async ({
  page,
  secondPage,
}) => {
  await openPacket(secondPage, await sharePacket(page));

  await expect(secondPage.getByRole('img', { name: 'Photo P1' })).toHaveJSProperty(
    'naturalWidth',
    400,
  );
});
