import JSZip from 'jszip';
import { readPdfText } from '../../dev/testing/readPdfText';
import { createTransparentPng } from '../../dev/testing/readPixels';
import { expect, test } from './fixtures';
import { captureCard, downloadExport, dragItem, openTab, pressButton } from './steps';

/** Captures one card with one photo for each of `titles`, and opens a new report of them. */
async function openNewReport(page, titles) {
  await page.goto('/');
  for (const title of titles) {
    await captureCard(page, { text: `${title}\n${title} photo: [P1]`, photoCount: 1 });
  }
  await openTab(page, 'Reports');
  await pressButton(page, 'New report');
  await expect(page.getByTestId('item-title')).toHaveText(titles);
}

async function pressBack(page) {
  await page.getByRole('link', { name: 'back' }).click();
}

test('acceptance check 3: a downloaded PDF uses the renamed Group label', async ({ page }) => {
  await page.goto('/?sample=1');
  await openTab(page, 'Settings');
  await page.getByLabel('Group label', { exact: true }).fill('Client');
  await openTab(page, 'Reports');
  await pressButton(page, /annual inspection/);

  const text = await readPdfText(await downloadExport(page, 'PDF'));

  expect(text).toMatch(/Client\W*Northside Water/);
});

test('acceptance check 6: dragging card 3 to position 1 renumbers the DOCX', async ({ page }) => {
  await openNewReport(page, ['Pump', 'Roof', 'Valve']);

  await dragItem(page, 3, 1);
  await expect(page.getByTestId('item-title')).toHaveText(['Valve', 'Pump', 'Roof']);
  const zip = await JSZip.loadAsync(await downloadExport(page, 'DOCX'));

  const xml = await zip.file('word/document.xml').async('string');
  expect(xml.replace(/<[^>]+>/g, '')).toMatch(
    /Valve photo: C1-P1.*Pump photo: C2-P1.*Roof photo: C3-P1/s,
  );
});

test('acceptance check 11: a downloaded JSON file omits timestamps', async ({ page }) => {
  await openNewReport(page, ['Pump']);

  await pressButton(page, 'Report settings');
  await page.getByLabel('Include timestamps').uncheck();
  await expect(page.getByText('Timestamps omitted')).toBeInViewport();
  await pressBack(page);
  const data = JSON.parse(await downloadExport(page, 'JSON'));

  expect(data).toMatchObject({ exportedAt: null, cards: [{ createdAt: null }] });
});

test('a downloaded DOCX has the letterhead and the job reference', async ({ page }) => {
  await openNewReport(page, ['Pump']);
  await pressButton(page, 'Report settings');
  await page.getByLabel('Job reference').fill('J-2041');
  await pressButton(page, /^Letterhead/);

  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose logo'),
  ]);
  await chooser.setFiles({
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: await createTransparentPng(),
  });
  await expect(page.getByRole('button', { name: 'Replace logo' })).toBeEnabled();
  await page.getByLabel('Company name').fill('Millrace Surveys');
  await page.getByLabel('Company details').fill('12 Mill Road');
  await pressBack(page);
  await pressBack(page);
  const zip = await JSZip.loadAsync(await downloadExport(page, 'DOCX'));

  const parts = await Promise.all(zip.file(/^word\/\w+\.xml$/).map((file) => file.async('string')));
  for (const expectedText of ['Millrace Surveys', '12 Mill Road', 'J-2041']) {
    expect(parts.join('')).toContain(expectedText);
  }
  expect(zip.file(/^word\/media\//)).toHaveLength(2);
});

test('the next report starts with the chosen layout', async ({ page }) => {
  await openNewReport(page, ['Pump']);
  await pressButton(page, 'Report settings');
  await expect(page.getByRole('radio', { name: 'Compact' })).toBeChecked();

  await page.getByRole('radio', { name: 'Photo log' }).click();
  await pressBack(page);
  await pressBack(page);
  await pressButton(page, 'New report');
  await pressButton(page, 'Report settings');

  await expect(page.getByRole('radio', { name: 'Photo log' })).toBeChecked();
});

test('a result scrolls into view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openNewReport(page, ['Pump']);

  await downloadExport(page, 'GIS bundle');

  await expect(page.getByRole('button', { name: 'Share Field report' })).toBeInViewport({
    ratio: 1,
  });
});
