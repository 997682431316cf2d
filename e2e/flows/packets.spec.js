import { expect, test } from './fixtures';
import { captureCard, downloadSharedFile, openTab, pressButton, selectCard } from './steps';

const START_TIME = new Date('2027-03-01T10:00:00Z');

/** Captures a card, starts a stopwatch at START_TIME, and returns the path of a packet of both. */
async function sharePacket(page) {
  await page.clock.setFixedTime(START_TIME);
  await page.goto('/');
  await captureCard(page, { text: 'Seal leaks', photoCount: 1 });
  await openTab(page, 'Activities');
  await pressButton(page, 'New activity');
  await page.getByLabel('Activity title').fill('Pump test');
  await pressButton(page, 'Start');
  await expect(page.getByLabel('Event note')).toBeAttached();
  await page.reload();

  await selectCard(page, 'Seal leaks');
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
