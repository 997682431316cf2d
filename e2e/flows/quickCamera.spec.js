import { expect, test } from './fixtures';
import { downloadExport, openTab, pressButton } from './steps';

/** Counts the taps that reach the page, and returns `getTapCount()`. */
async function countTaps(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('pointerup', () => (window.tapCount += 1), { capture: true });
  });
  return () => page.evaluate(() => window.tapCount);
}

async function pressShutter(page, photoCount) {
  for (let index = 0; index < photoCount; index += 1) {
    await pressButton(page, 'Take photo');
  }
}

test('40 photo notes take 43 taps with a slow first fix, and export after a reload', async ({
  page,
}) => {
  await page.goto('/?firstFix=20');
  const getTapCount = await countTaps(page);

  await pressButton(page, 'Quick camera');
  await page.getByRole('switch', { name: 'One card per photo' }).click();
  await expect(page.getByText('Locating…')).toBeVisible();
  await pressShutter(page, 5);
  await expect(page.getByText('GPS ±5 m')).toBeVisible({ timeout: 30_000 });
  await pressShutter(page, 35);
  await pressButton(page, 'Done');
  expect(await getTapCount()).toBe(43);

  await page.reload();
  await openTab(page, 'Reports');
  await pressButton(page, 'New report');
  const { cards } = JSON.parse(await downloadExport(page, 'JSON'));
  expect(cards.map((card) => card.photos.length)).toEqual(Array(40).fill(1));
  expect(cards.filter((card) => card.photos[0].width === null)).toEqual([]);
  expect(cards.slice(5).map((card) => card.gpsSource)).toEqual(Array(35).fill('device'));
});

test('a card of four photos takes 6 taps', async ({ page }) => {
  await page.goto('/');
  const getTapCount = await countTaps(page);

  await pressButton(page, 'Quick camera');
  await pressShutter(page, 4);
  await pressButton(page, 'Done');

  await expect(page.getByRole('button', { name: /Photos only.*4 photos/ })).toBeVisible();
  expect(await getTapCount()).toBe(6);
});

test('every control of the quick camera fits at 320 dp', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');

  await pressButton(page, 'Quick camera');

  for (const name of ['Take photo', 'Next card', 'Add note', 'Library', 'Done']) {
    await expect(page.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
  }
});
