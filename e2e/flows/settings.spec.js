import fs from 'node:fs/promises';
import { expect, test } from './fixtures';
import {
  captureCard,
  downloadSharedFile,
  openTab,
  pressButton,
  pressDestructiveButton,
} from './steps';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await captureCard(page, { text: 'Seal leaks' });
  await openTab(page, 'Settings');
});

test('a new label applies on another tab at once', async ({ page }) => {
  await page.getByLabel('Group label', { exact: true }).pressSequentially('Client');

  await openTab(page, 'Search');

  await expect(page.getByRole('button', { name: 'Client filter' })).toBeVisible();
});

test('Export all data as JSON shares the cards', async ({ page }) => {
  await page.getByRole('switch', { name: 'Include photos' }).click();
  const jsonPath = await downloadSharedFile(page, 'Export all data as JSON');

  const data = JSON.parse(await fs.readFile(jsonPath, 'utf8'));
  expect(data.cards).toMatchObject([{ text: 'Seal leaks' }]);
});

test('Delete all data leaves an empty Timeline after a reload', async ({ page }) => {
  await pressDestructiveButton(page, 'Delete all data');
  await pressButton(page, 'Delete everything');
  await expect(page.getByText('All data deleted')).toBeVisible();

  await page.reload();

  await expect(page.getByText('No cards yet — tap + to capture.')).toBeVisible();
});

test('Restore brings a card back after Back up and Delete all data', async ({ page }) => {
  await pressButton(page, 'Back up');
  await pressButton(page, 'Done');
  await pressDestructiveButton(page, 'Delete all data');
  await pressButton(page, 'Delete everything');
  await expect(page.getByText('All data deleted')).toBeVisible();
  await page.reload();
  await openTab(page, 'Settings');

  for (const name of ['Restore', 'Choose a folder', 'Restore', 'Open Timeline']) {
    await pressButton(page, name);
  }

  await expect(page.getByText('Seal leaks')).toBeVisible();
});
