import { createSamplePhoto } from '../../dev/sampleData/createSamplePhoto';
import { expect, test } from './fixtures';
import { captureCard, pressButton, takePhotos } from './steps';

test('acceptance check 1: a card keeps its thumbnail and GPS after a reload', async ({ page }) => {
  await page.goto('/');
  await captureCard(page, { text: 'Seal leaks at the flange', photoCount: 2 });

  await page.reload();

  const row = page.getByRole('button', { name: 'Seal leaks at the flange' });
  await expect(row.getByText('GPS', { exact: true })).toBeVisible();
  await expect(row.locator('img')).toHaveJSProperty('naturalWidth', 400);
});

test('acceptance check 1: a card shows "Location off" without permission', async ({ page }) => {
  await page.goto('/?location=off');

  await captureCard(page, { text: 'Basement wall', photoCount: 2 });

  await expect(page.getByRole('button', { name: 'Basement wall' })).toContainText('Location off');
});

test('acceptance check 2: a 13th photo is rejected', async ({ page }) => {
  const buffer = Buffer.from(await createSamplePhoto({ seed: 1 }));
  await page.goto('/');
  await pressButton(page, 'New card');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Library');
  await (
    await fileChooser
  ).setFiles(Array(12).fill({ name: 'a.jpg', mimeType: 'image/jpeg', buffer }));
  await expect(page.getByText('12 of 12')).toBeVisible();

  await pressButton(page, 'Camera');

  await expect(page.getByText('Maximum 12 photos')).toBeInViewport();
});

test('a draft comes back with its photo after a reload', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'New card');
  await page.getByLabel('Card text').fill('Half-written note');
  await takePhotos(page, 1);

  await page.reload();

  await expect(page.getByLabel('Card text')).toHaveValue('Half-written note');
  await expect(page.getByLabel('Open photo P1')).toBeVisible();
});

test('a reference in the text opens its photo', async ({ page }) => {
  await page.goto('/');
  await captureCard(page, { text: 'Gauge is fine.\nSeal leaks [p2].', photoCount: 2 });
  await page.getByRole('button', { name: 'Gauge is fine' }).click();

  await page.getByRole('link', { name: '[p2]' }).click();

  await expect(page.getByRole('heading', { name: 'Photo P2' })).toBeVisible();
  await expect(page.getByText('Seal leaks [p2].', { exact: true })).toBeVisible();
});
