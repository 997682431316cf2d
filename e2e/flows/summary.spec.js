import { expect, test } from './fixtures';
import { downloadExport, dragItem, openTab, pressButton } from './steps';

async function openSampleSummary(page, query = '') {
  await page.goto(`/?sample=1${query}`);
  await openTab(page, 'Reports');
  await pressButton(page, /annual inspection/);
  await pressButton(page, 'Summary');
}

test('a generated summary is saved, and its chip opens the photo', async ({ page }) => {
  await openSampleSummary(page);
  await pressButton(page, 'Generate');
  await pressButton(page, 'Save');

  await pressButton(page, 'Summary');
  await page.getByRole('link', { name: 'C2-P1' }).click();

  await expect(page.getByRole('heading', { name: 'Photo C2-P1' })).toBeVisible();
});

test('a citation of C3-P1 is exported as C1-P1 after card 3 is dragged to position 1', async ({
  page,
}) => {
  await openSampleSummary(page, '&summary=off');
  await pressButton(page, 'Write a summary');
  await page.getByLabel('Summary text').pressSequentially('The inlet valve is sound');
  await pressButton(page, 'Cite photo');
  await pressButton(page, /^C3-P1/);
  await pressButton(page, 'Save');

  await dragItem(page, 3, 1);
  await expect(page.getByRole('button', { name: /^1\b.*Inlet valve/ })).toBeVisible();

  const { reports } = JSON.parse(await downloadExport(page, 'JSON'));
  expect(reports[0].summary.text).toBe('The inlet valve is sound C1-P1');
});
