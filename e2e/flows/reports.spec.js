import JSZip from 'jszip';
import { readPdfText } from '../../dev/testing/readPdfText';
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
  await page.getByRole('link', { name: 'back' }).click();
  const data = JSON.parse(await downloadExport(page, 'JSON'));

  expect(data).toMatchObject({ exportedAt: null, cards: [{ createdAt: null }] });
});

test('a result scrolls into view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openNewReport(page, ['Pump']);

  await downloadExport(page, 'GIS bundle');

  await expect(page.getByRole('button', { name: 'Share Field report' })).toBeInViewport({
    ratio: 1,
  });
});
