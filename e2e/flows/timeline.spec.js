import { expect, test } from './fixtures';
import { pressButton, pressDestructiveButton, selectCard } from './steps';

// "Card 1" is the newest of 300 cards, which fill more than one page.
const INSERT_CARDS_SQL = `
  WITH RECURSIVE numbers (number) AS (
    SELECT 1 UNION ALL SELECT number + 1 FROM numbers WHERE number < 300
  )
  INSERT INTO cards (id, text, createdAt, updatedAt, utcOffsetMinutes, gpsSource, deviceId,
    originDeviceId, nextShortId)
  SELECT 'id-' || number, 'Card ' || number,
    strftime('%FT%T.000Z', '2026-03-01', -number || ' hours'), '2026-03-01T00:00:00.000Z',
    0, 'none', 'device', 'device', 1
  FROM numbers`;

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No cards yet')).toBeVisible();
  await page.evaluate(async (sql) => {
    const connection = await window.adapters.database.openConnection();
    await connection.runStatement(sql);
  }, INSERT_CARDS_SQL);
  await page.reload();
});

test('an edit beyond the first page shows at the same scroll position', async ({ page }) => {
  const oldestRow = page.getByRole('button', { name: 'Card 300' });
  await page.getByText('Card 2', { exact: true }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(oldestRow).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });

  await oldestRow.click();
  await page.getByLabel('Card text').fill('Oldest card');
  await pressButton(page, 'Done');

  await expect(page.getByRole('button', { name: 'Oldest card' })).toBeInViewport();
});

test('Select all and Delete also remove the cards that are not loaded', async ({ page }) => {
  await selectCard(page, 'Card 2');
  await pressButton(page, 'Select all');
  await expect(page.getByText('300 selected')).toBeVisible();

  await pressDestructiveButton(page, 'Delete');
  await pressButton(page.getByRole('alertdialog'), 'Delete');

  await expect(page.getByText('No cards yet')).toBeVisible();
});

test('the five action labels fit at 320 dp', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await pressButton(page, 'Select');

  for (const title of ['Share packet', 'Set group', 'Tag', 'Delete', 'Add to report']) {
    await expect(page.getByText(title, { exact: true })).toBeInViewport({ ratio: 1 });
  }
});
