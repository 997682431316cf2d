import { expect, test } from './fixtures';
import { openTab, pressButton, takePhotos } from './steps';

async function openActivityForm(page, title) {
  await page.goto('/');
  await openTab(page, 'Activities');
  await pressButton(page, 'New activity');
  await page.getByLabel('Activity title').fill(title);
}

async function closeEventSheet(page) {
  await pressButton(page, 'Done');
  await expect(page.getByLabel('Event note')).toBeHidden();
}

test('a stopwatch keeps running with its note and photo after a reload', async ({ page }) => {
  await openActivityForm(page, 'Pump test');
  await pressButton(page, 'Start');
  await page.getByLabel('Event note').fill('Valve open');
  await takePhotos(page, 1);

  await page.reload();
  await openTab(page, 'Activities');
  await page.getByRole('button', { name: /Pump test.*Running/ }).click();

  await expect(page.getByRole('button', { name: /Started.*1 photo.*Valve open/ })).toBeVisible();
});

test('a double tap on Pause records one event', async ({ page }) => {
  await openActivityForm(page, 'Pump test');
  await pressButton(page, 'Start');
  await closeEventSheet(page);

  await page.getByRole('button', { name: 'Pause' }).dblclick({ delay: 60 });
  await closeEventSheet(page);

  await expect(page.getByRole('button', { name: /^(Paused|Resumed)/ })).toHaveCount(1);
});

test('a tap on the backdrop closes the sheet and keeps the note', async ({ page }) => {
  await openActivityForm(page, 'Pump test');
  await pressButton(page, 'Start');
  await page.getByLabel('Event note').click();
  await page.getByLabel('Event note').fill('Valve open');

  await page.getByLabel('Close sheet').click({ position: { x: 20, y: 20 } });

  await expect(page.getByRole('button', { name: /Started.*Valve open/ })).toBeVisible();
});

test('a countdown expires', async ({ page }) => {
  await openActivityForm(page, 'Soak');
  await page.getByRole('radio', { name: 'Countdown' }).click();
  await page.getByLabel('Seconds').fill('2');
  await pressButton(page, 'Start');
  await closeEventSheet(page);

  await expect(page.getByRole('button', { name: /Countdown ended/ })).toHaveCount(1);
});
